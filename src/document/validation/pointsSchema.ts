import {z} from 'zod';

import {MAX_POINTS_PER_CURVE, RANGES} from '@/config/limits';
import type {CurvePoint} from '@/types';

import {formatCount, isInRange, isRecord} from './fieldSchemas';

const POINT_TIME_RANGE = {...RANGES.timeMs, isInteger: false};

function isHandle(handle: unknown): boolean {
  return (
    isRecord(handle) && Number.isFinite(handle.dt) && Number.isFinite(handle.dv)
  );
}

function isPoint(point: unknown): point is CurvePoint {
  return (
    isRecord(point) &&
    isInRange(point.tMs, POINT_TIME_RANGE) &&
    Number.isFinite(point.v) &&
    isHandle(point.inHandle) &&
    isHandle(point.outHandle) &&
    (point.interp === 'linear' ||
      point.interp === 'bezier' ||
      point.interp === 'step')
  );
}

function findPointsProblem(points: unknown): string | undefined {
  if (!Array.isArray(points) || points.length > MAX_POINTS_PER_CURVE) {
    return `must be a list of at most ${formatCount(
      MAX_POINTS_PER_CURVE,
    )} points`;
  }
  let previousTimeMs = 0;
  for (let index = 0; index < points.length; index++) {
    const point: unknown = points[index];
    if (!isPoint(point)) {
      return `has a missing or invalid value at point ${index + 1}`;
    }
    if (point.tMs < previousTimeMs) {
      return `runs backwards in time at point ${index + 1}`;
    }
    previousTimeMs = point.tMs;
  }
  return undefined;
}

/** One plain loop: a schema per point is too slow for a long recording. */
export const pointsSchema = z.custom<readonly CurvePoint[]>(
  points => findPointsProblem(points) === undefined,
  {error: issue => findPointsProblem(issue.input)},
);
