import type { KeyValueStore } from '@/services/key-value-store';

/** A store for running the storage layer in Node. It reads and writes `values` directly. */
export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
