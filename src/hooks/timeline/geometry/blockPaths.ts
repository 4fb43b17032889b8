import {getCueEndMs} from '@/document/chains';
import type {CueTiming} from '@/types';
import type {TimeTile} from '@/types/timeline';

export const BLOCK_INSET_PX = 6;
export const DIAMOND_RADIUS_PX = 11;
const CORNER_RADIUS_PX = 8;
const MIN_BLOCK_WIDTH_PX = 4;
/** Blocks are cut this far outside the tile, so that the cut is not visible. */
const CLIP_MARGIN_PX = 2 * CORNER_RADIUS_PX;

export function getTileX(tile: TimeTile, timeMs: number): number {
  const tileWidth = (tile.endMs - tile.startMs) * tile.pxPerMs;
  const x = Math.round((timeMs - tile.startMs) * tile.pxPerMs);
  return Math.min(Math.max(x, -CLIP_MARGIN_PX), tileWidth + CLIP_MARGIN_PX);
}

export function traceBlock(cue: CueTiming, tile: TimeTile, laneHeight: number) {
  const left = getTileX(tile, cue.startMs);
  if (cue.durationMs === 0) {
    const r = DIAMOND_RADIUS_PX;
    const centerY = laneHeight / 2;
    return `M${left - r} ${centerY}l${r} ${-r} ${r} ${r} ${-r} ${r}z`;
  }
  const right = getTileX(tile, getCueEndMs(cue));
  const width = Math.max(MIN_BLOCK_WIDTH_PX, right - left);
  const r = Math.min(CORNER_RADIUS_PX, Math.floor(width / 2));
  const innerWidth = width - 2 * r;
  const innerHeight = laneHeight - 2 * (BLOCK_INSET_PX + r);
  return (
    `M${left + r} ${BLOCK_INSET_PX}h${innerWidth}q${r} 0 ${r} ${r}` +
    `v${innerHeight}q0 ${r} ${-r} ${r}h${-innerWidth}q${-r} 0 ${-r} ${-r}` +
    `v${-innerHeight}q0 ${-r} ${r} ${-r}z`
  );
}

/** The lead-in from the start of the pre-wait to the block. */
export function tracePreWait(
  cue: CueTiming,
  tile: TimeTile,
  laneHeight: number,
) {
  const left = getTileX(tile, cue.startMs - cue.preWaitMs);
  const right = getTileX(tile, cue.startMs);
  const y = laneHeight - BLOCK_INSET_PX / 2;
  return right - left < MIN_BLOCK_WIDTH_PX ? '' : `M${right} ${y}H${left}`;
}

/** Drops the cues of one lane that an earlier cue would hide at this scale. */
export function dropHiddenCues<Timing extends CueTiming>(
  cues: readonly Timing[],
  pxPerMs: number,
): Timing[] {
  let drawnUntilMs = -Infinity;
  return cues.filter(cue => {
    const endMs = getCueEndMs(cue);
    if ((endMs - drawnUntilMs) * pxPerMs < MIN_BLOCK_WIDTH_PX) {
      return false;
    }
    drawnUntilMs = endMs;
    return true;
  });
}
