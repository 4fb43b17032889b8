import clamp from 'lodash/clamp';

import {reuseArray, setField} from '@/document/immutable';
import type {CurveHandle, CurvePoint} from '@/types';

import {clampPointRange, type PointRange} from './curveExtent';
import {constrainHandles, createLinearPoint} from './handles';
import {findPointIndex} from './sampleCurve';

const SMOOTHING_RADIUS = 2;
const MIN_POINT_GAP_MS = 1;

function getFreeTimeMs(earlier: CurvePoint, later: CurvePoint): number {
  return Math.max(0, later.tMs - earlier.tMs - MIN_POINT_GAP_MS);
}

/** The group stops short of time 0 and of any point that is not selected. */
export function moveCurvePoints(
  points: readonly CurvePoint[],
  indexes: readonly number[],
  {dt, dv}: CurveHandle,
): readonly CurvePoint[] {
  const selected = new Set(indexes.filter(index => index in points));
  let maxLeftMs = selected.has(0) ? points[0].tMs : Infinity;
  let maxRightMs = Infinity;
  selected.forEach(index => {
    if (index > 0 && !selected.has(index - 1)) {
      maxLeftMs = Math.min(
        maxLeftMs,
        getFreeTimeMs(points[index - 1], points[index]),
      );
    }
    if (index < points.length - 1 && !selected.has(index + 1)) {
      maxRightMs = Math.min(
        maxRightMs,
        getFreeTimeMs(points[index], points[index + 1]),
      );
    }
  });
  const deltaMs = clamp(dt, -maxLeftMs, maxRightMs);
  if (selected.size === 0 || (deltaMs === 0 && dv === 0)) {
    return points;
  }
  const moved = points.slice();
  selected.forEach(index => {
    const point = points[index];
    moved[index] = {...point, tMs: point.tMs + deltaMs, v: point.v + dv};
  });
  return constrainHandles(moved);
}

export function setCurveHandle(
  points: readonly CurvePoint[],
  index: number,
  side: 'in' | 'out',
  handle: CurveHandle,
): readonly CurvePoint[] {
  if (!(index in points)) {
    return points;
  }
  const edited = points.slice();
  edited[index] = setField(
    points[index],
    side === 'in' ? 'inHandle' : 'outHandle',
    handle,
  );
  return constrainHandles(edited);
}

/** A handle of no length cannot be grabbed, so it gets a level one. */
function extendHandle(
  point: CurvePoint,
  field: 'inHandle' | 'outHandle',
  dt: number,
): CurvePoint {
  const isCollapsed = point[field].dt === 0 && point[field].dv === 0;
  return isCollapsed ? {...point, [field]: {dt, dv: 0}} : point;
}

/** Sets how each selected point reaches the next. A new Bézier eases in and out. */
export function setCurveInterpolation(
  points: readonly CurvePoint[],
  indexes: readonly number[],
  interp: CurvePoint['interp'],
): readonly CurvePoint[] {
  const edited = points.slice();
  indexes
    .filter(index => index in points && points[index].interp !== interp)
    .forEach(index => {
      edited[index] = {...edited[index], interp};
      if (interp === 'bezier' && index < points.length - 1) {
        const reachMs = (points[index + 1].tMs - points[index].tMs) / 3;
        edited[index] = extendHandle(edited[index], 'outHandle', reachMs);
        edited[index + 1] = extendHandle(
          edited[index + 1],
          'inHandle',
          -reachMs,
        );
      }
    });
  return reuseArray(points, edited);
}

/**
 * The point takes the interpolation of the segment that it splits. If a point
 * is at `tMs` already, that one takes the value instead.
 */
export function insertCurvePoint(
  points: readonly CurvePoint[],
  {tMs, v}: Pick<CurvePoint, 'tMs' | 'v'>,
): readonly CurvePoint[] {
  const point = createLinearPoint(Math.max(0, tMs), v);
  const previousIndex = findPointIndex(points, point.tMs);
  const previous: CurvePoint | undefined = points[previousIndex];
  const edited = points.slice();
  if (previous?.tMs === point.tMs) {
    edited[previousIndex] = setField(previous, 'v', v);
    return reuseArray(points, edited);
  }
  const interp = previous?.interp ?? 'linear';
  const inserted =
    interp === 'bezier'
      ? extendHandle(point, 'inHandle', (previous.tMs - point.tMs) / 3)
      : point;
  edited.splice(previousIndex + 1, 0, inserted);
  return constrainHandles(
    setCurveInterpolation(edited, [previousIndex + 1], interp),
  );
}

export function deleteCurvePoints(
  points: readonly CurvePoint[],
  indexes: readonly number[],
): readonly CurvePoint[] {
  const deleted = new Set(indexes);
  return reuseArray(
    points,
    points.filter((_, index) => !deleted.has(index)),
  );
}

/**
 * Applies a centred moving average. The window narrows towards the ends of
 * `range`, so they keep their values and still meet the rest of the curve.
 */
export function smoothCurveRange(
  points: readonly CurvePoint[],
  range: PointRange,
): readonly CurvePoint[] {
  const {firstIndex, lastIndex} = clampPointRange(points, range);
  const smoothed = points.slice();
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const point = points[index];
    const radius = Math.min(
      SMOOTHING_RADIUS,
      index - firstIndex,
      lastIndex - index,
    );
    // Summing differences keeps a level stretch exactly level.
    let differenceSum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      differenceSum += points[index + offset].v - point.v;
    }
    smoothed[index] = setField(
      point,
      'v',
      point.v + differenceSum / (2 * radius + 1),
    );
  }
  return reuseArray(points, smoothed);
}
