import type {LinkResolution} from '@/document/edits';
import type {Cue, Edit, Result} from '@/types';
import {useApp} from './useApp';
import {useDialogs} from './useDialogs';
import {useEdits} from './useEdits';

type CreateEdit = (linkResolution?: LinkResolution) => Edit;

/** Returns a function that edits a cue's payload or duration, asking first if it is linked. */
export function useLinkedCueEdit() {
  const documentStore = useApp().stores.document;
  const {openDialog} = useDialogs();
  const {applyEdit, tryEdit} = useEdits();

  return (cue: Cue, createEdit: CreateEdit): Result<unknown> => {
    if (cue.linkMode !== 'linked') {
      return tryEdit(createEdit());
    }
    const {previewEdit, workspace} = documentStore.getState();
    const preview = previewEdit(createEdit('detach'));
    if (preview.ok && preview.value.workspace !== workspace) {
      openDialog({
        type: 'menu',
        title: 'This cue is linked to a template',
        choices: [
          {
            label: 'Edit the template',
            detail: 'Changes every linked cue, in every show.',
            icon: 'link',
            onSelect: () => applyEdit(createEdit('edit-template')),
          },
          {
            label: 'Detach this cue',
            detail: 'Changes this cue only.',
            icon: 'scissors',
            onSelect: () => applyEdit(createEdit('detach')),
          },
        ],
      });
    }
    return preview;
  };
}
