interface StoredEntry {
  storeName: string;
  key: string;
  value: string;
}

export type StorageRequest =
  /** Element 0 of `pendingWriteCount` is decremented as each write ends. */
  | {type: 'load'; pendingWriteCount: Int32Array}
  | {type: 'set'; entry: StoredEntry}
  | {type: 'remove'; storeName: string; key: string};

export type StorageResponse =
  | {type: 'loaded'; entries: StoredEntry[]}
  | {type: 'failed'; message: string};

const DATABASE_NAME = 'limecue';
const OBJECT_STORE_NAME = 'entries';

let database: IDBDatabase;
let pendingWriteCount: Int32Array;

function postResponse(response: StorageResponse): void {
  self.postMessage(response);
}

function reportError(error: unknown): void {
  postResponse({type: 'failed', message: `IndexedDB: ${error}`});
}

function loadEntries(): void {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onerror = () => reportError(openRequest.error);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(OBJECT_STORE_NAME, {
      keyPath: ['storeName', 'key'],
    });
  openRequest.onsuccess = () => {
    database = openRequest.result;
    const readRequest = database
      .transaction(OBJECT_STORE_NAME)
      .objectStore(OBJECT_STORE_NAME)
      .getAll();
    readRequest.onerror = () => reportError(readRequest.error);
    readRequest.onsuccess = () =>
      postResponse({type: 'loaded', entries: readRequest.result});
  };
}

function commitWrite(write: (objectStore: IDBObjectStore) => void): void {
  const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
  transaction.oncomplete = () => Atomics.sub(pendingWriteCount, 0, 1);
  transaction.onabort = () => {
    Atomics.sub(pendingWriteCount, 0, 1);
    reportError(transaction.error);
  };
  write(transaction.objectStore(OBJECT_STORE_NAME));
  transaction.commit();
}

self.onmessage = ({data: request}: MessageEvent<StorageRequest>) => {
  switch (request.type) {
    case 'load':
      pendingWriteCount = request.pendingWriteCount;
      loadEntries();
      break;
    case 'set':
      commitWrite(objectStore => objectStore.put(request.entry));
      break;
    case 'remove':
      commitWrite(objectStore =>
        objectStore.delete([request.storeName, request.key]),
      );
      break;
  }
};
