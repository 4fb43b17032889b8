import uniqBy from 'lodash/uniqBy';
import {createHistory} from '@/document/history';
import {applyPatch} from '@/document/patch';
import {reconcileTemplates} from '@/document/templates';
import type {SharedRecords, ShowDocument, Workspace} from '@/types';
import type {Checkpoint} from './checkpoint';
import {getJournalKey, listKeyNumbers} from './keys';
import {
  applyJournalEntry,
  createShowMetadata,
  EMPTY_LIBRARY,
  findShowMetadata,
  type JournalEntry,
  type Library,
} from './library';
import {readJson, type Mirror} from './mirror';

/** The last checkpoint, and what has been appended since. */
interface JournalBase {
  workspace: Workspace;
  sharedRevision: number;
  entryCount: number;
  characterCount: number;
}

interface LoadedLibrary {
  library: Library;
  /** Revision of the last value that `library` includes. */
  revision: number;
  /** Null when the stored checkpoint cannot be appended to. */
  base: JournalBase | null;
}

function readNewestValue<Value>(mirror: Mirror, kind: 'checkpoint' | 'shared') {
  for (const revision of listKeyNumbers(mirror.listKeys(), kind)) {
    const value = readJson<Value>(mirror, getJournalKey(kind, revision));
    if (value) {
      return {revision, value};
    }
  }
  return null;
}

export function readShowSnapshot(
  mirror: Mirror,
  revision: number,
): ShowDocument | null {
  return readJson<ShowDocument>(mirror, getJournalKey('show', revision));
}

/** With no checkpoint, indexes whichever snapshots exist: none on a first launch. */
function rebuildLibrary(mirror: Mirror): LoadedLibrary {
  const sharedRecords = readNewestValue<SharedRecords>(mirror, 'shared')?.value;
  const shows = listKeyNumbers(mirror.listKeys(), 'show').flatMap(revision => {
    const document = readShowSnapshot(mirror, revision);
    return document ? createShowMetadata(document, revision) : [];
  });
  const library = {
    ...EMPTY_LIBRARY,
    workspace: {...EMPTY_LIBRARY.workspace, ...sharedRecords},
    shows: uniqBy(shows, show => show.summary.id),
  };
  return {library, revision: 0, base: null};
}

function loadCheckpoint(
  mirror: Mirror,
  revision: number,
  checkpoint: Checkpoint,
): LoadedLibrary {
  const {sharedRevision, openShowId, ...index} = checkpoint;
  const sharedRecords = readJson<SharedRecords>(
    mirror,
    getJournalKey('shared', sharedRevision),
  );
  const metadata = findShowMetadata(index.shows, openShowId);
  const openShow = metadata
    ? readShowSnapshot(mirror, metadata.snapshotRevision)
    : null;
  const workspace = {...EMPTY_LIBRARY.workspace, ...sharedRecords, openShow};
  const isIntact = sharedRecords && (openShow || !metadata);
  return {
    library: {...index, workspace},
    revision,
    base: isIntact
      ? {workspace, sharedRevision, entryCount: 0, characterCount: 0}
      : null,
  };
}

/** Returns null when the entry is lost, or changes a record that was lost. */
function replayNextEntry(
  mirror: Mirror,
  loaded: LoadedLibrary,
): LoadedLibrary | null {
  const {library, base} = loaded;
  const revision = loaded.revision + 1;
  const text = mirror.readText(getJournalKey('entry', revision));
  if (text === null) {
    return null;
  }
  const entry: JournalEntry = JSON.parse(text);
  let {workspace} = library;
  if (entry.type !== 'lock') {
    try {
      workspace = entry.patches.reduce(applyPatch, workspace);
    } catch {
      return null;
    }
  }
  return {
    library: applyJournalEntry(library, entry, revision, workspace),
    revision,
    base: countEntry(base, text),
  };
}

export function countEntry(
  base: JournalBase | null,
  text: string,
): JournalBase | null {
  return (
    base && {
      ...base,
      entryCount: base.entryCount + 1,
      characterCount: base.characterCount + text.length,
    }
  );
}

/** Quarantines the snapshots that only a lost, newer checkpoint named. */
function readNewestCheckpoint(mirror: Mirror) {
  const [newestRevision] = listKeyNumbers(mirror.listKeys(), 'checkpoint');
  const checkpoint = readNewestValue<Checkpoint>(mirror, 'checkpoint');
  if (checkpoint && checkpoint.revision < newestRevision) {
    for (const kind of ['shared', 'show'] as const) {
      listKeyNumbers(mirror.listKeys(), kind)
        .filter(revision => revision > checkpoint.revision)
        .forEach(revision =>
          mirror.quarantineKey(getJournalKey(kind, revision)),
        );
    }
  }
  return checkpoint;
}

/** Undo steps and linked cues can name records that were lost. */
function removeStaleReferences(library: Library): Library {
  const {workspace} = library;
  const openShow =
    workspace.openShow && reconcileTemplates(workspace.openShow, workspace);
  return {
    ...library,
    workspace: {...workspace, openShow},
    history: createHistory(null),
  };
}

/**
 * Loads the newest valid checkpoint and replays the entries after it. Entries
 * that cannot be replayed are quarantined. Closed shows are not read.
 */
export function loadLibrary(mirror: Mirror): LoadedLibrary {
  const checkpoint = readNewestCheckpoint(mirror);
  let loaded = checkpoint
    ? loadCheckpoint(mirror, checkpoint.revision, checkpoint.value)
    : rebuildLibrary(mirror);

  const entryRevisions = listKeyNumbers(mirror.listKeys(), 'entry')
    .filter(revision => revision > loaded.revision)
    .reverse();
  for (const revision of entryRevisions) {
    const replayed =
      revision === loaded.revision + 1 && replayNextEntry(mirror, loaded);
    if (replayed) {
      loaded = replayed;
    } else {
      mirror.quarantineKey(getJournalKey('entry', revision));
    }
  }

  return loaded.base
    ? loaded
    : {...loaded, library: removeStaleReferences(loaded.library)};
}
