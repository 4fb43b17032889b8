import {constrainHandles, NO_HANDLE} from '@/document/curves/handles';
import type {CurveHandle, CurvePoint} from '@/types';

function copyHandle({dt, dv}: CurveHandle): CurveHandle {
  return dt === 0 && dv === 0 ? NO_HANDLE : {dt, dv};
}

/** Drops unknown fields, and shortens handles that would run time backwards. */
export function copyPoints(
  points: readonly CurvePoint[],
): readonly CurvePoint[] {
  return constrainHandles(
    points.map(point => ({
      tMs: point.tMs,
      v: point.v,
      inHandle: copyHandle(point.inHandle),
      outHandle: copyHandle(point.outHandle),
      interp: point.interp,
    })),
  );
}
