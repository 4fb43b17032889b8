import keyBy from 'lodash/keyBy';

import {CUE_KIND_INFO} from '@/config/cueKinds';
import type {Curve, CurveShape, Id, ShowDocument, Track} from '@/types';

import {omitRecords, setField} from './immutable';
import {createNameGenerator} from './names';
import {setSequenceFields} from './showUpdates';

export type NewTrack = Pick<Track, 'id' | 'kind'> &
  Partial<Pick<Track, 'name' | 'muted' | 'skipRestore'>>;

export const EMPTY_CURVE: CurveShape = {argIndex: 0, points: []};

export function listTracks(show: ShowDocument, sequenceId: Id): Track[] {
  return show.sequences[sequenceId].trackIds.map(id => show.tracks[id]);
}

/** A track without a name is named after its kind: "DMX", then "DMX 2". */
export function createTracks(
  sequenceId: Id,
  existingTracks: readonly Track[],
  newTracks: readonly NewTrack[],
): Track[] {
  const generateName = createNameGenerator(
    existingTracks.map(({name}) => name),
  );
  return newTracks.map((track, index) => ({
    id: track.id,
    sequenceId,
    kind: track.kind,
    name: track.name ?? generateName(CUE_KIND_INFO[track.kind].label),
    order: existingTracks.length + index,
    muted: track.muted ?? false,
    skipRestore: track.skipRestore ?? false,
  }));
}

export function appendTracks(
  show: ShowDocument,
  sequenceId: Id,
  newTracks: readonly NewTrack[],
): ShowDocument {
  if (newTracks.length === 0) {
    return show;
  }
  const existingTracks = listTracks(show, sequenceId);
  const tracks = createTracks(sequenceId, existingTracks, newTracks);
  return setSequenceFields(
    {...show, tracks: {...show.tracks, ...keyBy(tracks, 'id')}},
    sequenceId,
    {trackIds: existingTracks.concat(tracks).map(track => track.id)},
  );
}

export function createCurve(id: Id, trackId: Id, shape: CurveShape): Curve {
  return {id, trackId, argIndex: shape.argIndex, points: shape.points};
}

export function addCurves(
  show: ShowDocument,
  curves: readonly Curve[],
): ShowDocument {
  if (curves.length === 0) {
    return show;
  }
  const added = keyBy(curves, 'trackId');
  return {...show, curvesByTrackId: {...show.curvesByTrackId, ...added}};
}

/** Sets `Sequence.trackIds`, and makes each `Track.order` match. */
export function setTrackOrder(
  show: ShowDocument,
  sequenceId: Id,
  trackIds: readonly Id[],
): ShowDocument {
  if (trackIds === show.sequences[sequenceId].trackIds) {
    return show;
  }
  const tracks = {...show.tracks};
  trackIds.forEach((id, order) => {
    tracks[id] = setField(tracks[id], 'order', order);
  });
  return setSequenceFields({...show, tracks}, sequenceId, {trackIds});
}

/** Removes tracks and their curves. The caller removes their cues. */
export function removeTracks(
  show: ShowDocument,
  sequenceId: Id,
  trackIds: readonly Id[],
): ShowDocument {
  if (trackIds.length === 0) {
    return show;
  }
  const tracks = omitRecords(show.tracks, trackIds);
  const curvesByTrackId = omitRecords(show.curvesByTrackId, trackIds);
  return setTrackOrder(
    {...show, tracks, curvesByTrackId},
    sequenceId,
    show.sequences[sequenceId].trackIds.filter(id => id in tracks),
  );
}
