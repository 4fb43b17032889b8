import {NewerFormatError} from '@/storage/envelope';
import {createJournal, type Journal} from '@/storage/journal';
import {EMPTY_LIBRARY, isOpenShowLocked, type Library} from '@/storage/library';
import {createMirror, type DamageLevel} from '@/storage/mirror';
import {
  filterUsedSoundUris,
  listUnreachableCredentialKeys,
} from '@/storage/references';
import type {Result, Rig, Scheduler} from '@/types';
import {catchUserError} from '@/utils/errors';
import {createTimer} from '@/utils/timer';

const SAVE_RETRY_DELAY_MS = 2000;
const COMPACTION_DELAY_MS = 5000;

const SAVE_ERROR_MESSAGE =
  'The tablet’s storage may be full. Free some space and keep Limecue open: it will keep trying.';
const NEWER_FORMAT_MESSAGE =
  'Your shows were saved by a newer version of Limecue. They are unchanged. Update the app to open them.';
const RECOVERY_NOTICES: Record<DamageLevel, string> = {
  repaired:
    'Some saved data was damaged, and has been restored from its second copy. Nothing was lost.',
  lost: 'Some saved data was damaged and has been set aside. Limecue kept the last good version, so check your latest changes.',
};

interface DocumentSessionOptions {
  rig: Pick<Rig, 'openKeyValueStore' | 'secrets'>;
  scheduler: Scheduler;
  /** While true, no background work serialises a whole show. */
  isPlaybackActive(): boolean;
  onChange(): void;
}

/** Owns the journal, and the work that follows a change: saving, retrying and clean-up. */
export interface DocumentSession {
  getLibrary(): Library;
  getSaveError(): string | null;
  getRecoveryNotice(): string | null;
  /** Runs `action`, which throws `UserError` to refuse, then saves and calls `onChange`. */
  runAction<Value>(action: (journal: Journal) => Value): Result<Value>;
  saveChanges(): void;
  dismissRecoveryNotice(): void;
  filterUsedSoundUris(soundUris: readonly string[]): string[];
}

function createReadOnlySession(onChange: () => void): DocumentSession {
  let recoveryNotice: string | null = NEWER_FORMAT_MESSAGE;
  return {
    getLibrary: () => EMPTY_LIBRARY,
    getSaveError: () => null,
    getRecoveryNotice: () => recoveryNotice,
    runAction: () => ({ok: false, message: NEWER_FORMAT_MESSAGE}),
    saveChanges: onChange,
    dismissRecoveryNotice() {
      recoveryNotice = null;
      onChange();
    },
    filterUsedSoundUris: soundUris => [...soundUris],
  };
}

/** Loads the library synchronously. Repairs are written by the first `saveChanges`. */
export function createDocumentSession({
  rig,
  scheduler,
  isPlaybackActive,
  onChange,
}: DocumentSessionOptions): DocumentSession {
  const mirror = createMirror({
    stores: [
      rig.openKeyValueStore('documents-a'),
      rig.openKeyValueStore('documents-b'),
    ],
  });
  let journal: Journal;
  try {
    journal = createJournal({mirror});
  } catch (error) {
    if (error instanceof NewerFormatError) {
      return createReadOnlySession(onChange);
    }
    throw error;
  }

  const deletingCredentialKeys = new Set<string>();
  const saveRetryTimer = createTimer(scheduler, saveChanges);
  const compactionTimer = createTimer(scheduler, compactJournal);
  let isSaved = true;

  async function deleteSecret(credentialKey: string): Promise<void> {
    deletingCredentialKeys.add(credentialKey);
    try {
      await rig.secrets.deleteSecret(credentialKey);
      journal.removeCredentialKey(credentialKey);
      deletingCredentialKeys.delete(credentialKey);
    } catch {
      // The library still lists credentialKey, so the next launch retries.
    }
  }

  function compactJournal(): void {
    // A locked show is about to be performed, so its first GO must not wait.
    if (isPlaybackActive() || isOpenShowLocked(journal.getLibrary())) {
      compactionTimer.start(COMPACTION_DELAY_MS);
    } else {
      journal.commitLibrary(journal.getLibrary());
      saveChanges();
    }
  }

  function saveChanges(): void {
    saveRetryTimer.stop();
    compactionTimer.stop();
    try {
      mirror.flushWrites();
      isSaved = true;
    } catch {
      isSaved = false;
      saveRetryTimer.start(SAVE_RETRY_DELAY_MS);
    }
    if (isSaved) {
      listUnreachableCredentialKeys(journal.getLibrary())
        .filter(credentialKey => !deletingCredentialKeys.has(credentialKey))
        .forEach(deleteSecret);
      if (journal.isCompactionDue()) {
        compactionTimer.start(COMPACTION_DELAY_MS);
      }
    }
    onChange();
  }

  return {
    getLibrary: journal.getLibrary,
    getSaveError: () => (isSaved ? null : SAVE_ERROR_MESSAGE),
    getRecoveryNotice() {
      const damageLevel = mirror.getDamageLevel();
      return damageLevel && RECOVERY_NOTICES[damageLevel];
    },
    runAction(action) {
      const result = catchUserError(() => action(journal));
      // A refused action can still have found damage to record.
      saveChanges();
      return result;
    },
    saveChanges,
    dismissRecoveryNotice() {
      mirror.clearDamageLevel();
      saveChanges();
    },
    // While unsaved, the stored library can need sounds that this one does not.
    filterUsedSoundUris: soundUris =>
      isSaved
        ? filterUsedSoundUris(journal.getLibrary(), mirror, soundUris)
        : [...soundUris],
  };
}
