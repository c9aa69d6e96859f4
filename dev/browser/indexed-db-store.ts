import { createStore, delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

import { DATABASE_NAME, OBJECT_STORE_NAME } from './indexed-db-names';

const store = createStore(DATABASE_NAME, OBJECT_STORE_NAME);

/** AsyncStorage uses localStorage in a browser, whose 5 MB quota cannot hold ten years of logs. */
export const indexedDbStore: KeyValueStore = {
  multiGet: async (keys) => {
    const values = await getMany<string | undefined>([...keys], store);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (keys) => delMany([...keys], store),
  getAllKeys: () => listKeys<string>(store),
};
