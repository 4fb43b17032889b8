import minBy from 'lodash/minBy';
import {getCueEndMs} from '@/document/chains';
import type {Cue, Id} from '@/types';
import type {BlockHit, CanvasPoint, TimelineLayout} from '@/types/timeline';
import {findLaneAt, sliceLane} from './laneLayout';

/** Gives an instant cue a 48-point target. */
const HIT_SLOP_PX = 24;
const EDGE_WIDTH_PX = 20;
/** A narrower block is too small to tell its edges from its body. */
const MIN_RESIZABLE_WIDTH_PX = 20;

function getDistanceMs(cue: Cue, timeMs: number): number {
  return Math.max(cue.startMs - timeMs, timeMs - getCueEndMs(cue), 0);
}

function getTouchedPart(cue: Cue, point: CanvasPoint): BlockHit['part'] {
  const width = cue.durationMs * point.pxPerMs;
  if (width < MIN_RESIZABLE_WIDTH_PX) {
    return 'body';
  }
  const x = (point.timeMs - cue.startMs) * point.pxPerMs;
  const edgeWidth = Math.min(EDGE_WIDTH_PX, width / 4);
  if (x < edgeWidth) {
    return 'start';
  }
  return x > width - edgeWidth ? 'end' : 'body';
}

/** Where two blocks meet, the edge of a block in `preferredCueIds` wins. */
export function findBlockAt(
  layout: TimelineLayout,
  point: CanvasPoint,
  preferredCueIds?: ReadonlySet<Id>,
): BlockHit | null {
  const lane = findLaneAt(layout, point.y);
  if (!lane) {
    return null;
  }
  const slopMs = HIT_SLOP_PX / point.pxPerMs;
  const cue = minBy(
    sliceLane(lane, point.timeMs - slopMs, point.timeMs + slopMs),
    candidate =>
      getDistanceMs(candidate, point.timeMs) -
      (preferredCueIds?.has(candidate.id) ? slopMs / 2 : 0),
  );
  return cue ? {cue, lane, part: getTouchedPart(cue, point)} : null;
}
