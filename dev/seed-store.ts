import type { Snapshot } from '@/models/snapshot/snapshot';
import type { KeyValueStore } from '@/services/key-value-store';
import { Database } from '@/storage/engine/database';
import { replaceWithSnapshot } from '@/storage/data/snapshot-repository';

/** Writes `snapshot` to `store`. On return, another `Database` can safely open the store. */
export async function seedStore(store: KeyValueStore, snapshot: Snapshot): Promise<void> {
  const database = await Database.open(store);
  await replaceWithSnapshot(database, snapshot);
  await database.waitUntilIdle();
}
