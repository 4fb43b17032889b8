import without from 'lodash/without';
import type {HistoryStep} from '@/document/history';
import type {Patch} from '@/document/patch';
import {createPatch} from '@/document/patchDiff';
import type {SharedRecords, ShowDocument, Workspace} from '@/types';
import {writeCheckpoint} from './checkpoint';
import {assertSupportedVersion, FORMAT_VERSION} from './envelope';
import {getJournalKey, getNewestRevision, listKeyNumbers} from './keys';
import {
  applyJournalEntry,
  createShowMetadata,
  findShowMetadata,
  getOpenShowId,
  updateShowMetadata,
  type JournalEntry,
  type Library,
  type ShowMetadata,
} from './library';
import {readJson, type Mirror} from './mirror';
import {countEntry, loadLibrary, readShowSnapshot} from './recovery';

// These bound the replay at launch.
const COMPACTION_ENTRY_COUNT = 100;
const COMPACTION_CHARACTER_COUNT = 500_000;

/** Every change reaches `getLibrary` at once, and the stores at `Mirror.flushWrites`. */
export interface Journal {
  getLibrary(): Library;
  /** Writes one value. `workspace` is the result of the entry's patches. */
  appendEntry(entry: JournalEntry, workspace: Workspace): void;
  /** The snapshot takes effect when a committed library lists the returned metadata. */
  writeShow(document: ShowDocument): ShowMetadata;
  /**
   * Replaces the library atomically, and stores the edits of the show that was
   * open. A show that `library` opens must equal its snapshot.
   */
  commitLibrary(library: Library): void;
  /** Returns null when both copies are damaged. */
  readShow(metadata: ShowMetadata): ShowDocument | null;
  /** Returns null when both copies are damaged. */
  readStepPatches(step: HistoryStep): Patch[] | null;
  isCompactionDue(): boolean;
  /** Records that the key's secret is deleted. The next checkpoint stores this. */
  removeCredentialKey(credentialKey: string): void;
}

function getSharedRecords(workspace: Workspace): SharedRecords {
  const {templates, deletedTemplates, devices, remoteBindings} = workspace;
  return {templates, deletedTemplates, devices, remoteBindings};
}

/** The marker lets an older release refuse the library, whatever its other keys are. */
function ensureFormatMarker(mirror: Mirror): void {
  const storedVersion = listKeyNumbers(mirror.listKeys(), 'format')[0] ?? 0;
  assertSupportedVersion(storedVersion);
  if (storedVersion < FORMAT_VERSION) {
    mirror.writeText(`format:${FORMAT_VERSION}`, '');
  }
}

/** Loads the library. Throws `NewerFormatError`, after which `mirror` must not be flushed. */
export function createJournal({mirror}: {mirror: Mirror}): Journal {
  ensureFormatMarker(mirror);
  const newestStoredRevision = getNewestRevision(mirror.listKeys());
  let {library, revision, base} = loadLibrary(mirror);

  function writeShow(document: ShowDocument): ShowMetadata {
    revision += 1;
    mirror.writeText(getJournalKey('show', revision), JSON.stringify(document));
    return createShowMetadata(document, revision);
  }

  function writeEditedShow(shows: Library['shows']): Library['shows'] {
    const {openShow} = library.workspace;
    if (
      !openShow ||
      openShow === base?.workspace.openShow ||
      !findShowMetadata(shows, openShow.show.id)
    ) {
      return shows;
    }
    const {snapshotRevision, references} = writeShow(openShow);
    return updateShowMetadata(shows, openShow.show.id, {
      snapshotRevision,
      references,
    });
  }

  /** Returns the revision that holds the shared records of `workspace`. */
  function writeSharedRecords(workspace: Workspace): number {
    const sharedRecords = getSharedRecords(workspace);
    if (base && !createPatch(getSharedRecords(base.workspace), sharedRecords)) {
      return base.sharedRevision;
    }
    revision += 1;
    mirror.writeText(
      getJournalKey('shared', revision),
      JSON.stringify(sharedRecords),
    );
    return revision;
  }

  function commitLibrary(nextLibrary: Library): void {
    library = {...nextLibrary, shows: writeEditedShow(nextLibrary.shows)};
    const {workspace, ...index} = library;
    const sharedRevision = writeSharedRecords(workspace);
    const openShowId = getOpenShowId(library);
    revision += 1;
    writeCheckpoint(mirror, revision, {...index, sharedRevision, openShowId});
    base = {workspace, sharedRevision, entryCount: 0, characterCount: 0};
  }

  // Entries must be consecutive and no revision is reused, so values left by an
  // interrupted or damaged write are skipped with a new checkpoint.
  if (!base || revision < newestStoredRevision) {
    revision = newestStoredRevision;
    commitLibrary(library);
  }

  return {
    getLibrary: () => library,
    appendEntry(entry, workspace) {
      const text = JSON.stringify(entry);
      library = applyJournalEntry(library, entry, revision + 1, workspace);
      revision += 1;
      base = countEntry(base, text);
      mirror.writeText(getJournalKey('entry', revision), text);
    },
    writeShow,
    commitLibrary,
    readShow: metadata => readShowSnapshot(mirror, metadata.snapshotRevision),
    readStepPatches: step =>
      readJson<{patches: Patch[]}>(
        mirror,
        getJournalKey('entry', step.revision),
      )?.patches ?? null,
    isCompactionDue: () =>
      base !== null &&
      (base.entryCount >= COMPACTION_ENTRY_COUNT ||
        base.characterCount >= COMPACTION_CHARACTER_COUNT),
    removeCredentialKey(credentialKey) {
      const credentialKeys = without(library.credentialKeys, credentialKey);
      library = {...library, credentialKeys};
    },
  };
}
