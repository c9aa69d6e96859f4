import { summarizeSnapshot } from '@/models/snapshot/data-summary';
import { readDataSummary } from '@/storage/data/data-summary-repository';
import { Database } from '@/storage/engine/database';
import { NewerStoreError, StorageReadError, StorageWriteError } from '@/storage/engine/errors';
import { ROOT_KEYS } from '@/storage/engine/keys';
import { replaceWithSnapshot, restoreSnapshot } from '@/storage/data/snapshot-repository';
import { undoCommit } from '@/storage/undo-repository';

import { makeSettings, makeSnapshot } from '../../support/builders';
import { commitLog, commitUndo } from '../../support/dose-actions';
import type { MemoryStore } from '../../support/memory-store';
import {
  findCurrentRootKey,
  findNewestKey,
  makePopulatedSnapshot,
  openPopulatedDatabase,
  truncateValue,
} from '../../support/populated-database';
import { readAfterRestart, readAllData } from '../../support/test-database';

describe('commits', () => {
  test('concurrent logs run one at a time and lose no deduction', async () => {
    const { database, store } = await openPopulatedDatabase();

    await Promise.all(Array.from({ length: 20 }, () => commitLog(database)));

    const { doseLogs, vials } = await readAfterRestart(store);
    expect(doseLogs).toHaveLength(22);
    expect(vials[0]?.remainingAmount).toBe(4.5);
  });

  test('the number of keys does not grow with the number of commits', async () => {
    const { database, store } = await openPopulatedDatabase();
    const keyCounts = new Set();

    for (let index = 0; index < 20; index += 1) {
      await commitLog(database);
      await database.waitUntilIdle();
      if (index > 0) keyCounts.add(store.entries.size);
    }

    expect(keyCounts.size).toBe(1);
  });

  test('a running read keeps its view while later commits replace its parts', async () => {
    const { database } = await openPopulatedDatabase();

    const logs = await database.read(async (reader) => {
      for (let index = 0; index < 3; index += 1)
        await replaceWithSnapshot(database, makeSnapshot());
      await database.waitUntilIdle();
      return reader.readRecords('doseLogs');
    });

    expect(logs).toEqual(makePopulatedSnapshot().doseLogs);
  });

  test('deleting all data removes every key of the app and no other', async () => {
    const { database, store } = await openPopulatedDatabase();
    store.entries.set('library-key', 'value');

    await database.deleteAllData();

    expect([...store.entries.keys()]).toEqual(['library-key']);
  });
});

describe('a restore', () => {
  async function openRestoredDatabase() {
    const { database, store } = await openPopulatedDatabase();
    const snapshot = makeSnapshot({ settings: makeSettings({ units: 'imperial' }) });
    await database.write((transaction) => restoreSnapshot(transaction, snapshot));
    return { database, store };
  }

  test('can be undone after exports and a restart', async () => {
    const { database, store } = await openRestoredDatabase();
    for (const lastExportAt of ['2027-01-07T10:00:00Z', '2027-01-07T11:00:00Z']) {
      await database.write((transaction) => transaction.updateDeviceState({ lastExportAt }));
    }
    await database.waitUntilIdle();

    await commitUndo(await Database.open(store));

    expect(await readAfterRestart(store)).toEqual(makePopulatedSnapshot());
  });

  test('cannot be undone once records have changed', async () => {
    const { database } = await openRestoredDatabase();
    const revision = await database.read((reader) => reader.undoPoint!.revision);
    await replaceWithSnapshot(database, makeSnapshot());

    const undo = database.write((transaction) => undoCommit(transaction, revision));

    await expect(undo).rejects.toThrow('can’t be undone any more');
  });

  test('compares the same figures for stored data and for a snapshot', async () => {
    const { database } = await openPopulatedDatabase();
    const expected = {
      compoundCount: 1,
      doseLogCount: 2,
      healthEntryCount: 1,
      lastEntryDate: '2027-01-07',
    };

    expect(await database.read(readDataSummary)).toEqual(expected);
    expect(summarizeSnapshot(makePopulatedSnapshot())).toEqual(expected);
  });
});

describe.each<[string, (store: MemoryStore, key: string) => unknown]>([
  ['truncated', truncateValue],
  ['of the wrong shape', (store, key) => store.entries.set(key, '[{"id":1}]')],
  ['unreadable', (store, key) => store.unreadableKeys.add(key)],
  ['missing', (store, key) => store.entries.delete(key)],
])('a value that is %s', (_, damageValue) => {
  test.each([':doseLogs', ':doseLogs:2027-01:0'])(
    'at %s fails reads and logs, and nothing is written',
    async (suffix) => {
      const { database, store } = await openPopulatedDatabase();
      damageValue(store, findNewestKey(store, suffix));

      await expect(readAllData(database)).rejects.toThrow(StorageReadError);
      await expect(commitLog(database)).rejects.toThrow('Nothing has been changed or deleted');

      await database.waitUntilIdle();
      expect(store.writeCount).toBe(0);
    },
  );

  describe('at both roots', () => {
    async function createDamagedStore() {
      const { store } = await openPopulatedDatabase();
      for (const key of ROOT_KEYS) damageValue(store, key);
      return store;
    }

    test('is not opened as an empty store', async () => {
      await expect(Database.open(await createDamagedStore())).rejects.toThrow(StorageReadError);
    });

    test('keeps every entry when the replacement fails', async () => {
      const store = await createDamagedStore();
      const entriesBefore = [...store.entries];
      const database = await Database.openForReplacement(store);
      store.setWriteFailure({ writeIndex: 2, isCrash: false });

      await expect(replaceWithSnapshot(database, makeSnapshot())).rejects.toThrow(
        StorageWriteError,
      );

      await database.waitUntilIdle();
      expect([...store.entries]).toEqual(expect.arrayContaining(entriesBefore));
      await expect(Database.open(store)).rejects.toThrow(StorageReadError);
    });

    test('opens again after a replacement', async () => {
      const store = await createDamagedStore();

      await replaceWithSnapshot(await Database.openForReplacement(store), makeSnapshot());

      expect(await readAfterRestart(store)).toEqual(makeSnapshot());
    });
  });
});

test('a damaged current root does not silently open the previous commit', async () => {
  const { store } = await openPopulatedDatabase();
  truncateValue(store, findCurrentRootKey(store));

  await expect(Database.open(store)).rejects.toThrow(StorageReadError);
});

test.each(['open', 'openForReplacement'] as const)(
  '%s leaves a newer format untouched',
  async (method) => {
    const { store } = await openPopulatedDatabase();
    store.entries.set(findCurrentRootKey(store), JSON.stringify({ version: 2 }));

    await expect(Database[method](store)).rejects.toThrow(NewerStoreError);
    expect(store.writeCount).toBe(0);
  },
);
