import {createStore, type StoreApi} from 'zustand/vanilla';
import {MAX_LOG_ENTRIES} from '@/config/limits';
import {createLogArchive} from '@/storage/logArchive';
import type {Id, LogEntry, LogEvent, Rig, Scheduler} from '@/types';
import {createTimer} from '@/utils/timer';

const PUBLISH_DELAY_MS = 50;
const WRITE_DELAY_MS = 500;
const NEXT_CHUNK_DELAY_MS = 20;
const WRITE_RETRY_DELAY_MS = 5000;

export interface LogState {
  /** Oldest first. */
  entries: readonly LogEntry[];
  /** The entries that were published last. Each batch is a new array. */
  latestBatch: readonly LogEntry[];
  /** Only timestamps and queues `event`, so it is safe on the GO path. */
  appendEvent(event: LogEvent): void;
  clearLog(): void;
  /** Publishes and stores all queued events now. */
  flush(): void;
}

interface LogStoreOptions {
  rig: Pick<Rig, 'clock' | 'openKeyValueStore'>;
  scheduler: Scheduler;
  createId(): Id;
}

export function createLogStore({
  rig,
  scheduler,
  createId,
}: LogStoreOptions): StoreApi<LogState> {
  const keyValueStore = rig.openKeyValueStore('log');
  let archive = createLogArchive({store: keyValueStore});
  let queuedEvents: {event: LogEvent; wallTimeMs: number}[] = [];
  const publishTimer = createTimer(scheduler, publishBatch);
  const writeTimer = createTimer(scheduler, () => writeChunks(1));

  const store = createStore<LogState>(() => ({
    entries: archive.initialEntries,
    latestBatch: [],
    appendEvent(event) {
      queuedEvents.push({event, wallTimeMs: rig.clock.getWallTimeMs()});
      publishTimer.startIfStopped(PUBLISH_DELAY_MS);
    },
    clearLog() {
      queuedEvents = [];
      keyValueStore.listKeys().forEach(key => keyValueStore.removeKey(key));
      archive = createLogArchive({store: keyValueStore});
      store.setState({entries: [], latestBatch: []});
    },
    flush() {
      publishBatch();
      writeChunks(Infinity);
    },
  }));

  function writeChunks(maxChunkCount: number): void {
    writeTimer.stop();
    let delayMs = NEXT_CHUNK_DELAY_MS;
    try {
      for (
        let count = 0;
        count < maxChunkCount && archive.hasQueuedEntries();
        count++
      ) {
        archive.writeNextChunk();
      }
    } catch {
      // A full disk must not interrupt the show. The entries stay queued.
      delayMs = WRITE_RETRY_DELAY_MS;
    }
    if (archive.hasQueuedEntries()) {
      writeTimer.start(delayMs);
    }
  }

  function publishBatch(): void {
    publishTimer.stop();
    if (queuedEvents.length === 0) {
      return;
    }
    const batch = queuedEvents.map(({event, wallTimeMs}) => ({
      id: createId(),
      at: new Date(wallTimeMs).toISOString(),
      deviceId: event.deviceId,
      cueId: event.cueId,
      ok: event.ok,
      message: event.message,
    }));
    queuedEvents = [];
    archive.queueEntries(batch);
    writeTimer.startIfStopped(WRITE_DELAY_MS);
    store.setState(({entries}) => ({
      entries: entries.concat(batch).slice(-MAX_LOG_ENTRIES),
      latestBatch: batch,
    }));
  }

  return store;
}
