import { storageKey } from '../device/launchOptions';
import { createObservable } from '../device/observable';

const STORE_NAME = 'files';

/** Increases with each save. */
export const databaseRevision = createObservable(0);

const storagePromise = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('clockface');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

/** Resolves the result of the request once its IndexedDB transaction has committed. */
async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const storage = await storagePromise;
  const transaction = storage.transaction(STORE_NAME, 'readwrite', {
    durability: 'strict',
  });
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export function readDatabaseFile(): Promise<Uint8Array | undefined> {
  return runRequest((store) => store.get(storageKey));
}

export async function saveDatabaseFile(bytes: Uint8Array): Promise<void> {
  await runRequest((store) => store.put(bytes, storageKey));
  databaseRevision.setValue(databaseRevision.getValue() + 1);
}

export function deleteDatabaseFile(): Promise<void> {
  return runRequest((store) => store.delete(storageKey));
}
