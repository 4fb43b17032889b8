import {moveItem, omitRecords, setField} from '@/document/immutable';
import {setSetlistItems} from '@/document/showUpdates';
import {validateName} from '@/document/validation';
import type {Edit, Id, Setlist, ShowDocument} from '@/types';

import {createShowEdit} from './editFactories';
import {requireRecord} from './lookups';

interface ItemTarget {
  setlistId: Id;
  itemId: Id;
}

function requireSetlist(show: ShowDocument, setlistId: Id): Setlist {
  return requireRecord(show.setlists, setlistId, 'setlist');
}

export function addSetlist({name}: {name: string}): Edit {
  return createShowEdit('Add setlist', (source, context) => {
    const id = context.createId();
    const setlist = {
      id,
      showId: source.show.id,
      name: validateName(name),
      items: [],
    };
    return {
      show: {
        ...source,
        show: {...source.show, setlistIds: [...source.show.setlistIds, id]},
        setlists: {...source.setlists, [id]: setlist},
      },
      createdIds: [id],
    };
  });
}

export function renameSetlist({
  setlistId,
  name,
}: {
  setlistId: Id;
  name: string;
}): Edit {
  return createShowEdit('Rename setlist', show => {
    const setlist = setField(
      requireSetlist(show, setlistId),
      'name',
      validateName(name),
    );
    const setlists = setField(show.setlists, setlistId, setlist);
    return {show: setField(show, 'setlists', setlists)};
  });
}

export function deleteSetlist({setlistId}: {setlistId: Id}): Edit {
  return createShowEdit('Delete setlist', source => {
    requireSetlist(source, setlistId);
    const setlistIds = source.show.setlistIds.filter(id => id !== setlistId);
    return {
      show: {
        ...source,
        show: {...source.show, setlistIds},
        setlists: omitRecords(source.setlists, [setlistId]),
      },
    };
  });
}

/** Appends an item. A sequence may appear more than once. */
export function addSetlistItem({
  setlistId,
  sequenceId,
}: {
  setlistId: Id;
  sequenceId: Id;
}): Edit {
  return createShowEdit('Add to setlist', (show, context) => {
    const {items} = requireSetlist(show, setlistId);
    requireRecord(show.sequences, sequenceId, 'sequence');
    const item = {id: context.createId(), sequenceId, order: items.length};
    return {
      show: setSetlistItems(show, setlistId, [...items, item]),
      createdIds: [item.id],
    };
  });
}

export function removeSetlistItem({setlistId, itemId}: ItemTarget): Edit {
  return createShowEdit('Remove from setlist', show => {
    const {items} = requireSetlist(show, setlistId);
    const remaining = items.filter(item => item.id !== itemId);
    return {show: setSetlistItems(show, setlistId, remaining)};
  });
}

export function moveSetlistItem({
  setlistId,
  itemId,
  toIndex,
}: ItemTarget & {toIndex: number}): Edit {
  return createShowEdit('Reorder setlist', show => {
    const {items} = requireSetlist(show, setlistId);
    const movedItem = items.find(item => item.id === itemId);
    const reordered = movedItem ? moveItem(items, movedItem, toIndex) : items;
    return {show: setSetlistItems(show, setlistId, reordered)};
  });
}
