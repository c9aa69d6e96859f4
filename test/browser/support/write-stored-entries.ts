import type { Page } from '@playwright/test';

import { DATABASE_NAME, OBJECT_STORE_NAME } from '../../../dev/browser/indexed-db-names';

/** Writes raw values into the app's store. Reload afterwards, because the app caches its reads. */
export function writeStoredEntries(page: Page, entries: [string, string][]) {
  return page.evaluate(
    ({ databaseName, storeName, entries }) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction(storeName, 'readwrite');
          for (const [key, value] of entries) transaction.objectStore(storeName).put(value, key);
          transaction.oncomplete = () => resolve();
          transaction.onerror = () => reject(transaction.error);
          request.result.close();
        };
      }),
    { databaseName: DATABASE_NAME, storeName: OBJECT_STORE_NAME, entries },
  );
}
