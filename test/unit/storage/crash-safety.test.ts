import { Database } from '@/storage/engine/database';
import { StorageWriteError } from '@/storage/engine/errors';
import { restoreSnapshot } from '@/storage/data/snapshot-repository';

import {
  makeCompound,
  makeContext,
  makeGoal,
  makeSettings,
  makeSnapshot,
} from '../../support/builders';
import { commitDeletion, commitEdit, commitLog, commitUndo } from '../../support/dose-actions';
import { MemoryStore } from '../../support/memory-store';
import { makePopulatedSnapshot, openPopulatedDatabase } from '../../support/populated-database';
import { readAfterRestart, readAllData } from '../../support/test-database';

type Scenario = {
  name: string;
  createStore: () => Promise<MemoryStore>;
  runChange: (database: Database) => Promise<unknown>;
};

const januaryLog = makePopulatedSnapshot().doseLogs[1]!;
const context = { ...makeContext(), createId: () => 'new-log' };

function commitRestore(database: Database) {
  const snapshot = makeSnapshot({
    compounds: [makeCompound({ id: 'compound-b' })],
    settings: makeSettings({ units: 'imperial' }),
  });
  return database.write((transaction) => restoreSnapshot(transaction, snapshot));
}

async function createPopulatedStore() {
  return (await openPopulatedDatabase()).store;
}

async function createRestoredStore() {
  const { database, store } = await openPopulatedDatabase();
  await commitRestore(database);
  await database.waitUntilIdle();
  return store;
}

/** On iOS, a root over 1,024 characters is briefly missing when a shorter one replaces it. */
async function createLongRootStore() {
  const { database, store } = await openPopulatedDatabase();
  for (const letter of ['a', 'b']) {
    const todayHiddenCompoundIds = Array(10).fill(letter.repeat(150));
    await database.write((transaction) => transaction.updateSettings({ todayHiddenCompoundIds }));
  }
  await database.waitUntilIdle();
  return store;
}

const SCENARIOS: Scenario[] = [
  {
    name: 'a log',
    createStore: createPopulatedStore,
    runChange: (database) => commitLog(database, {}, context),
  },
  {
    name: 'an edit into another month',
    createStore: createPopulatedStore,
    runChange: (database) =>
      commitEdit(database, januaryLog, { amount: 1, takenAt: '2026-12-31T08:00:00.000Z' }),
  },
  {
    name: 'a deletion',
    createStore: createPopulatedStore,
    runChange: (database) => commitDeletion(database, januaryLog),
  },
  { name: 'a restore', createStore: createPopulatedStore, runChange: commitRestore },
  { name: 'the undo of a restore', createStore: createRestoredStore, runChange: commitUndo },
  {
    name: 'the first commit',
    createStore: async () => new MemoryStore(),
    runChange: commitRestore,
  },
  {
    name: 'deleting all data',
    createStore: createLongRootStore,
    runChange: (database) => database.deleteAllData(),
  },
];

/** Runs the change once without a failure, then once for each write and each way it can fail. */
async function failEachWrite({ createStore, runChange }: Scenario, isCrash: boolean) {
  const initialStore = await createStore();
  const referenceStore = initialStore.clone();
  const referenceDatabase = await Database.open(referenceStore);
  await runChange(referenceDatabase);
  await referenceDatabase.waitUntilIdle();

  const runs = [];
  for (let writeIndex = 0; writeIndex < referenceStore.writeCount; writeIndex += 1) {
    for (const isApplied of [false, true]) {
      const store = initialStore.clone();
      const database = await Database.open(store);
      store.setWriteFailure({ writeIndex, isApplied, isCrash });
      const [{ status }] = await Promise.allSettled([runChange(database)]);
      await database.waitUntilIdle();
      runs.push({ store, database, isConfirmed: status === 'fulfilled' });
    }
  }
  return {
    runs,
    oldData: await readAfterRestart(initialStore),
    newData: await readAfterRestart(referenceStore),
  };
}

describe.each(SCENARIOS)('$name', (scenario) => {
  test('leaves wholly the old or the new data after a crash at any write', async () => {
    const { runs, oldData, newData } = await failEachWrite(scenario, true);

    expect(newData).not.toEqual(oldData);
    for (const { store, isConfirmed } of runs) {
      const allowedData = isConfirmed ? [newData] : [oldData, newData];
      expect(allowedData).toContainEqual(await readAfterRestart(store));
    }
  });

  test('stores what the app shows at the next commit after a failure at any write', async () => {
    const { runs } = await failEachWrite(scenario, false);

    for (const { store, database } of runs) {
      await database.write((transaction) =>
        transaction.changeRecords('goals', { put: [makeGoal()] }),
      );
      await database.waitUntilIdle();
      expect(await readAfterRestart(store)).toEqual(await readAllData(database));
    }
  });
});

describe('a full store', () => {
  async function openFullDatabase() {
    const { database, store } = await openPopulatedDatabase();
    store.capacityBytes = store.countStoredBytes() + 600;
    return { database, store };
  }

  test('refuses a log with a clear message and keeps every entry', async () => {
    const { database, store } = await openFullDatabase();
    const entriesBefore = new Map(store.entries);

    await expect(commitLog(database)).rejects.toThrow('storage may be full');

    await database.waitUntilIdle();
    expect(store.entries).toEqual(entriesBefore);
  });

  test('deducts once when the log is repeated after space is freed', async () => {
    const { database, store } = await openFullDatabase();
    await expect(commitLog(database)).rejects.toThrow(StorageWriteError);

    store.capacityBytes = Infinity;
    await commitLog(database);

    expect((await readAfterRestart(store)).vials[0]?.remainingAmount).toBe(9.25);
  });
});
