import type {z} from 'zod';

import {
  checkCueCount,
  cueSchema,
  curveSchema,
  sequenceSchema,
  setlistSchema,
  showSchema,
  trackSchema,
} from '@/document/validation';
import {isRecord} from '@/document/validation/fieldSchemas';
import type {Id} from '@/types';
import {UserError} from '@/utils/errors';

import type {ShowFileJson} from './format';
import {
  describeIssue,
  describeMissingReference,
  type FileRecords,
  readRecords,
  refuseRecord,
  resolveReference,
} from './readRecords';

/** The show's own records, with every reference between them checked. */
export interface ShowRecords {
  show: z.output<typeof showSchema>;
  sequences: FileRecords<z.output<typeof sequenceSchema>>;
  tracks: FileRecords<z.output<typeof trackSchema>>;
  cues: FileRecords<z.output<typeof cueSchema>>;
  curves: FileRecords<z.output<typeof curveSchema>>;
  setlists: FileRecords<z.output<typeof setlistSchema>>;
}

function findMissingReference(
  field: string,
  ids: readonly Id[],
  targets: FileRecords<unknown>,
): string | undefined {
  const missingId = ids.find(id => !targets.has(id));
  return missingId && describeMissingReference(field, missingId);
}

/** Runs before the cues are validated, so that too many are refused at once. */
function checkCueCounts(
  uncheckedCues: unknown,
  {sequences, tracks}: Pick<ShowRecords, 'sequences' | 'tracks'>,
): void {
  const countBySequenceId = new Map<Id, number>();
  const cues: unknown[] = Array.isArray(uncheckedCues) ? uncheckedCues : [];
  cues.forEach(cue => {
    const track =
      isRecord(cue) &&
      typeof cue.trackId === 'string' &&
      tracks.get(cue.trackId);
    if (track) {
      const {id, name} = resolveReference(track, 'sequenceId', sequences);
      const cueCount = (countBySequenceId.get(id) ?? 0) + 1;
      countBySequenceId.set(id, cueCount);
      checkCueCount(name, cueCount);
    }
  });
}

function checkIdLists({show, sequences, tracks, setlists}: ShowRecords): void {
  const showProblem =
    findMissingReference('sequenceIds', show.sequenceIds, sequences) ??
    findMissingReference('setlistIds', show.setlistIds, setlists);
  if (showProblem) {
    throw new UserError(`The show: ${showProblem}.`);
  }
  sequences.forEach(record => {
    const problem = findMissingReference(
      'trackIds',
      record.fields.trackIds,
      tracks,
    );
    if (problem) {
      refuseRecord(record, problem);
    }
  });
  setlists.forEach(record => {
    const sequenceIds = record.fields.items.map(item => item.sequenceId);
    const problem = findMissingReference(
      'items.sequenceId',
      sequenceIds,
      sequences,
    );
    if (problem) {
      refuseRecord(record, problem);
    }
  });
}

/** A curve track holds at most one cue and one curve, and no other holds a curve. */
function checkTrackReferences(
  records: FileRecords<{trackId: Id}>,
  tracks: ShowRecords['tracks'],
): void {
  const usedTrackIds = new Set<Id>();
  records.forEach(record => {
    const track = resolveReference(record, 'trackId', tracks);
    if (track.kind === 'curve' && usedTrackIds.has(track.id)) {
      refuseRecord(
        record,
        'trackId names a curve track that is in use already',
      );
    }
    if (track.kind !== 'curve' && record.arrayName === 'curves') {
      refuseRecord(record, 'trackId must name a curve track');
    }
    usedTrackIds.add(track.id);
  });
}

export function readShowRecords(file: ShowFileJson): ShowRecords {
  const showResult = showSchema.safeParse(file.show);
  if (!showResult.success) {
    throw new UserError(
      `The file: ${describeIssue(showResult.error, ['show'])}.`,
    );
  }
  const sequences = readRecords(file, 'sequences', sequenceSchema);
  const tracks = readRecords(file, 'tracks', trackSchema);
  tracks.forEach(record => resolveReference(record, 'sequenceId', sequences));
  checkCueCounts(file.cues, {sequences, tracks});
  const records = {
    show: showResult.data,
    sequences,
    tracks,
    cues: readRecords(file, 'cues', cueSchema),
    curves: readRecords(file, 'curves', curveSchema),
    setlists: readRecords(file, 'setlists', setlistSchema),
  };
  checkIdLists(records);
  checkTrackReferences(records.cues, tracks);
  checkTrackReferences(records.curves, tracks);
  return records;
}
