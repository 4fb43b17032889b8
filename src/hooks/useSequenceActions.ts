import {addSequence, deleteSequence, duplicateSequence} from '@/document/edits';
import type {Id, Sequence} from '@/types';
import {useApp, useDispatch} from './useApp';
import {createDeleteRequest, useDialogs} from './useDialogs';
import {useEdits} from './useEdits';

/** `onOpen` is called whenever an action opens a sequence. */
export function useSequenceActions(onOpen?: () => void) {
  const {stores} = useApp();
  const dispatch = useDispatch();
  const {openDialog} = useDialogs();
  const {applyEdit, tryEdit} = useEdits();

  function openSequence(sequenceId: Id): void {
    stores.editor.getState().showSequence(sequenceId);
    dispatch({type: 'open-sequence', sequenceId});
    onOpen?.();
  }

  return {
    openSequence,
    promptForNewSequence: (sequenceCount: number) =>
      openDialog({
        type: 'prompt',
        title: 'New sequence',
        fieldLabel: 'Name',
        initialText: `Sequence ${sequenceCount + 1}`,
        submitLabel: 'Create',
        onSubmit: name =>
          tryEdit(addSequence({name}), ([id]) => openSequence(id)),
      }),
    openDuplicate: (sequenceId: Id) =>
      applyEdit(duplicateSequence({sequenceId}), ([id]) => openSequence(id)),
    confirmDelete: ({id, name}: Sequence) =>
      openDialog(
        createDeleteRequest(
          name,
          'Its cues go with it, and it leaves every setlist. Undo brings it all back.',
          () => applyEdit(deleteSequence({sequenceId: id})),
        ),
      ),
  };
}
