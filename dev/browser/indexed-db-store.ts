import { createStore, delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

import { DATABASE_NAME, OBJECT_STORE_NAME } from './indexed-db-names';

type ReadBatch = { keys: string[]; values: Promise<(string | undefined)[]> };

const store = createStore(DATABASE_NAME, OBJECT_STORE_NAME);
let pendingBatch: ReadBatch | null = null;

function scheduleReadBatch(): ReadBatch {
  const keys: string[] = [];
  const values = Promise.resolve().then(() => {
    pendingBatch = null;
    return getMany<string | undefined>(keys, store);
  });
  return { keys, values };
}

/** AsyncStorage uses localStorage in a browser, whose 5 MB quota cannot hold ten years of logs. */
export const indexedDbStore: KeyValueStore = {
  // Concurrent calls share one transaction, as AsyncStorage merges them into one native call.
  multiGet: async (keys) => {
    const batch = (pendingBatch ??= scheduleReadBatch());
    const startIndex = batch.keys.length;
    batch.keys.push(...keys);
    const values = await batch.values;
    return keys.map((key, index) => [key, values[startIndex + index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (keys) => delMany([...keys], store),
  getAllKeys: () => listKeys<string>(store),
};
