import compact from 'lodash/compact';
import {getNextStep, type HistoryDirection} from '@/document/history';
import {applyPatch, invertPatch} from '@/document/patch';
import {createPatch} from '@/document/patchDiff';
import type {Journal} from '@/storage/journal';
import {getAvailableHistory, isOpenShowLocked} from '@/storage/library';
import type {Edit, EditContext, EditResult} from '@/types';
import {catchUserError, UserError} from '@/utils/errors';
import type {DocumentSession} from './documentSession';
import type {EditActions} from './documentState';

export interface ActionOptions {
  session: DocumentSession;
  createContext(): EditContext;
}

export function assertUnlocked(isLocked: boolean): void {
  if (isLocked) {
    throw new UserError('This show is locked. Unlock it to make changes.');
  }
}

export function commitEdit(
  journal: Journal,
  edit: Edit,
  context: EditContext,
): EditResult {
  const library = journal.getLibrary();
  assertUnlocked(isOpenShowLocked(library));
  const before = library.workspace;
  const result = edit.apply(before, context);
  const editPatch = createPatch(before, result.workspace);
  if (!editPatch) {
    return {...result, workspace: before};
  }

  const {timestamp} = context;
  let {workspace} = result;
  if (workspace.openShow && workspace.openShow !== before.openShow) {
    const show = {...workspace.openShow.show, updatedAt: timestamp};
    workspace = {...workspace, openShow: {...workspace.openShow, show}};
  }
  // A second patch for updatedAt avoids comparing the edited records twice.
  const patches = compact([
    editPatch,
    createPatch(result.workspace, workspace),
  ]);
  journal.appendEntry(
    {type: 'edit', label: edit.label, timestamp, patches},
    workspace,
  );
  return {...result, workspace};
}

/** Returns the label of the step. */
function commitHistoryStep(
  journal: Journal,
  direction: HistoryDirection,
  {timestamp}: EditContext,
): string {
  const library = journal.getLibrary();
  assertUnlocked(isOpenShowLocked(library));
  const step = getNextStep(getAvailableHistory(library), direction);
  if (!step) {
    throw new UserError(`There is nothing to ${direction}.`);
  }
  const stepPatches = journal.readStepPatches(step);
  if (!stepPatches) {
    throw new UserError(
      `Cannot ${direction} “${step.label}”: its saved step is damaged.`,
    );
  }
  const patches =
    direction === 'undo' ? stepPatches.map(invertPatch).reverse() : stepPatches;
  journal.appendEntry(
    {type: direction, timestamp, patches},
    patches.reduce(applyPatch, library.workspace),
  );
  return step.label;
}

export function createEditActions({
  session,
  createContext,
}: ActionOptions): EditActions {
  const {runAction} = session;
  return {
    applyEdit: edit =>
      runAction(journal => commitEdit(journal, edit, createContext())),
    previewEdit: edit =>
      catchUserError(() => {
        const library = session.getLibrary();
        assertUnlocked(isOpenShowLocked(library));
        return edit.apply(library.workspace, createContext());
      }),
    undo: () =>
      runAction(journal => commitHistoryStep(journal, 'undo', createContext())),
    redo: () =>
      runAction(journal => commitHistoryStep(journal, 'redo', createContext())),
    setLocked(isLocked) {
      const library = session.getLibrary();
      if (
        library.workspace.openShow &&
        isLocked !== isOpenShowLocked(library)
      ) {
        runAction(journal =>
          journal.appendEntry({type: 'lock', isLocked}, library.workspace),
        );
      }
    },
    retrySave: session.saveChanges,
    dismissRecoveryNotice: session.dismissRecoveryNotice,
  };
}
