import clamp from 'lodash/clamp';
import {RANGES} from '@/config/limits';
import {sampleCurve} from '@/document/curves/sampleCurve';
import type {
  Cue,
  CurvePoint,
  DmxCurveDestination,
  DmxPayload,
  ShowDocument,
} from '@/types';
import {packLevels} from './packedLevels';
import type {PackedLevels} from './packedLevels';

/** What one cue does to one universe over time. */
export interface LayerDefinition {
  universe: number;
  target: PackedLevels;
  /** A fade runs from the live levels to `target`. A curve moves between 0 and `target`. */
  isFade: boolean;
  /** The layer leaves the levels beneath it intact, and uncovers them when it ends. */
  isTemporary: boolean;
  /** Elapsed time after which the layer ends. */
  durationMs: number;
  /** From 0 to 1, where 1 means `target`. */
  getProgress(elapsedMs: number): number;
}

const packedLevelsCache = new WeakMap<DmxPayload, PackedLevels>();

function getPackedLevels(payload: DmxPayload): PackedLevels {
  let packedLevels = packedLevelsCache.get(payload);
  if (!packedLevels) {
    packedLevels = packLevels(payload.channels);
    packedLevelsCache.set(payload, packedLevels);
  }
  return packedLevels;
}

/** Packs the levels of `cue`, if it has any, before they are needed. */
export function prepareDmxCue(cue: Cue): void {
  if (cue.kind === 'dmx') {
    getPackedLevels(cue.payload);
  }
}

export function defineFadeLayer(
  universe: number,
  target: PackedLevels,
  fadeMs: number,
): LayerDefinition {
  return {
    universe,
    target,
    isFade: true,
    isTemporary: false,
    durationMs: fadeMs,
    getProgress: elapsedMs =>
      fadeMs > 0 ? clamp(elapsedMs / fadeMs, 0, 1) : 1,
  };
}

function defineCurveLayer(
  {universe, channel, minValue, maxValue}: DmxCurveDestination,
  points: readonly CurvePoint[],
  durationMs: number,
): LayerDefinition {
  return {
    universe,
    target: packLevels({[channel]: RANGES.dmxLevel.max}),
    isFade: false,
    isTemporary: false,
    durationMs,
    getProgress(elapsedMs) {
      const value = sampleCurve(points, Math.min(elapsedMs, durationMs));
      return value === minValue
        ? 0
        : clamp((value - minValue) / (maxValue - minValue), 0, 1);
    },
  };
}

/** Null when `cue` does not drive DMX. */
export function defineCueLayer(
  show: ShowDocument,
  cue: Cue,
): LayerDefinition | null {
  if (cue.kind === 'dmx') {
    const {universe, fadeMs, releaseAtEnd} = cue.payload;
    const fade = defineFadeLayer(
      universe,
      getPackedLevels(cue.payload),
      fadeMs,
    );
    return releaseAtEnd
      ? {...fade, isTemporary: true, durationMs: cue.durationMs}
      : fade;
  }
  if (cue.kind !== 'curve' || cue.payload.destination?.type !== 'dmx') {
    return null;
  }
  const points = show.curvesByTrackId[cue.trackId]?.points ?? [];
  return points.length > 0
    ? defineCurveLayer(cue.payload.destination, points, cue.durationMs)
    : null;
}
