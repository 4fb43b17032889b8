import type {Result, ShowSummary} from '@/types';
import {showNotice} from './notices';
import {useApp} from './useApp';
import {
  createDeleteRequest,
  createRenameRequest,
  useDialogs,
} from './useDialogs';

export function useLibraryActions() {
  const {stores, preferenceStorage} = useApp();
  const library = stores.document.getState();
  const {openDialog} = useDialogs();

  /** Uses a dialog, because the cause can be too long to read in a notice. */
  function explainFailure(title: string, result: Result<unknown>): void {
    if (!result.ok) {
      openDialog({
        type: 'confirm',
        title,
        message: result.message,
        choices: [],
      });
    }
  }

  function deleteShow(show: ShowSummary): void {
    const result = library.deleteShow(show.id);
    explainFailure('The show was not deleted', result);
    if (result.ok) {
      preferenceStorage.deleteShowPreferences(show.id);
    }
  }

  function confirmDelete(show: ShowSummary): void {
    openDialog(
      createDeleteRequest(
        show.name,
        'This cannot be undone. Export the show first to keep a copy.',
        () => deleteShow(show),
      ),
    );
  }

  async function exportShow(show: ShowSummary): Promise<void> {
    const result = await library.exportShowFile(show.id);
    explainFailure('The show was not exported', result);
    if (result.ok && result.value) {
      showNotice('Show exported. Its sounds are not in the file.');
    }
  }

  function openShowMenu(show: ShowSummary): void {
    const renameRequest = createRenameRequest('show', show.name, name =>
      library.renameShow(show.id, name),
    );
    const duplicateShow = () =>
      explainFailure('The show was not copied', library.duplicateShow(show.id));
    openDialog({
      type: 'menu',
      title: show.name,
      choices: [
        {
          label: 'Rename',
          icon: 'edit-2',
          onSelect: () => openDialog(renameRequest),
        },
        {label: 'Duplicate', icon: 'copy', onSelect: duplicateShow},
        {label: 'Export', icon: 'upload', onSelect: () => exportShow(show)},
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onSelect: () => confirmDelete(show),
        },
      ],
    });
  }

  return {
    confirmDelete,
    openShowMenu,
    openShow: (show: ShowSummary) =>
      explainFailure('The show did not open', library.openShow(show.id)),
    importShow: async () =>
      explainFailure(
        'The show was not imported',
        await library.importShowFile(),
      ),
    promptForNewShow: () =>
      openDialog({
        type: 'prompt',
        title: 'Name your show',
        fieldLabel: 'Name',
        initialText: '',
        submitLabel: 'Create',
        onSubmit: library.createShow,
      }),
  };
}
