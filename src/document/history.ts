import {MAX_UNDO_STEPS} from '@/config/limits';
import type {Id} from '@/types';

/** A step's patch stays in the journal, so memory does not grow with its size. */
export interface HistoryStep {
  label: string;
  /** Revision of the journal entry that holds the patch. */
  revision: number;
  /** Keys of the secrets that the step adds to or removes from devices. */
  credentialKeys: readonly string[];
}

/** In both stacks, the last step is the next one to be taken. */
export interface History {
  /** Null for edits that were made with no show open. */
  showId: Id | null;
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
}

export type HistoryDirection = 'undo' | 'redo';

export function createHistory(showId: Id | null): History {
  return {showId, undoSteps: [], redoSteps: []};
}

/** Returns an empty history unless `history` belongs to `showId`. */
export function getHistoryForShow(
  history: History,
  showId: Id | null,
): History {
  return history.showId === showId ? history : createHistory(showId);
}

export function recordStep(history: History, step: HistoryStep): History {
  return {
    showId: history.showId,
    undoSteps: [...history.undoSteps, step].slice(-MAX_UNDO_STEPS),
    redoSteps: [],
  };
}

export function getNextStep(
  history: History,
  direction: HistoryDirection,
): HistoryStep | undefined {
  return (direction === 'undo' ? history.undoSteps : history.redoSteps).at(-1);
}

export function takeStep(
  history: History,
  direction: HistoryDirection,
): History {
  const {showId, undoSteps, redoSteps} = history;
  if (direction === 'undo') {
    return {
      showId,
      undoSteps: undoSteps.slice(0, -1),
      redoSteps: [...redoSteps, ...undoSteps.slice(-1)],
    };
  }
  return {
    showId,
    undoSteps: [...undoSteps, ...redoSteps.slice(-1)],
    redoSteps: redoSteps.slice(0, -1),
  };
}

export function listSteps(history: History): HistoryStep[] {
  return [...history.undoSteps, ...history.redoSteps];
}
