import type {CurvePoint} from '@/types';
import {findFirstIndex} from '@/utils/binarySearch';

const TIME_FRACTION_EPSILON = 1e-12;
const MAX_SOLVER_ITERATIONS = 48;

/** Index of the last point at or before `tMs`, or -1 if there is none. */
export function findPointIndex(
  points: readonly CurvePoint[],
  tMs: number,
): number {
  return findFirstIndex(points, point => point.tMs > tMs) - 1;
}

/**
 * Finds the parameter at which a cubic from 0 to 1 reaches `timeFraction`, by
 * Newton's method, bisecting whenever a step leaves the bracket.
 */
function solveBezierParameter(
  firstControl: number,
  secondControl: number,
  timeFraction: number,
): number {
  const linear = 3 * firstControl;
  const quadratic = 3 * secondControl - 2 * linear;
  const cubic = 1 - linear - quadratic;
  let low = 0;
  let high = 1;
  let parameter = timeFraction;
  for (let iteration = 0; iteration < MAX_SOLVER_ITERATIONS; iteration++) {
    const error =
      ((cubic * parameter + quadratic) * parameter + linear) * parameter -
      timeFraction;
    if (Math.abs(error) < TIME_FRACTION_EPSILON) {
      break;
    }
    if (error > 0) {
      high = parameter;
    } else {
      low = parameter;
    }
    const slope = (3 * cubic * parameter + 2 * quadratic) * parameter + linear;
    const estimate = parameter - error / slope;
    parameter = estimate > low && estimate < high ? estimate : (low + high) / 2;
  }
  return parameter;
}

function sampleBezier(from: CurvePoint, to: CurvePoint, tMs: number): number {
  const spanMs = to.tMs - from.tMs;
  const parameter = solveBezierParameter(
    from.outHandle.dt / spanMs,
    1 + to.inHandle.dt / spanMs,
    (tMs - from.tMs) / spanMs,
  );
  const remainder = 1 - parameter;
  const rise = to.v - from.v;
  return (
    from.v +
    3 * remainder * remainder * parameter * from.outHandle.dv +
    3 * remainder * parameter * parameter * (rise + to.inHandle.dv) +
    parameter * parameter * parameter * rise
  );
}

/** `tMs` must be at or after `from`, and before `to`. */
export function sampleSegment(
  from: CurvePoint,
  to: CurvePoint,
  tMs: number,
): number {
  switch (from.interp) {
    case 'linear':
      return (
        from.v + ((to.v - from.v) * (tMs - from.tMs)) / (to.tMs - from.tMs)
      );
    case 'bezier':
      return sampleBezier(from, to, tMs);
    case 'step':
      return from.v;
  }
}

/** Holds the first and last values outside the points. No points gives 0. */
export function sampleCurve(
  points: readonly CurvePoint[],
  tMs: number,
): number {
  const index = findPointIndex(points, tMs);
  if (index < 0) {
    return points[0]?.v ?? 0;
  }
  return index === points.length - 1
    ? points[index].v
    : sampleSegment(points[index], points[index + 1], tMs);
}
