import range from 'lodash/range';
import type {Tempo} from '@/types';
import type {TimeTile} from '@/types/timeline';
import {formatElapsed, formatExactClock} from '@/utils/timeText';

interface GridTick {
  timeMs: number;
  label: string;
}

const SUBSECOND_STEPS_MS = [1, 2, 5, 10, 20, 50, 100, 250, 500];
const CLOCK_STEPS_MS = [1000, 60_000, 3_600_000].flatMap(unitMs =>
  [1, 2, 5, 10, 30].map(count => count * unitMs),
);
const BAR_COUNTS = range(14).map(exponent => 2 ** exponent);
const MIN_LABEL_SPACING_PX = 64;
const MIN_SNAP_SPACING_PX = 5;
/** A second or a beat is subdivided only when a finger can tell the parts apart. */
const MIN_SUBDIVISION_SPACING_PX = 20;

export function getBeatMs(tempo: Tempo): number {
  return 60_000 / tempo.bpm;
}

function listBeatSteps(tempo: Tempo): number[] {
  const beatMs = getBeatMs(tempo);
  const bars = BAR_COUNTS.map(count => count * tempo.beatsPerBar * beatMs);
  return [beatMs / 4, beatMs / 2, beatMs, ...bars];
}

function getStepMs(tempo: Tempo | null, pxPerMs: number, minSpacingPx: number) {
  const steps = tempo
    ? listBeatSteps(tempo)
    : [...SUBSECOND_STEPS_MS, ...CLOCK_STEPS_MS];
  const unitMs = tempo ? getBeatMs(tempo) : 1000;
  const minStepMs = Math.max(
    minSpacingPx / pxPerMs,
    Math.min(unitMs, MIN_SUBDIVISION_SPACING_PX / pxPerMs),
  );
  return steps.find(stepMs => stepMs >= minStepMs) ?? steps[steps.length - 1];
}

/** Not rounded to whole milliseconds. */
export function findNearestGridTime(
  timeMs: number,
  tempo: Tempo | null,
  pxPerMs: number,
): number {
  const stepMs = getStepMs(tempo, pxPerMs, MIN_SNAP_SPACING_PX);
  const originMs = tempo?.firstBeatMs ?? 0;
  return originMs + Math.round((timeMs - originMs) / stepMs) * stepMs;
}

/** "Bar 3" on a downbeat, "3.2" on another beat, and the clock time elsewhere. */
function formatBeat(timeMs: number, tempo: Tempo): string {
  const exactBeatIndex = (timeMs - tempo.firstBeatMs) / getBeatMs(tempo);
  const beatIndex = Math.round(exactBeatIndex * 4) / 4;
  if (beatIndex < 0 || !Number.isInteger(beatIndex)) {
    return formatExactClock(Math.round(timeMs));
  }
  const barNumber = Math.floor(beatIndex / tempo.beatsPerBar) + 1;
  const beatNumber = (beatIndex % tempo.beatsPerBar) + 1;
  return beatNumber === 1 ? `Bar ${barNumber}` : `${barNumber}.${beatNumber}`;
}

export function listGridTicks(tile: TimeTile, tempo: Tempo | null): GridTick[] {
  const stepMs = getStepMs(tempo, tile.pxPerMs, MIN_LABEL_SPACING_PX);
  const originMs = tempo?.firstBeatMs ?? 0;
  const formatTick = stepMs < 1000 ? formatExactClock : formatElapsed;
  return range(
    Math.ceil((Math.max(0, tile.startMs) - originMs) / stepMs),
    Math.ceil((tile.endMs - originMs) / stepMs),
  ).map(tickIndex => {
    const timeMs = originMs + tickIndex * stepMs;
    return {
      timeMs,
      label: tempo ? formatBeat(timeMs, tempo) : formatTick(timeMs),
    };
  });
}
