import union from 'lodash/union';
import xor from 'lodash/xor';
import {
  createHistory,
  getHistoryForShow,
  recordStep,
  takeStep,
  type History,
  type HistoryDirection,
} from '@/document/history';
import type {Patch} from '@/document/patch';
import {collectShowReferences, summarizeShow} from '@/document/shows';
import type {
  Id,
  ShowDocument,
  ShowReferences,
  ShowSummary,
  Workspace,
} from '@/types';

/** What is known about a show without loading it. */
export interface ShowMetadata {
  summary: ShowSummary;
  isLocked: boolean;
  snapshotRevision: number;
  /** As of the snapshot, so stale for the open show. */
  references: ShowReferences;
}

/** Everything that is held in memory. Immutable. */
export interface Library {
  workspace: Workspace;
  shows: readonly ShowMetadata[];
  history: History;
  /** Keys that a device has held, and whose secrets are not yet deleted. */
  credentialKeys: readonly string[];
}

interface PatchEntry {
  timestamp: string;
  /** Always applied forwards: an undo entry holds the inverted patches. */
  patches: Patch[];
}

export type JournalEntry =
  | (PatchEntry & {type: 'edit'; label: string})
  | (PatchEntry & {type: HistoryDirection})
  | {type: 'lock'; isLocked: boolean};

export const EMPTY_LIBRARY: Library = {
  workspace: {
    templates: {},
    deletedTemplates: {},
    devices: {},
    remoteBindings: {},
    openShow: null,
  },
  shows: [],
  history: createHistory(null),
  credentialKeys: [],
};

export function createShowMetadata(
  document: ShowDocument,
  snapshotRevision: number,
): ShowMetadata {
  return {
    summary: summarizeShow(document),
    isLocked: false,
    snapshotRevision,
    references: collectShowReferences(document),
  };
}

export function getOpenShowId(library: Library): Id | null {
  return library.workspace.openShow?.show.id ?? null;
}

/** A closed show's history is retained, but is not available until it reopens. */
export function getAvailableHistory(library: Library): History {
  return getHistoryForShow(library.history, getOpenShowId(library));
}

export function findShowMetadata(
  shows: readonly ShowMetadata[],
  showId: Id | null,
): ShowMetadata | undefined {
  return shows.find(show => show.summary.id === showId);
}

export function updateShowMetadata(
  shows: readonly ShowMetadata[],
  showId: Id | null,
  changes: Partial<ShowMetadata>,
): ShowMetadata[] {
  return shows.map(show =>
    show.summary.id === showId ? {...show, ...changes} : show,
  );
}

export function isOpenShowLocked(library: Library): boolean {
  return (
    findShowMetadata(library.shows, getOpenShowId(library))?.isLocked ?? false
  );
}

export function listCredentialKeys(workspace: Workspace): string[] {
  return Object.values(workspace.devices).flatMap(
    device => device.credential ?? [],
  );
}

/**
 * Returns the library after `entry`, both as it is made and as it is replayed.
 * `workspace` is the result of the entry's patches.
 */
export function applyJournalEntry(
  library: Library,
  entry: JournalEntry,
  revision: number,
  workspace: Workspace,
): Library {
  const showId = getOpenShowId(library);
  if (entry.type === 'lock') {
    const {isLocked} = entry;
    return {
      ...library,
      shows: updateShowMetadata(library.shows, showId, {isLocked}),
    };
  }

  let {shows} = library;
  const {openShow} = workspace;
  if (openShow && openShow !== library.workspace.openShow) {
    // Undo restores show.updatedAt, but is itself a modification.
    const summary = {...summarizeShow(openShow), updatedAt: entry.timestamp};
    shows = updateShowMetadata(shows, showId, {summary});
  }
  const credentialKeys = xor(
    listCredentialKeys(library.workspace),
    listCredentialKeys(workspace),
  );
  const history = getAvailableHistory(library);
  return {
    workspace,
    shows,
    history:
      entry.type === 'edit'
        ? recordStep(history, {label: entry.label, revision, credentialKeys})
        : takeStep(history, entry.type),
    credentialKeys: union(library.credentialKeys, credentialKeys),
  };
}
