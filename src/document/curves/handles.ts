import type {CurveHandle, CurvePoint} from '@/types';

export const NO_HANDLE: CurveHandle = {dt: 0, dv: 0};

export function createLinearPoint(tMs: number, v: number): CurvePoint {
  return {tMs, v, inHandle: NO_HANDLE, outHandle: NO_HANDLE, interp: 'linear'};
}

/** `limitMs` is the signed time to the neighbour that the handle points at. */
function constrainHandle(handle: CurveHandle, limitMs: number): CurveHandle {
  if (handle.dt * limitMs < 0) {
    return {dt: 0, dv: handle.dv};
  }
  return Math.abs(handle.dt) <= Math.abs(limitMs)
    ? handle
    : {dt: limitMs, dv: handle.dv * (limitMs / handle.dt)};
}

/**
 * Keeps each handle between its point and the neighbour, which is sufficient
 * for time to run forwards. A shortened handle keeps its slope.
 */
export function constrainHandles(
  points: readonly CurvePoint[],
): readonly CurvePoint[] {
  let constrained: CurvePoint[] | null = null;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    if (point.inHandle.dt === 0 && point.outHandle.dt === 0) {
      continue;
    }
    const previousMs = points[index - 1]?.tMs ?? -Infinity;
    const nextMs = points[index + 1]?.tMs ?? Infinity;
    const inHandle = constrainHandle(point.inHandle, previousMs - point.tMs);
    const outHandle = constrainHandle(point.outHandle, nextMs - point.tMs);
    if (inHandle !== point.inHandle || outHandle !== point.outHandle) {
      constrained ??= points.slice();
      constrained[index] = {...point, inHandle, outHandle};
    }
  }
  return constrained ?? points;
}
