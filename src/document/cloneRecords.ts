import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';

import type {Cue, EditContext, Id, ShowDocument} from '@/types';

import {
  getFadeTargetId,
  getOscDestination,
  mergeOscDestination,
  setFadeTargetId,
} from './cueReferences';

/** Returns the same fresh id each time that it is given the same id. */
export type IdMapper = (id: Id) => Id;

export function createIdMapper(context: EditContext): IdMapper {
  return memoize((_id: Id) => context.createId());
}

/**
 * Returns a function that copies one of `cues` under a fresh id. A fade whose
 * target is among `cues` targets the copy, and curves form new groups.
 */
export function createCueCloner(
  cues: readonly Cue[],
  context: EditContext,
): (cue: Cue) => Cue {
  const sourceIds = new Set(cues.map(cue => cue.id));
  const mapCueId = createIdMapper(context);
  const mapGroupId = createIdMapper(context);
  return cue => {
    const clone = {...cue, id: mapCueId(cue.id)};
    const targetCueId = getFadeTargetId(cue);
    if (targetCueId !== null && sourceIds.has(targetCueId)) {
      return setFadeTargetId(clone, mapCueId(targetCueId));
    }
    const destination = getOscDestination(cue);
    return destination
      ? mergeOscDestination(clone, {groupId: mapGroupId(destination.groupId)})
      : clone;
  };
}

interface CloneSequencesOptions {
  source: ShowDocument;
  sequenceIds: readonly Id[];
  /** The show that the copies belong to. */
  showId: Id;
  mapSequenceId: IdMapper;
  context: EditContext;
}

/** Copies sequences with their tracks, cues and curves, under fresh ids. */
export function cloneSequences({
  source,
  sequenceIds,
  showId,
  mapSequenceId,
  context,
}: CloneSequencesOptions): Omit<ShowDocument, 'show' | 'setlists'> {
  const mapTrackId = createIdMapper(context);
  const cloneCue = createCueCloner(
    sequenceIds.flatMap(id => source.cuesBySequenceId[id]),
    context,
  );
  const trackIds = sequenceIds.flatMap(id => source.sequences[id].trackIds);
  const sequences = sequenceIds.map(id => ({
    ...source.sequences[id],
    id: mapSequenceId(id),
    showId,
    trackIds: source.sequences[id].trackIds.map(mapTrackId),
  }));
  const tracks = trackIds.map(id => ({
    ...source.tracks[id],
    id: mapTrackId(id),
    sequenceId: mapSequenceId(source.tracks[id].sequenceId),
  }));
  const curves = trackIds
    .filter(id => id in source.curvesByTrackId)
    .map(id => ({
      ...source.curvesByTrackId[id],
      id: context.createId(),
      trackId: mapTrackId(id),
    }));
  const cueEntries = sequenceIds.map(id => [
    mapSequenceId(id),
    source.cuesBySequenceId[id].map(cue =>
      cloneCue({...cue, trackId: mapTrackId(cue.trackId)}),
    ),
  ]);
  return {
    sequences: keyBy(sequences, 'id'),
    tracks: keyBy(tracks, 'id'),
    cuesBySequenceId: Object.fromEntries(cueEntries),
    curvesByTrackId: keyBy(curves, 'trackId'),
  };
}
