import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {
  findPointIndex,
  getCurveValueRange,
  sampleCurve,
} from '@/document/curves';
import type {CurvePoint} from '@/types';
import type {CanvasPoint, TimeTile} from '@/types/timeline';
import {findFirstIndex} from '@/utils/binarySearch';

/** Maps a curve onto the canvas. */
export interface CurveScale {
  /** Start of the curve's cue in the sequence. */
  originMs: number;
  minValue: number;
  maxValue: number;
  pxPerValue: number;
}

/** A point or one of its handles, with its position on the curve. */
export interface CurveNode {
  index: number;
  part: 'point' | 'in' | 'out';
  tMs: number;
  v: number;
}

export const VALUE_MARGIN_PX = 40;
const COLUMN_WIDTH_PX = 2;
const HIT_RADIUS_PX = 24;

export function createCurveScale(
  points: readonly CurvePoint[],
  originMs: number,
  height: number,
): CurveScale {
  const {min, max} = getCurveValueRange(points);
  const padding = max > min ? 0 : 0.5;
  const [minValue, maxValue] = [min - padding, max + padding];
  const drawnHeight = Math.max(1, height - 2 * VALUE_MARGIN_PX);
  return {
    originMs,
    minValue,
    maxValue,
    pxPerValue: drawnHeight / (maxValue - minValue),
  };
}

function getValueY(scale: CurveScale, value: number): number {
  return Math.round(
    VALUE_MARGIN_PX + (scale.maxValue - value) * scale.pxPerValue,
  );
}

/** "x y" in the tile's coordinates. */
export function formatPosition(
  {tMs, v}: Pick<CurvePoint, 'tMs' | 'v'>,
  tile: TimeTile,
  scale: CurveScale,
): string {
  const x = Math.round((scale.originMs + tMs - tile.startMs) * tile.pxPerMs);
  return `${x} ${getValueY(scale, v)}`;
}

/** Indexes of the points from `startMs` to `endMs` of the curve's own time. */
export function listPointIndexes(
  points: readonly CurvePoint[],
  startMs: number,
  endMs: number,
): number[] {
  const firstIndex = findFirstIndex(points, point => point.tMs >= startMs);
  return range(firstIndex, findPointIndex(points, endMs) + 1, 1);
}

/** One vertex per column, plus the extremes of the points in it, so that no spike is lost. */
export function traceCurve(
  points: readonly CurvePoint[],
  tile: TimeTile,
  scale: CurveScale,
): string {
  if (points.length === 0) {
    return '';
  }
  const columnMs = COLUMN_WIDTH_PX / tile.pxPerMs;
  const startMs = Math.max(points[0].tMs, tile.startMs - scale.originMs);
  const endMs = Math.min(
    points[points.length - 1].tMs,
    tile.endMs - scale.originMs,
  );
  const vertices: Array<Pick<CurvePoint, 'tMs' | 'v'>> = [];
  let index = findPointIndex(points, startMs) + 1;
  for (let tMs = startMs; tMs <= endMs + columnMs; tMs += columnMs) {
    vertices.push({tMs, v: sampleCurve(points, tMs)});
    let [lowest, highest] = [Infinity, -Infinity];
    for (
      ;
      index < points.length && points[index].tMs < tMs + columnMs;
      index++
    ) {
      lowest = Math.min(lowest, points[index].v);
      highest = Math.max(highest, points[index].v);
    }
    if (lowest <= highest) {
      vertices.push({tMs, v: lowest}, {tMs, v: highest});
    }
  }
  const positions = vertices.map(vertex => formatPosition(vertex, tile, scale));
  return positions.length > 0 ? `M${positions.join('L')}` : '';
}

/** The handles of the Bézier segments on either side of a point. */
export function listHandles(
  points: readonly CurvePoint[],
  index: number,
): CurveNode[] {
  const {tMs, v, inHandle, outHandle, interp} = points[index];
  const handles: CurveNode[] = [];
  if (points[index - 1]?.interp === 'bezier') {
    handles.push({
      index,
      part: 'in',
      tMs: tMs + inHandle.dt,
      v: v + inHandle.dv,
    });
  }
  if (interp === 'bezier' && index < points.length - 1) {
    handles.push({
      index,
      part: 'out',
      tMs: tMs + outHandle.dt,
      v: v + outHandle.dv,
    });
  }
  return handles;
}

export function findNodeAt(
  touch: CanvasPoint,
  points: readonly CurvePoint[],
  handles: readonly CurveNode[],
  scale: CurveScale,
): CurveNode | null {
  const touchMs = touch.timeMs - scale.originMs;
  const radiusMs = HIT_RADIUS_PX / touch.pxPerMs;
  const getDistance = ({tMs, v}: CurveNode) =>
    Math.hypot((tMs - touchMs) * touch.pxPerMs, getValueY(scale, v) - touch.y);
  const nearbyPoints = listPointIndexes(
    points,
    touchMs - radiusMs,
    touchMs + radiusMs,
  ).map(
    (index): CurveNode => ({
      index,
      part: 'point',
      tMs: points[index].tMs,
      v: points[index].v,
    }),
  );
  const nearest = minBy([...nearbyPoints, ...handles], getDistance);
  return nearest && getDistance(nearest) <= HIT_RADIUS_PX ? nearest : null;
}
