import type {
  Edit,
  EditResult,
  Id,
  Result,
  ShowReferences,
  ShowSummary,
  Workspace,
} from '@/types';

export interface DocumentData {
  workspace: Workspace;
  /** Every show, most recently modified first. */
  showSummaries: readonly ShowSummary[];
  undoCount: number;
  redoCount: number;
  /** The open show's lock. It refuses edits, undo and redo. */
  isLocked: boolean;
  /** User-facing cause while the latest edit is not stored. Saving is retried. */
  saveError: string | null;
  /** User-facing report of damaged data that was found and set aside. */
  recoveryNotice: string | null;
}

export interface EditActions {
  /** An edit that changes nothing adds no undo step. */
  applyEdit(edit: Edit): Result<EditResult>;
  /** Computes an edit's result without committing it. */
  previewEdit(edit: Edit): Result<EditResult>;
  /** Returns the label of the reverted step. */
  undo(): Result<string>;
  redo(): Result<string>;
  setLocked(isLocked: boolean): void;
  retrySave(): void;
  dismissRecoveryNotice(): void;
}

export interface LibraryActions {
  /** Creates a show with one empty sequence, and opens it. */
  createShow(name: string): Result<Id>;
  openShow(showId: Id): Result;
  closeShow(): void;
  renameShow(showId: Id, name: string): Result;
  duplicateShow(showId: Id): Result<Id>;
  deleteShow(showId: Id): Result;
  /** Imports show file text as a new show, and opens it. */
  importShow(text: string): Result<Id>;
  exportShow(showId: Id): Result<{fileName: string; text: string}>;
  /** One entry per show, without loading closed shows. */
  listShowReferences(): ShowReferences[];
  /** Returns those of `soundUris` that stored data, undo or redo might need. */
  filterUsedSoundUris(soundUris: readonly string[]): string[];
}

export interface FileActions {
  /** Picks a show file and imports it. The value is null if the user cancels. */
  importShowFile(): Promise<Result<Id | null>>;
  /** The value is false if the user cancels. */
  exportShowFile(showId: Id): Promise<Result<boolean>>;
}

export type DocumentState = DocumentData &
  EditActions &
  LibraryActions &
  FileActions;
