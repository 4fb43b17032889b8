import memoize from 'lodash/memoize';
import type {KeyValueStore} from '@/types';
import {createMemoryStore} from '../../memoryStorage';
import type {StorageRequest, StorageResponse} from './storageWorker';

const UNLOAD_TIMEOUT_MS = 10_000;

/**
 * Resolves to a function that opens synchronous key-value stores. Reads come
 * from memory, and a worker copies each write to IndexedDB, because
 * localStorage's 5 MB quota is smaller than a large show.
 */
export function loadBrowserStorage(): Promise<
  (storeName: string) => KeyValueStore
> {
  const worker = new Worker(new URL('./storageWorker.ts', import.meta.url), {
    type: 'module',
  });
  const pendingWriteCount = new Int32Array(
    new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
  );
  const getCache = memoize((_storeName: string) => createMemoryStore());
  let storageError: Error | null = null;

  /** After one write has failed, later ones throw: they could depend on it. */
  function postWrite(request: StorageRequest): void {
    if (storageError) {
      throw storageError;
    }
    Atomics.add(pendingWriteCount, 0, 1);
    worker.postMessage(request);
  }

  function waitForPendingWrites(): void {
    const deadlineMs = performance.now() + UNLOAD_TIMEOUT_MS;
    while (
      Atomics.load(pendingWriteCount, 0) > 0 &&
      performance.now() < deadlineMs
    ) {
      // Returning lets the page unload, which terminates the worker.
    }
  }

  function openStore(storeName: string): KeyValueStore {
    const cache = getCache(storeName);
    return {
      ...cache,
      setString(key, value) {
        postWrite({type: 'set', entry: {storeName, key, value}});
        cache.setString(key, value);
      },
      removeKey(key) {
        postWrite({type: 'remove', storeName, key});
        cache.removeKey(key);
      },
    };
  }

  window.addEventListener('beforeunload', waitForPendingWrites);
  window.addEventListener('pagehide', waitForPendingWrites);

  return new Promise((resolve, reject) => {
    worker.onmessage = ({data: response}: MessageEvent<StorageResponse>) => {
      if (response.type === 'failed') {
        storageError = new Error(response.message);
        reject(storageError);
        return;
      }
      for (const {storeName, key, value} of response.entries) {
        getCache(storeName).setString(key, value);
      }
      resolve(openStore);
    };
    worker.postMessage({
      type: 'load',
      pendingWriteCount,
    } satisfies StorageRequest);
  });
}
