import {getChainIndex, getCueEndMs} from '@/document/chains';
import {moveCues, resizeCue, type LinkResolution} from '@/document/edits';
import type {Cue, Edit, Id, Track} from '@/types';
import type {BlockHit} from '@/types/timeline';

export interface BlockDrag {
  hit: BlockHit;
  selectedCueIds: ReadonlySet<Id>;
  deltaMs: number;
  /** The track under the finger. */
  track: Track | undefined;
}

export function listDraggedEdges({cue, part}: BlockHit): number[] {
  if (part === 'body') {
    return [cue.startMs, getCueEndMs(cue)];
  }
  return [part === 'start' ? cue.startMs : getCueEndMs(cue)];
}

export function createDragEdit(
  {hit, selectedCueIds, deltaMs, track}: BlockDrag,
  linkResolution?: LinkResolution,
): Edit {
  const {cue, part} = hit;
  const {sequenceId} = hit.lane.track;
  if (part !== 'body') {
    const timeMs = listDraggedEdges(hit)[0] + deltaMs;
    return resizeCue({
      sequenceId,
      cueId: cue.id,
      edge: part,
      timeMs,
      linkResolution,
    });
  }
  const canChangeTrack =
    track?.kind === cue.kind &&
    track.id !== cue.trackId &&
    cue.kind !== 'curve';
  return moveCues({
    sequenceId,
    cueIds: [...selectedCueIds],
    deltaMs,
    trackId: canChangeTrack ? track.id : undefined,
  });
}

/** The cues of `after` that are not in `before` unchanged, by id. */
export function findChangedCues(
  before: readonly Cue[],
  after: readonly Cue[],
): Map<Id, Cue> {
  const {rowIndexByCueId} = getChainIndex(before);
  const changedCues = after.filter(
    (cue, rowIndex) =>
      cue !== before[rowIndex] &&
      cue !== before[rowIndexByCueId.get(cue.id) ?? -1],
  );
  return new Map(changedCues.map(cue => [cue.id, cue]));
}
