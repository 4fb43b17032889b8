import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';

import type {
  EditContext,
  Id,
  ShowDocument,
  ShowReferences,
  ShowSummary,
} from '@/types';

import {cloneSequences, createIdMapper} from './cloneRecords';
import {getDeviceIds, getDmxUniverse} from './cueReferences';
import {createDefaultSequence, FIRST_SEQUENCE_NAME} from './defaults';
import {setField} from './immutable';
import {createCopyName} from './names';
import {validateName} from './validation/validateInput';

export function appendEmptySequence(
  document: ShowDocument,
  {id, name}: {id: Id; name: string},
): ShowDocument {
  const {show} = document;
  const sequence = createDefaultSequence({id, showId: show.id, name});
  return {
    ...document,
    show: {...show, sequenceIds: [...show.sequenceIds, id]},
    sequences: {...document.sequences, [id]: sequence},
    cuesBySequenceId: {...document.cuesBySequenceId, [id]: []},
  };
}

/** Throws `UserError` if `name` is blank or too long. */
export function createShowDocument(
  name: string,
  context: EditContext,
): ShowDocument {
  const document: ShowDocument = {
    show: {
      id: context.createId(),
      name: validateName(name),
      createdAt: context.timestamp,
      updatedAt: context.timestamp,
      sequenceIds: [],
      setlistIds: [],
    },
    sequences: {},
    tracks: {},
    cuesBySequenceId: {},
    setlists: {},
    curvesByTrackId: {},
  };
  return appendEmptySequence(document, {
    id: context.createId(),
    name: FIRST_SEQUENCE_NAME,
  });
}

/** Throws `UserError` if `name` is blank or too long. Keeps `updatedAt`. */
export function renameShowDocument(
  document: ShowDocument,
  name: string,
): ShowDocument {
  const show = setField(document.show, 'name', validateName(name));
  return setField(document, 'show', show);
}

/** Every record of the copy has a fresh id. Linked cues stay linked. */
export function duplicateShowDocument(
  source: ShowDocument,
  context: EditContext,
): ShowDocument {
  const {name, sequenceIds, setlistIds} = source.show;
  const showId = context.createId();
  const mapSequenceId = createIdMapper(context);
  const setlists = setlistIds.map(setlistId => ({
    ...source.setlists[setlistId],
    id: context.createId(),
    showId,
    items: source.setlists[setlistId].items.map(item => ({
      ...item,
      id: context.createId(),
      sequenceId: mapSequenceId(item.sequenceId),
    })),
  }));
  return {
    show: {
      id: showId,
      name: createCopyName(name),
      createdAt: context.timestamp,
      updatedAt: context.timestamp,
      sequenceIds: sequenceIds.map(mapSequenceId),
      setlistIds: setlists.map(setlist => setlist.id),
    },
    setlists: keyBy(setlists, 'id'),
    ...cloneSequences({source, sequenceIds, showId, mapSequenceId, context}),
  };
}

export function summarizeShow(document: ShowDocument): ShowSummary {
  const {id, name, updatedAt, sequenceIds} = document.show;
  return {
    id,
    name,
    updatedAt,
    sequenceCount: sequenceIds.length,
    cueCount: sumBy(Object.values(document.cuesBySequenceId), 'length'),
  };
}

export function collectShowReferences(document: ShowDocument): ShowReferences {
  const templateIds = new Set<Id>();
  const soundUris = new Set<string>();
  const cueCountByDeviceId: Record<Id, number> = {};
  const cueCountByUniverse: Record<number, number> = {};
  for (const cue of Object.values(document.cuesBySequenceId).flat()) {
    if (cue.templateId !== null) {
      templateIds.add(cue.templateId);
    }
    if (cue.kind === 'audio' && cue.payload.fileUri !== '') {
      soundUris.add(cue.payload.fileUri);
    }
    for (const deviceId of getDeviceIds(cue)) {
      cueCountByDeviceId[deviceId] = (cueCountByDeviceId[deviceId] ?? 0) + 1;
    }
    const universe = getDmxUniverse(cue);
    if (universe !== null) {
      cueCountByUniverse[universe] = (cueCountByUniverse[universe] ?? 0) + 1;
    }
  }
  return {
    templateIds: Array.from(templateIds),
    soundUris: Array.from(soundUris),
    cueCountByDeviceId,
    cueCountByUniverse,
  };
}
