import {findRowIndex} from '@/document/chains';
import type {Cue, Id, RecordMap, ShowDocument, Track, Workspace} from '@/types';
import {UserError} from '@/utils/errors';

// An undo can remove a record that a screen still shows, so these are refusals.

export function requireOpenShow({openShow}: Workspace): ShowDocument {
  if (!openShow) {
    throw new UserError('Open a show first.');
  }
  return openShow;
}

export function requireRecord<Value>(
  records: RecordMap<Value>,
  id: Id,
  noun: string,
): Value {
  if (!(id in records)) {
    throw new UserError(`That ${noun} no longer exists.`);
  }
  return records[id];
}

export function requireCues(
  show: ShowDocument,
  sequenceId: Id,
): readonly Cue[] {
  return requireRecord(show.cuesBySequenceId, sequenceId, 'sequence');
}

export function requireRowIndex(cues: readonly Cue[], cueId: Id): number {
  const rowIndex = findRowIndex(cues, cueId);
  if (rowIndex === undefined) {
    throw new UserError('That cue no longer exists.');
  }
  return rowIndex;
}

export function requireCue(cues: readonly Cue[], cueId: Id): Cue {
  return cues[requireRowIndex(cues, cueId)];
}

export function requireSequenceTrack(
  show: ShowDocument,
  sequenceId: Id,
  trackId: Id,
): Track {
  const track = requireRecord(show.tracks, trackId, 'track');
  if (track.sequenceId !== sequenceId) {
    throw new UserError('That track is in another sequence.');
  }
  return track;
}
