import type {CurvePoint} from '@/types';

/** Both indexes are inclusive. */
export interface PointRange {
  firstIndex: number;
  lastIndex: number;
}

export function clampPointRange(
  points: readonly CurvePoint[],
  {firstIndex, lastIndex}: PointRange,
): PointRange {
  return {
    firstIndex: Math.max(0, firstIndex),
    lastIndex: Math.min(points.length - 1, lastIndex),
  };
}

/** The shortest whole duration that covers every point. */
export function getCurveEndMs(points: readonly CurvePoint[]): number {
  return Math.ceil(points[points.length - 1]?.tMs ?? 0);
}

/** Of the points themselves, not their handles. No points gives 0 to 0. */
export function getCurveValueRange(points: readonly CurvePoint[]): {
  min: number;
  max: number;
} {
  let min = points[0]?.v ?? 0;
  let max = min;
  for (let index = 1; index < points.length; index++) {
    const {v} = points[index];
    if (v < min) {
      min = v;
    } else if (v > max) {
      max = v;
    }
  }
  return {min, max};
}
