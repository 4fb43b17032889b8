import {cloneSequences} from '@/document/cloneRecords';
import {mergeFields, moveItem, omitRecords} from '@/document/immutable';
import {createCopyName} from '@/document/names';
import {appendEmptySequence} from '@/document/shows';
import {setSequenceFields, setSetlistItems} from '@/document/showUpdates';
import {
  sequenceSchema,
  validateInput,
  validateName,
} from '@/document/validation';
import type {Edit, Id, Sequence, ShowDocument} from '@/types';
import {UserError} from '@/utils/errors';

import {createShowEdit} from './editFactories';
import {requireRecord} from './lookups';

export function addSequence({name}: {name: string}): Edit {
  return createShowEdit('Add sequence', (show, context) => {
    const id = context.createId();
    return {
      show: appendEmptySequence(show, {id, name: validateName(name)}),
      createdIds: [id],
    };
  });
}

export function updateSequence({
  sequenceId,
  fields,
}: {
  sequenceId: Id;
  fields: Partial<Pick<Sequence, 'name' | 'outputRateHz' | 'tempo'>>;
}): Edit {
  return createShowEdit('Edit sequence', show => {
    const sequence = requireRecord(show.sequences, sequenceId, 'sequence');
    const validFields = validateInput(
      sequenceSchema,
      mergeFields(sequence, fields),
      'The sequence',
    );
    return {show: setSequenceFields(show, sequenceId, validFields)};
  });
}

/** Puts the copy directly after the original. */
export function duplicateSequence({sequenceId}: {sequenceId: Id}): Edit {
  return createShowEdit('Duplicate sequence', (source, context) => {
    const {name, showId} = requireRecord(
      source.sequences,
      sequenceId,
      'sequence',
    );
    const copyId = context.createId();
    const copy = cloneSequences({
      source,
      sequenceIds: [sequenceId],
      showId,
      mapSequenceId: () => copyId,
      context,
    });
    const {sequenceIds} = source.show;
    const copyIndex = sequenceIds.indexOf(sequenceId) + 1;
    const show: ShowDocument = {
      ...source,
      show: {
        ...source.show,
        sequenceIds: moveItem(sequenceIds, copyId, copyIndex),
      },
      sequences: {...source.sequences, ...copy.sequences},
      tracks: {...source.tracks, ...copy.tracks},
      cuesBySequenceId: {...source.cuesBySequenceId, ...copy.cuesBySequenceId},
      curvesByTrackId: {...source.curvesByTrackId, ...copy.curvesByTrackId},
    };
    return {
      show: setSequenceFields(show, copyId, {name: createCopyName(name)}),
      createdIds: [copyId],
    };
  });
}

function removeFromSetlists(show: ShowDocument, sequenceId: Id): ShowDocument {
  return Object.values(show.setlists).reduce(
    (edited, {id, items}) =>
      setSetlistItems(
        edited,
        id,
        items.filter(item => item.sequenceId !== sequenceId),
      ),
    show,
  );
}

export function deleteSequence({sequenceId}: {sequenceId: Id}): Edit {
  return createShowEdit('Delete sequence', source => {
    const {trackIds} = requireRecord(source.sequences, sequenceId, 'sequence');
    const sequenceIds = source.show.sequenceIds.filter(id => id !== sequenceId);
    if (sequenceIds.length === 0) {
      throw new UserError('A show needs at least one sequence.');
    }
    return {
      show: {
        ...removeFromSetlists(source, sequenceId),
        show: {...source.show, sequenceIds},
        sequences: omitRecords(source.sequences, [sequenceId]),
        tracks: omitRecords(source.tracks, trackIds),
        cuesBySequenceId: omitRecords(source.cuesBySequenceId, [sequenceId]),
        curvesByTrackId: omitRecords(source.curvesByTrackId, trackIds),
      },
    };
  });
}
