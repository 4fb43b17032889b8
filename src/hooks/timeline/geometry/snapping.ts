import minBy from 'lodash/minBy';
import sortedIndex from 'lodash/sortedIndex';
import {getCueEndMs} from '@/document/chains';
import type {Cue, Tempo} from '@/types';
import {findNearestGridTime} from './timeGrid';

interface SnapOptions {
  /** The dragged edges before the drag. The first also snaps to the grid. */
  edgesMs: readonly number[];
  deltaMs: number;
  targetsMs: Float64Array;
  tempo: Tempo | null;
  pxPerMs: number;
}

/** A cue edge or the playhead wins unless a grid line is this much closer. */
const TARGET_PREFERENCE_PX = 5;

/** The playhead and both edges of each cue, sorted. */
export function listSnapTargets(
  stationaryCues: readonly Cue[],
  playheadMs: number,
): Float64Array {
  const targetsMs = [Math.round(playheadMs)];
  for (const cue of stationaryCues) {
    targetsMs.push(cue.startMs, getCueEndMs(cue));
  }
  return new Float64Array(targetsMs).sort();
}

/** Returns `deltaMs` adjusted so that an edge lands on a target or a grid line. */
export function snapDelta(options: SnapOptions): number {
  const {edgesMs, deltaMs, targetsMs, tempo, pxPerMs} = options;
  const getErrorPx = (candidateMs: number) =>
    Math.abs(candidateMs - deltaMs) * pxPerMs;
  const gridDeltaMs =
    findNearestGridTime(edgesMs[0] + deltaMs, tempo, pxPerMs) - edgesMs[0];
  const targetDeltasMs = edgesMs.flatMap(edgeMs => {
    const nextIndex = sortedIndex(targetsMs, edgeMs + deltaMs);
    const neighbours = targetsMs.subarray(
      Math.max(0, nextIndex - 1),
      nextIndex + 1,
    );
    return Array.from(neighbours, targetMs => targetMs - edgeMs);
  });
  const targetDeltaMs = minBy(targetDeltasMs, getErrorPx) ?? Infinity;
  const isTargetPreferred =
    getErrorPx(targetDeltaMs) <= getErrorPx(gridDeltaMs) + TARGET_PREFERENCE_PX;
  return Math.round(isTargetPreferred ? targetDeltaMs : gridDeltaMs);
}
