import {
  addSetlistItem,
  deleteSetlist,
  moveSetlistItem,
  removeSetlistItem,
  renameSetlist,
} from '@/document/edits';
import type {Id, SetlistItem} from '@/types';
import {
  createDeleteRequest,
  createMoveChoices,
  createRenameRequest,
  useDialogs,
} from './useDialogs';
import {useEdits} from './useEdits';
import {useOpenShow} from './useOpenShow';

export function useSetlistActions(setlistId: Id) {
  const {show, sequences, setlists} = useOpenShow();
  const {openDialog} = useDialogs();
  const {applyEdit, tryEdit} = useEdits();

  function moveItem(item: SetlistItem, toIndex: number): void {
    applyEdit(moveSetlistItem({setlistId, itemId: item.id, toIndex}));
  }

  function openSetlistMenu(onDeleted: () => void): void {
    const currentName = setlists[setlistId].name;
    const renameRequest = createRenameRequest('setlist', currentName, name =>
      tryEdit(renameSetlist({setlistId, name})),
    );
    const deleteRequest = createDeleteRequest(
      currentName,
      'Its sequences stay in the show.',
      () => {
        applyEdit(deleteSetlist({setlistId}));
        onDeleted();
      },
    );
    openDialog({
      type: 'menu',
      title: currentName,
      choices: [
        {
          label: 'Rename',
          icon: 'edit-2',
          onSelect: () => openDialog(renameRequest),
        },
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onSelect: () => openDialog(deleteRequest),
        },
      ],
    });
  }

  function openItemMenu(item: SetlistItem): void {
    const itemCount = setlists[setlistId].items.length;
    openDialog({
      type: 'menu',
      title: sequences[item.sequenceId].name,
      choices: [
        ...createMoveChoices(item.order, itemCount, toIndex =>
          moveItem(item, toIndex),
        ),
        {
          label: 'Remove from setlist',
          icon: 'minus-circle',
          isDestructive: true,
          onSelect: () =>
            applyEdit(removeSetlistItem({setlistId, itemId: item.id})),
        },
      ],
    });
  }

  function openSequencePicker(): void {
    openDialog({
      type: 'menu',
      title: 'Add a sequence',
      choices: show.sequenceIds.map(sequenceId => ({
        label: sequences[sequenceId].name,
        icon: 'layers',
        onSelect: () => applyEdit(addSetlistItem({setlistId, sequenceId})),
      })),
    });
  }

  return {moveItem, openSetlistMenu, openItemMenu, openSequencePicker};
}
