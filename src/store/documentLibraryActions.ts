import {createHistory} from '@/document/history';
import {parseShowFile, serializeShowFile} from '@/document/showFile';
import {
  createShowDocument,
  duplicateShowDocument,
  renameShowDocument,
} from '@/document/shows';
import {reconcileTemplates} from '@/document/templates';
import type {Journal} from '@/storage/journal';
import {
  findShowMetadata,
  getOpenShowId,
  updateShowMetadata,
  type Library,
  type ShowMetadata,
} from '@/storage/library';
import {listShowReferences, pruneDeletedTemplates} from '@/storage/references';
import {createShowFileName} from '@/storage/showFileName';
import type {EditContext, Id, ShowDocument, Workspace} from '@/types';
import {UserError} from '@/utils/errors';
import {
  assertUnlocked,
  commitEdit,
  type ActionOptions,
} from './documentEditActions';
import type {LibraryActions} from './documentState';

function getShowMetadata(journal: Journal, showId: Id): ShowMetadata {
  const metadata = findShowMetadata(journal.getLibrary().shows, showId);
  if (!metadata) {
    throw new UserError('That show no longer exists.');
  }
  return metadata;
}

function readStoredShow(journal: Journal, showId: Id): ShowDocument {
  const {openShow} = journal.getLibrary().workspace;
  const metadata = getShowMetadata(journal, showId);
  const document =
    openShow?.show.id === showId ? openShow : journal.readShow(metadata);
  if (!document) {
    throw new UserError(
      `“${metadata.summary.name}” is damaged and cannot be read. Import it from a show file, if you have one.`,
    );
  }
  return document;
}

function readReconciledShow(journal: Journal, showId: Id): ShowDocument {
  return reconcileTemplates(
    readStoredShow(journal, showId),
    journal.getLibrary().workspace,
  );
}

function commitWithNewHistory(
  journal: Journal,
  changes: Partial<Library>,
): void {
  const library = {...journal.getLibrary(), ...changes};
  // The show that is closing has links that its metadata does not list yet.
  const references = listShowReferences({
    ...journal.getLibrary(),
    shows: library.shows,
  });
  journal.commitLibrary({
    ...library,
    workspace: pruneDeletedTemplates(library.workspace, references),
    history: createHistory(getOpenShowId(library)),
  });
}

function addShow(
  journal: Journal,
  document: ShowDocument,
  workspace: Workspace,
): Id {
  const shows = [journal.writeShow(document), ...journal.getLibrary().shows];
  commitWithNewHistory(journal, {workspace, shows});
  return document.show.id;
}

function openStoredShow(journal: Journal, showId: Id): void {
  const library = journal.getLibrary();
  if (getOpenShowId(library) === showId) {
    return;
  }
  const storedShow = readStoredShow(journal, showId);
  const openShow = reconcileTemplates(storedShow, library.workspace);
  const workspace = {...library.workspace, openShow};
  if (openShow !== storedShow) {
    const {snapshotRevision, references} = journal.writeShow(openShow);
    const shows = updateShowMetadata(library.shows, showId, {
      snapshotRevision,
      references,
    });
    commitWithNewHistory(journal, {workspace, shows});
  } else if (library.history.showId === showId) {
    journal.commitLibrary({...library, workspace});
  } else {
    commitWithNewHistory(journal, {workspace});
  }
}

function closeOpenShow(journal: Journal): void {
  const library = journal.getLibrary();
  if (library.workspace.openShow) {
    const workspace = {...library.workspace, openShow: null};
    journal.commitLibrary({...library, workspace});
  }
}

function renameStoredShow(
  journal: Journal,
  showId: Id,
  name: string,
  context: EditContext,
): void {
  assertUnlocked(getShowMetadata(journal, showId).isLocked);
  // Not reconciled: the history survives a rename, and can still undo a template's deletion.
  const document = readStoredShow(journal, showId);
  const renamed = renameShowDocument(document, name);
  const library = journal.getLibrary();
  if (getOpenShowId(library) === showId) {
    const workspace = {...library.workspace, openShow: renamed};
    commitEdit(
      journal,
      {label: 'Rename show', apply: () => ({workspace})},
      context,
    );
  } else if (renamed !== document) {
    const show = {...renamed.show, updatedAt: context.timestamp};
    const metadata = journal.writeShow({...renamed, show});
    journal.commitLibrary({
      ...library,
      shows: updateShowMetadata(library.shows, showId, metadata),
    });
  }
}

function deleteStoredShow(journal: Journal, showId: Id): void {
  const metadata = getShowMetadata(journal, showId);
  const library = journal.getLibrary();
  const isOpen = getOpenShowId(library) === showId;
  commitWithNewHistory(journal, {
    workspace: isOpen
      ? {...library.workspace, openShow: null}
      : library.workspace,
    shows: library.shows.filter(show => show !== metadata),
  });
}

export function createLibraryActions({
  session,
  createContext,
}: ActionOptions): LibraryActions {
  const {runAction} = session;
  const getWorkspace = () => session.getLibrary().workspace;
  return {
    createShow: name =>
      runAction(journal => {
        const openShow = createShowDocument(name, createContext());
        return addShow(journal, openShow, {...getWorkspace(), openShow});
      }),
    openShow: showId => runAction(journal => openStoredShow(journal, showId)),
    closeShow() {
      runAction(closeOpenShow);
    },
    renameShow: (showId, name) =>
      runAction(journal =>
        renameStoredShow(journal, showId, name, createContext()),
      ),
    duplicateShow: showId =>
      runAction(journal => {
        const source = readReconciledShow(journal, showId);
        const duplicate = duplicateShowDocument(source, createContext());
        return addShow(journal, duplicate, getWorkspace());
      }),
    deleteShow: showId =>
      runAction(journal => deleteStoredShow(journal, showId)),
    importShow: text =>
      runAction(journal => {
        const {show, shared} = parseShowFile(
          text,
          getWorkspace(),
          createContext(),
        );
        return addShow(journal, show, {...shared, openShow: show});
      }),
    exportShow: showId =>
      runAction(journal => {
        const document = readReconciledShow(journal, showId);
        return {
          fileName: createShowFileName(document.show.name),
          text: serializeShowFile(document, getWorkspace()),
        };
      }),
    listShowReferences: () => listShowReferences(session.getLibrary()),
    filterUsedSoundUris: session.filterUsedSoundUris,
  };
}
