import {removeCues} from '@/document/chainRemoval';
import {mergeFields, moveItem, setField} from '@/document/immutable';
import {setSequenceCues} from '@/document/showUpdates';
import {appendTracks, removeTracks, setTrackOrder} from '@/document/tracks';
import {trackSchema, validateInput} from '@/document/validation';
import type {CueKind, Edit, Id, Track} from '@/types';

import {createShowEdit} from './editFactories';
import {requireRecord} from './lookups';

type TrackFields = Partial<Pick<Track, 'name' | 'muted' | 'skipRestore'>>;

export function addTrack({
  sequenceId,
  kind,
}: {
  sequenceId: Id;
  kind: CueKind;
}): Edit {
  return createShowEdit('Add track', (show, context) => {
    requireRecord(show.sequences, sequenceId, 'sequence');
    const id = context.createId();
    return {
      show: appendTracks(show, sequenceId, [{id, kind}]),
      createdIds: [id],
    };
  });
}

function chooseLabel({name, muted}: TrackFields): string {
  if (muted !== undefined) {
    return muted ? 'Mute track' : 'Unmute track';
  }
  return name === undefined ? 'Edit track' : 'Rename track';
}

export function updateTrack({
  trackId,
  fields,
}: {
  trackId: Id;
  fields: TrackFields;
}): Edit {
  return createShowEdit(chooseLabel(fields), show => {
    const track = requireRecord(show.tracks, trackId, 'track');
    const validFields = validateInput(
      trackSchema,
      mergeFields(track, fields),
      'The track',
    );
    const tracks = setField(
      show.tracks,
      trackId,
      mergeFields(track, validFields),
    );
    return {show: setField(show, 'tracks', tracks)};
  });
}

export function moveTrack({
  trackId,
  toIndex,
}: {
  trackId: Id;
  toIndex: number;
}): Edit {
  return createShowEdit('Move track', show => {
    const {sequenceId} = requireRecord(show.tracks, trackId, 'track');
    const trackIds = moveItem(
      show.sequences[sequenceId].trackIds,
      trackId,
      toIndex,
    );
    return {show: setTrackOrder(show, sequenceId, trackIds)};
  });
}

/** Deletes the track's cues too. */
export function deleteTrack({trackId}: {trackId: Id}): Edit {
  return createShowEdit('Delete track', show => {
    const {sequenceId} = requireRecord(show.tracks, trackId, 'track');
    const cues = show.cuesBySequenceId[sequenceId];
    const cueIds = cues
      .filter(cue => cue.trackId === trackId)
      .map(cue => cue.id);
    const withoutCues = setSequenceCues(
      show,
      sequenceId,
      removeCues(cues, cueIds),
    );
    return {show: removeTracks(withoutCues, sequenceId, [trackId])};
  });
}
