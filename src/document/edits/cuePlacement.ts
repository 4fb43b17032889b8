import min from 'lodash/min';

import {
  insertChainsAfterRow,
  insertChainsByTime,
} from '@/document/chainInsertion';
import {
  type ChainMembers,
  getGoPointMs,
  shiftChain,
} from '@/document/chainTiming';
import {numberNewCues} from '@/document/cueNumbers';
import {setSequenceCues} from '@/document/showUpdates';
import {
  addCurves,
  appendTracks,
  createCurve,
  EMPTY_CURVE,
  listTracks,
} from '@/document/tracks';
import {checkCueCount, validateTimeMs} from '@/document/validation';
import type {
  Cue,
  CurveShape,
  EditContext,
  Id,
  ShowDocument,
  Track,
} from '@/types';

import {describeLostAutoFollow, type ShowEditResult} from './editFactories';
import {
  requireCues,
  requireRecord,
  requireRowIndex,
  requireSequenceTrack,
} from './lookups';

/** A time on the timeline, or the row above in the list (null for the top). */
export type CuePosition = {startMs: number} | {afterCueId: Id | null};

function insertAtPosition(
  cues: readonly Cue[],
  chains: readonly ChainMembers[],
  position: CuePosition,
): readonly Cue[] {
  if ('afterCueId' in position) {
    const {afterCueId} = position;
    const rowIndex =
      afterCueId === null ? -1 : requireRowIndex(cues, afterCueId);
    return insertChainsAfterRow(cues, chains, rowIndex);
  }
  const firstStartMs = min(chains.map(([head]) => head.startMs)) ?? 0;
  const firstGoPointMs = min(chains.map(getGoPointMs)) ?? 0;
  const deltaMs = Math.max(
    validateTimeMs(position.startMs, 'The start') - firstStartMs,
    -firstGoPointMs,
  );
  return insertChainsByTime(
    cues,
    chains.map(members => shiftChain(members, deltaMs)),
  );
}

interface PlaceChainsOptions {
  sequenceId: Id;
  /** In list order. Their tracks and curves are in the show already. */
  chains: readonly ChainMembers[];
  /** If absent, the chains keep their times. */
  position?: CuePosition;
}

/** Inserts and numbers new cues. */
export function placeChains(
  show: ShowDocument,
  {sequenceId, chains, position}: PlaceChainsOptions,
): ShowEditResult {
  const previousCues = requireCues(show, sequenceId);
  const createdIds = chains.flat().map(cue => cue.id);
  if (createdIds.length === 0) {
    return {show, createdIds};
  }
  checkCueCount(
    show.sequences[sequenceId].name,
    previousCues.length + createdIds.length,
  );
  const inserted = position
    ? insertAtPosition(previousCues, chains, position)
    : insertChainsByTime(previousCues, chains);
  const cues = numberNewCues(inserted, new Set(createdIds));
  return {
    show: setSequenceCues(show, sequenceId, cues),
    createdIds,
    notice: describeLostAutoFollow(previousCues, cues),
  };
}

interface PlaceCueOptions {
  sequenceId: Id;
  cue: Cue;
  position: CuePosition;
  /** Used if it can take the cue. */
  trackId?: Id;
  curve?: CurveShape;
}

function findTrackForCue(
  show: ShowDocument,
  {sequenceId, cue, trackId}: PlaceCueOptions,
): Track | undefined {
  const preferred =
    trackId === undefined
      ? []
      : [requireSequenceTrack(show, sequenceId, trackId)];
  return preferred
    .concat(listTracks(show, sequenceId))
    .find(
      track => track.kind === cue.kind && !(track.id in show.curvesByTrackId),
    );
}

/** Inserts one new cue, and makes a track if none can take it. */
export function placeCue(
  show: ShowDocument,
  options: PlaceCueOptions,
  context: EditContext,
): ShowEditResult {
  const {sequenceId, cue, position, curve = EMPTY_CURVE} = options;
  requireRecord(show.sequences, sequenceId, 'sequence');
  const existingTrack = findTrackForCue(show, options);
  const trackId = existingTrack?.id ?? context.createId();
  const newTracks = existingTrack ? [] : [{id: trackId, kind: cue.kind}];
  const newCurves =
    cue.kind === 'curve'
      ? [createCurve(context.createId(), trackId, curve)]
      : [];
  return placeChains(
    addCurves(appendTracks(show, sequenceId, newTracks), newCurves),
    {sequenceId, chains: [[{...cue, trackId}]], position},
  );
}
