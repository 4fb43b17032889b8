import range from 'lodash/range';
import {getCueEndMs} from '@/document/chains';
import {getCurveValueRange} from '@/document/curves';
import {sampleCurve} from '@/document/curves/sampleCurve';
import type {Cue, CurvePoint, Waveform} from '@/types';
import type {TimeTile} from '@/types/timeline';
import {BLOCK_INSET_PX, getTileX} from './blockPaths';

interface DetailOptions {
  tile: TimeTile;
  laneHeight: number;
  getWaveform(fileUri: string): Waveform | null;
  curvePoints: readonly CurvePoint[] | undefined;
}

/** Maps milliseconds into a block to a height from 0 to 1. */
type LevelFunction = (offsetMs: number) => number;

const LABEL_HEIGHT_PX = 22;
const SAMPLE_SPACING_PX = 4;
const MAX_PEAK_READS_PER_BAR = 12;
const MIN_DETAIL_WIDTH_PX = 12;

function getRampLevel(offsetMs: number, rampMs: number): number {
  return rampMs > 0 ? Math.min(1, Math.max(0, offsetMs / rampMs)) : 1;
}

/** Samples `getLevel` across the part of the block that is inside the tile. */
function sampleBlock(
  cue: Cue,
  options: DetailOptions,
  getLevel: LevelFunction,
) {
  const {tile, laneHeight} = options;
  const left = getTileX(tile, cue.startMs) + 2;
  const right = getTileX(tile, getCueEndMs(cue)) - 2;
  const bottom = laneHeight - BLOCK_INSET_PX - 2;
  const maxHeight = bottom - BLOCK_INSET_PX - LABEL_HEIGHT_PX;
  const samples = [...range(left, right, SAMPLE_SPACING_PX), right].map(x => {
    const offsetMs = tile.startMs + x / tile.pxPerMs - cue.startMs;
    return {x, height: Math.round(getLevel(offsetMs) * maxHeight * 4) / 4};
  });
  return {samples, left, bottom, centerY: bottom - maxHeight / 2};
}

function traceArea(cue: Cue, options: DetailOptions, getLevel: LevelFunction) {
  const {samples, left, bottom} = sampleBlock(cue, options, getLevel);
  const outline = samples.map(({x, height}) => `L${x} ${bottom - height}`);
  return `M${left} ${bottom}${outline.join('')}V${bottom}z`;
}

function readPeak(waveform: Waveform, fileMs: number, spanMs: number): number {
  const firstIndex = Math.floor(fileMs / waveform.peakIntervalMs);
  const peakCount = Math.ceil(spanMs / waveform.peakIntervalMs);
  const stride = Math.ceil(peakCount / MAX_PEAK_READS_PER_BAR);
  let peak = 0;
  for (let offset = 0; offset < peakCount; offset += stride) {
    peak = Math.max(peak, waveform.peaks[firstIndex + offset] ?? 0);
  }
  return peak / 255;
}

function traceWaveform(
  cue: Cue<'audio'>,
  options: DetailOptions,
  getFadeLevel: LevelFunction,
): string {
  const {fileUri, inPointMs, loop} = cue.payload;
  const waveform = options.getWaveform(fileUri);
  if (!waveform) {
    return '';
  }
  const loopMs = waveform.peaks.length * waveform.peakIntervalMs - inPointMs;
  const barMs = SAMPLE_SPACING_PX / options.tile.pxPerMs;
  const {samples, centerY} = sampleBlock(cue, options, offsetMs => {
    const fileMs = inPointMs + (loop ? offsetMs % loopMs : offsetMs);
    return readPeak(waveform, fileMs, barMs) * getFadeLevel(offsetMs);
  });
  return samples
    .slice(0, -1)
    .map(({x, height}) => `M${x} ${centerY - height / 2}h2v${height + 1}h-2z`)
    .join('');
}

function traceAudio(cue: Cue<'audio'>, options: DetailOptions) {
  const {fade, fadeInMs, fadeOutMs} = cue.payload;
  if (fade) {
    const getLevel: LevelFunction = ms => 1 - getRampLevel(ms, cue.durationMs);
    return {areaPath: traceArea(cue, options, getLevel)};
  }
  const getFadeLevel: LevelFunction = ms =>
    getRampLevel(ms, fadeInMs) * getRampLevel(cue.durationMs - ms, fadeOutMs);
  const hasFade = fadeInMs > 0 || fadeOutMs > 0;
  return {
    areaPath: hasFade ? traceArea(cue, options, getFadeLevel) : '',
    waveformPath: traceWaveform(cue, options, getFadeLevel),
  };
}

function traceCurve(cue: Cue, options: DetailOptions): string {
  const points = options.curvePoints;
  if (!points?.length) {
    return '';
  }
  const {min, max} = getCurveValueRange(points);
  return traceArea(cue, options, offsetMs =>
    getRampLevel(sampleCurve(points, offsetMs) - min, max - min),
  );
}

/** The fade, curve or waveform drawn inside a block. */
export function traceBlockDetail(
  cue: Cue,
  options: DetailOptions,
): {areaPath?: string; waveformPath?: string} {
  const traceRamp = (rampMs: number) => ({
    areaPath: traceArea(cue, options, ms => getRampLevel(ms, rampMs)),
  });
  if (cue.durationMs * options.tile.pxPerMs < MIN_DETAIL_WIDTH_PX) {
    return {};
  }
  switch (cue.kind) {
    case 'audio':
      return traceAudio(cue, options);
    case 'dmx':
      return traceRamp(cue.payload.fadeMs);
    case 'bulb':
      return traceRamp(cue.payload.transitionMs);
    case 'curve':
      return {areaPath: traceCurve(cue, options)};
    default:
      return {};
  }
}
