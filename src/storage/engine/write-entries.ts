import type { KeyValueStore } from '@/services/key-value-store';

import { StorageWriteError } from './errors';

/** Receives the finished fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

// Bounds the memory that one native call needs during a restore.
const BATCH_ENTRY_COUNT = 16;

/** Writes `entries` in batches. The write is not atomic. */
export async function writeEntries(
  store: KeyValueStore,
  entries: [string, string][],
  onProgress?: ProgressListener,
): Promise<void> {
  for (let index = 0; index < entries.length; index += BATCH_ENTRY_COUNT) {
    const batch = entries.slice(index, index + BATCH_ENTRY_COUNT);
    try {
      await store.multiSet(batch);
    } catch (error) {
      throw new StorageWriteError(error);
    }
    onProgress?.((index + batch.length) / entries.length);
  }
}
