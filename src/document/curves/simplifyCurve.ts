import {RANGES} from '@/config/limits';
import {reuseArray} from '@/document/immutable';
import {validateInput} from '@/document/validation';
import {createNumberSchema} from '@/document/validation/fieldSchemas';
import type {CurvePoint} from '@/types';

import {
  clampPointRange,
  getCurveValueRange,
  type PointRange,
} from './curveExtent';
import {type CubicFit, fitCubic, type Samples} from './fitCubic';
import {sampleSegment} from './sampleCurve';

const SAMPLE_INTERVAL_MS = 20;
const MIN_SAMPLES_PER_SEGMENT = 2;
const MAX_SAMPLES_PER_SEGMENT = 12;
/** Leaves room for rounding, so that sampling the result stays within bound. */
const TOLERANCE_SAFETY_FACTOR = 0.9999;

const toleranceSchema = createNumberSchema(RANGES.simplifyTolerancePercent);

type SpanFitter = (fromIndex: number, toIndex: number) => CubicFit | null;

/**
 * Samples between the points as well as at them. Otherwise a fit could swing
 * freely between sparse points, and any four would collapse into one segment.
 */
function createSpanFitter(
  points: readonly CurvePoint[],
  maxError: number,
): SpanFitter {
  const samples: Samples = {timesMs: [], values: []};
  const sampleIndexes = points.map((point, index) => {
    const sampleIndex = samples.values.length;
    samples.timesMs.push(point.tMs);
    samples.values.push(point.v);
    const next = points[index + 1] ?? point;
    const spanMs = next.tMs - point.tMs;
    const sampleCount = Math.min(
      MAX_SAMPLES_PER_SEGMENT,
      Math.max(MIN_SAMPLES_PER_SEGMENT, Math.ceil(spanMs / SAMPLE_INTERVAL_MS)),
    );
    for (let step = 1; spanMs > 0 && step < sampleCount; step++) {
      const tMs = point.tMs + (spanMs * step) / sampleCount;
      samples.timesMs.push(tMs);
      samples.values.push(sampleSegment(point, next, tMs));
    }
    return sampleIndex;
  });
  return (fromIndex, toIndex) =>
    fitCubic(
      samples,
      sampleIndexes[fromIndex],
      sampleIndexes[toIndex],
      maxError,
    );
}

/**
 * Doubles the span until a fit fails, then bisects. Unlike splitting at the
 * worst point, this is O(n log n) on noise too. `fit` is null if no point can
 * be dropped.
 */
function findLongSpan(
  fitSpan: SpanFitter,
  fromIndex: number,
  lastIndex: number,
): {toIndex: number; fit: CubicFit | null} {
  let toIndex = fromIndex + 1;
  let fit: CubicFit | null = null;
  let failedIndex = lastIndex + 1;
  while (toIndex + 1 < failedIndex) {
    const candidateIndex =
      failedIndex > lastIndex
        ? Math.min(lastIndex, 2 * toIndex - fromIndex)
        : (toIndex + failedIndex) >>> 1;
    const candidate = fitSpan(fromIndex, candidateIndex);
    if (candidate) {
      toIndex = candidateIndex;
      fit = candidate;
    } else {
      failedIndex = candidateIndex;
    }
  }
  return {toIndex, fit};
}

function simplifyPoints(
  points: readonly CurvePoint[],
  maxError: number,
): CurvePoint[] {
  const fitSpan = createSpanFitter(points, maxError);
  const lastIndex = points.length - 1;
  const kept = [points[0]];
  let fromIndex = 0;
  while (fromIndex < lastIndex) {
    const {toIndex, fit} = findLongSpan(fitSpan, fromIndex, lastIndex);
    const from = kept[kept.length - 1];
    const to = points[toIndex];
    if (fit) {
      const dt = (to.tMs - from.tMs) / 3;
      const dv = (to.v - from.v) / 3;
      const outHandle = {dt, dv: fit.firstOffset + dv};
      kept[kept.length - 1] = {...from, interp: 'bezier', outHandle};
      kept.push({...to, inHandle: {dt: -dt, dv: fit.secondOffset - dv}});
    } else {
      kept.push(to);
    }
    fromIndex = toIndex;
  }
  return kept;
}

/**
 * Replaces runs of points with fitted Béziers. At the time of every given
 * point, the result is within `tolerancePercent` of the curve's value range.
 */
export function simplifyCurve(
  points: readonly CurvePoint[],
  tolerancePercent: number,
  range: PointRange = {firstIndex: 0, lastIndex: points.length - 1},
): readonly CurvePoint[] {
  validateInput(toleranceSchema, tolerancePercent, 'The tolerance');
  const {firstIndex, lastIndex} = clampPointRange(points, range);
  if (lastIndex - firstIndex < 2) {
    return points;
  }
  const {min, max} = getCurveValueRange(points);
  const maxError =
    (max - min) * (tolerancePercent / 100) * TOLERANCE_SAFETY_FACTOR;
  const simplified = simplifyPoints(
    points.slice(firstIndex, lastIndex + 1),
    maxError,
  );
  return reuseArray(
    points,
    points.slice(0, firstIndex).concat(simplified, points.slice(lastIndex + 1)),
  );
}
