import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {normalizeCueList} from '@/document/chainOrder';
import {createIdMapper, type IdMapper} from '@/document/cloneRecords';
import {FIRST_SEQUENCE_NAME} from '@/document/defaults';
import {appendEmptySequence} from '@/document/shows';
import {getLastEndMs} from '@/document/showUpdates';
import {reconcileTemplates} from '@/document/templates';
import {createTracks} from '@/document/tracks';
import {checkSequenceDuration} from '@/document/validation';
import type {
  EditContext,
  Id,
  RecordMap,
  Setlist,
  SharedRecords,
  ShowDocument,
  Track,
} from '@/types';

import {importCuesAndCurves} from './importCues';
import {type ImportedShared, importSharedRecords} from './importShared';
import {parseShowFileJson} from './parseJson';
import type {FileRecords} from './readRecords';
import {readShowRecords, type ShowRecords} from './readShowRecords';

interface ShowImport {
  records: ShowRecords;
  imported: ImportedShared;
  showId: Id;
  mapSequenceId: IdMapper;
  mapTrackId: IdMapper;
  context: EditContext;
}

/** Those of `orderedIds` come first, then any others in file order. */
function listFields<Fields>(
  records: FileRecords<Fields>,
  orderedIds: readonly Id[] = [],
): Fields[] {
  return union(orderedIds, Array.from(records.keys())).flatMap(
    id => records.get(id)?.fields ?? [],
  );
}

function importTracks({
  records,
  mapSequenceId,
  mapTrackId,
}: ShowImport): RecordMap<Track[]> {
  const tracks = sortBy(listFields(records.tracks), 'order').map(track => ({
    ...track,
    id: mapTrackId(track.id),
  }));
  return mapValues(
    groupBy(tracks, track => mapSequenceId(track.sequenceId)),
    (sequenceTracks, sequenceId) =>
      createTracks(sequenceId, [], sequenceTracks),
  );
}

function importSetlists({
  records,
  showId,
  mapSequenceId,
  context,
}: ShowImport): Setlist[] {
  return listFields(records.setlists, records.show.setlistIds).map(
    ({name, items}) => ({
      id: context.createId(),
      showId,
      name,
      items: sortBy(items, 'order').map((item, order) => ({
        id: context.createId(),
        sequenceId: mapSequenceId(item.sequenceId),
        order,
      })),
    }),
  );
}

function assembleShow(showImport: ShowImport): ShowDocument {
  const {records, showId, mapSequenceId, context} = showImport;
  const tracksBySequenceId = importTracks(showImport);
  const tracks = keyBy(Object.values(tracksBySequenceId).flat(), 'id');
  const {cues, curves} = importCuesAndCurves(showImport);
  const rowsBySequenceId = mapValues(
    groupBy(cues, cue => tracks[cue.trackId].sequenceId),
    normalizeCueList,
  );
  const sequences = listFields(records.sequences, records.show.sequenceIds).map(
    fields => {
      const id = mapSequenceId(fields.id);
      return {
        ...fields,
        id,
        showId,
        durationMs: getLastEndMs(rowsBySequenceId[id] ?? []),
        trackIds: tracksBySequenceId[id]?.map(track => track.id) ?? [],
      };
    },
  );
  const setlists = importSetlists(showImport);
  return {
    show: {
      ...records.show,
      id: showId,
      updatedAt: context.timestamp,
      sequenceIds: sequences.map(sequence => sequence.id),
      setlistIds: setlists.map(setlist => setlist.id),
    },
    sequences: keyBy(sequences, 'id'),
    tracks,
    cuesBySequenceId: Object.fromEntries(
      sequences.map(({id}) => [id, rowsBySequenceId[id] ?? []]),
    ),
    setlists: keyBy(setlists, 'id'),
    curvesByTrackId: keyBy(curves, 'trackId'),
  };
}

/**
 * Reads `text` as a new show with fresh ids, and returns `shared` with the
 * records that the show adds. Throws a `UserError` that names the first invalid
 * record and field.
 */
export function parseShowFile(
  text: string,
  shared: SharedRecords,
  context: EditContext,
): {show: ShowDocument; shared: SharedRecords} {
  const file = parseShowFileJson(text);
  const records = readShowRecords(file);
  const imported = importSharedRecords({file, shared, context});
  const assembled = assembleShow({
    records,
    imported,
    showId: context.createId(),
    mapSequenceId: createIdMapper(context),
    mapTrackId: createIdMapper(context),
    context,
  });
  const show =
    records.sequences.size === 0
      ? appendEmptySequence(assembled, {
          id: context.createId(),
          name: FIRST_SEQUENCE_NAME,
        })
      : reconcileTemplates(assembled, imported.shared);
  Object.values(show.sequences).forEach(checkSequenceDuration);
  return {show, shared: imported.shared};
}
