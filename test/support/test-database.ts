import type { Snapshot } from '@/models/snapshot/snapshot';
import { Database } from '@/storage/engine/database';
import { readSnapshot, replaceWithSnapshot } from '@/storage/data/snapshot-repository';

import { makeSnapshot } from './builders';
import { MemoryStore } from './memory-store';

/** Opens a database that holds `snapshot`, with an empty cache and the store's counters at 0. */
export async function openTestDatabase(snapshot: Snapshot = makeSnapshot()) {
  const store = new MemoryStore();
  const seedingDatabase = await Database.open(store);
  await replaceWithSnapshot(seedingDatabase, snapshot);
  await seedingDatabase.waitUntilIdle();

  const database = await Database.open(store);
  store.resetCounters();
  return { database, store };
}

/** Reads all data, with the `exportedAt` that `makeSnapshot` uses. */
export function readAllData(database: Database) {
  return database.read((reader) => readSnapshot(reader, new Date(makeSnapshot().exportedAt)));
}

/** Reads all data as the next launch would. */
export async function readAfterRestart(store: MemoryStore) {
  return readAllData(await Database.open(store.clone()));
}
