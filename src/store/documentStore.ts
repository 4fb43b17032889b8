import orderBy from 'lodash/orderBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {getAvailableHistory, isOpenShowLocked} from '@/storage/library';
import type {Id, Rig, Scheduler, ShowSummary} from '@/types';
import {getTimestamp} from '@/utils/clock';
import {createEditActions} from './documentEditActions';
import {createFileActions} from './documentFileActions';
import {createLibraryActions} from './documentLibraryActions';
import {createDocumentSession, type DocumentSession} from './documentSession';
import type {DocumentData, DocumentState} from './documentState';

interface DocumentStoreOptions {
  rig: Pick<Rig, 'clock' | 'files' | 'openKeyValueStore' | 'secrets'>;
  scheduler: Scheduler;
  createId(): Id;
  /** Only called from a timer, so it may refer to an engine that is created later. */
  isPlaybackActive(): boolean;
}

function getDocumentData(
  session: DocumentSession,
  previousSummaries: readonly ShowSummary[],
): DocumentData {
  const library = session.getLibrary();
  const history = getAvailableHistory(library);
  const summaries = orderBy(
    library.shows.map(show => show.summary),
    summary => summary.updatedAt,
    'desc',
  );
  return {
    workspace: library.workspace,
    showSummaries: shallow<readonly ShowSummary[]>(summaries, previousSummaries)
      ? previousSummaries
      : summaries,
    undoCount: history.undoSteps.length,
    redoCount: history.redoSteps.length,
    isLocked: isOpenShowLocked(library),
    saveError: session.getSaveError(),
    recoveryNotice: session.getRecoveryNotice(),
  };
}

export function createDocumentStore({
  rig,
  scheduler,
  createId,
  isPlaybackActive,
}: DocumentStoreOptions): StoreApi<DocumentState> {
  const session = createDocumentSession({
    rig,
    scheduler,
    isPlaybackActive,
    onChange: publishData,
  });
  const actionOptions = {
    session,
    createContext: () => ({createId, timestamp: getTimestamp(rig.clock)}),
  };
  const libraryActions = createLibraryActions(actionOptions);
  let data = getDocumentData(session, []);
  const store = createStore<DocumentState>(() => ({
    ...data,
    ...createEditActions(actionOptions),
    ...libraryActions,
    ...createFileActions({files: rig.files, libraryActions}),
  }));

  function publishData(): void {
    const nextData = getDocumentData(session, data.showSummaries);
    if (!shallow(data, nextData)) {
      data = nextData;
      store.setState(data);
    }
  }

  session.saveChanges();
  return store;
}
