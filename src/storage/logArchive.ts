import {MAX_LOG_ENTRIES} from '@/config/limits';
import type {KeyValueStore, LogEntry} from '@/types';
import {listKeyNumbers} from './keys';
import {readValue, writeValue} from './storedValue';

const CHUNK_ENTRY_COUNT = 50;
// One more than the entries fill, since the newest chunk is usually partial.
const MAX_CHUNK_COUNT = MAX_LOG_ENTRIES / CHUNK_ENTRY_COUNT + 1;

/** The log in numbered chunks, so that an append rewrites only the newest one. */
interface LogArchive {
  /** Oldest first. */
  readonly initialEntries: readonly LogEntry[];
  queueEntries(entries: readonly LogEntry[]): void;
  hasQueuedEntries(): boolean;
  /** Writes at most one chunk. Throws the store's error, and keeps the entries queued. */
  writeNextChunk(): void;
}

function getChunkKey(chunkIndex: number): string {
  return `chunk:${chunkIndex}`;
}

export function createLogArchive({store}: {store: KeyValueStore}): LogArchive {
  const chunkIndexes = listKeyNumbers(store.listKeys(), 'chunk').reverse();
  const chunks = chunkIndexes.map(
    index => readValue<LogEntry[]>(store, getChunkKey(index)) ?? [],
  );
  let newestIndex = chunkIndexes.at(-1) ?? 0;
  let newestChunk = chunks.at(-1) ?? [];
  let queuedEntries: LogEntry[] = [];

  return {
    initialEntries: chunks.flat().slice(-MAX_LOG_ENTRIES),
    queueEntries(entries) {
      queuedEntries = queuedEntries.concat(entries).slice(-MAX_LOG_ENTRIES);
    },
    hasQueuedEntries: () => queuedEntries.length > 0,
    writeNextChunk() {
      if (newestChunk.length >= CHUNK_ENTRY_COUNT) {
        store.removeKey(getChunkKey(newestIndex + 1 - MAX_CHUNK_COUNT));
        newestIndex += 1;
        newestChunk = [];
      }
      const addedCount = CHUNK_ENTRY_COUNT - newestChunk.length;
      const chunk = newestChunk.concat(queuedEntries.slice(0, addedCount));
      writeValue(store, getChunkKey(newestIndex), chunk);
      newestChunk = chunk;
      queuedEntries = queuedEntries.slice(addedCount);
    },
  };
}
