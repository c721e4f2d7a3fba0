const DATABASE_NAME = 'rosemary-files';
const STORE_NAME = 'entries';

/** A persistent map in IndexedDB. A Blob read from it is a handle; its bytes stay on disk. */
export interface BlobStore {
  readEntries(): Promise<[string, Blob | null][]>;
  setEntry(key: string, blob: Blob | null): Promise<void>;
  deleteEntries(keys: string[]): Promise<void>;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBlobStore(): Promise<BlobStore> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);

  function runTransaction(updateStore: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      updateStore(transaction.objectStore(STORE_NAME));
    });
  }

  return {
    readEntries: () =>
      waitForRequest(database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll()),
    setEntry: (key, blob) => runTransaction((store) => store.put([key, blob], key)),
    deleteEntries: (keys) => runTransaction((store) => keys.forEach((key) => store.delete(key))),
  };
}
