import type { Page } from '@playwright/test';

import { Database } from '@/storage/engine/database';
import { readSnapshot } from '@/storage/data/snapshot-repository';

import { DATABASE_NAME, OBJECT_STORE_NAME } from '../../../dev/browser/indexed-db-names';
import { createMemoryStore } from '../../../dev/memory-store';
import { DEFAULT_NOW } from './open-app';

/** Returns every key and value of the app's store, read in one IndexedDB transaction. */
export function readStoredEntries(page: Page) {
  return page.evaluate(
    async ({ databaseName, storeName }) => {
      function waitForResult<Result>(request: IDBRequest<Result>) {
        return new Promise<Result>((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      }

      const database = await waitForResult(indexedDB.open(databaseName));
      const store = database.transaction(storeName).objectStore(storeName);
      const [keys, values] = await Promise.all([
        waitForResult(store.getAllKeys()),
        waitForResult(store.getAll()),
      ]);
      database.close();
      return keys.map((key, index) => [key, values[index]] as [string, string]);
    },
    { databaseName: DATABASE_NAME, storeName: OBJECT_STORE_NAME },
  );
}

/** Decodes the store with the app's storage layer. `exportedAt` is fixed, so results compare. */
export async function readStoredSnapshot(page: Page) {
  const database = await Database.open(createMemoryStore(new Map(await readStoredEntries(page))));
  return database.read((reader) => readSnapshot(reader, new Date(DEFAULT_NOW)));
}
