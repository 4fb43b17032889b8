import {listSteps} from '@/document/history';
import type {Id} from '@/types';
import {getJournalKey, JOURNAL_KEY_KINDS, listKeyNumbers} from './keys';
import type {Library} from './library';
import type {Mirror} from './mirror';

/** The library's index. It names the snapshots that later entries apply to. */
export interface Checkpoint extends Omit<Library, 'workspace'> {
  sharedRevision: number;
  openShowId: Id | null;
}

/** Queues `checkpoint`, then the removal of every value that it supersedes. */
export function writeCheckpoint(
  mirror: Mirror,
  revision: number,
  checkpoint: Checkpoint,
): void {
  mirror.writeText(
    getJournalKey('checkpoint', revision),
    JSON.stringify(checkpoint),
  );
  const liveRevisions = new Set([
    revision,
    checkpoint.sharedRevision,
    ...checkpoint.shows.map(show => show.snapshotRevision),
    ...listSteps(checkpoint.history).map(step => step.revision),
  ]);
  // Older checkpoints are removed first, so that none names a removed value.
  for (const kind of JOURNAL_KEY_KINDS) {
    for (const storedRevision of listKeyNumbers(mirror.listKeys(), kind)) {
      if (!liveRevisions.has(storedRevision)) {
        mirror.removeKey(getJournalKey(kind, storedRevision));
      }
    }
  }
}
