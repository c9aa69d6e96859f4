import fc from 'fast-check';

import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import { describeOmissions } from '@/models/snapshot/salvage-report';
import { ROOT_KEYS } from '@/storage/engine/keys';
import { salvageStore } from '@/storage/recovery/salvage-store';
import { restoreSnapshot } from '@/storage/data/snapshot-repository';

import { makeCompound, makeSnapshot } from '../../support/builders';
import { commitEdit, commitLog, commitUndo } from '../../support/dose-actions';
import {
  findCurrentRootKey,
  findNewestKey,
  makePopulatedSnapshot,
  openPopulatedDatabase,
  truncateValue,
} from '../../support/populated-database';
import { readAllData } from '../../support/test-database';

const NOW = new Date(makeSnapshot().exportedAt);

test('a damaged month is left out and named, and the store is not written to', async () => {
  const { store } = await openPopulatedDatabase();
  truncateValue(store, findNewestKey(store, ':doseLogs:2026-12:0'));

  const result = await salvageStore(store, NOW);

  expect(result.snapshot.doseLogs.map((log) => log.id)).toEqual(['log-january']);
  expect(describeOmissions(result)).toEqual(['Dose logs of December 2026: left out.']);
  expect(store.writeCount).toBe(0);
});

test('a damaged month falls back to its earlier copy', async () => {
  const { database, store } = await openPopulatedDatabase();
  await commitLog(database);
  truncateValue(store, findNewestKey(store, ':doseLogs:2027-01:0'));

  const { snapshot, gaps } = await salvageStore(store, NOW);

  expect(snapshot.doseLogs).toEqual(makePopulatedSnapshot().doseLogs);
  expect(gaps).toMatchObject([{ listName: 'doseLogs', hasEarlierCopy: true }]);
});

test('a damaged manifest loses no record', async () => {
  const { database, store } = await openPopulatedDatabase();
  await commitLog(database);
  const expected = await readAllData(database);
  truncateValue(store, findNewestKey(store, ':doseLogs'));

  expect((await salvageStore(store, NOW)).snapshot).toEqual(expected);
});

test('a damaged current root loses no record', async () => {
  const { database, store } = await openPopulatedDatabase();
  await commitLog(database);
  truncateValue(store, findCurrentRootKey(store));

  expect((await salvageStore(store, NOW)).snapshot).toEqual(await readAllData(database));
});

test('a damaged previous root does not bring back an undone log', async () => {
  const { database, store } = await openPopulatedDatabase();
  await commitLog(database);
  const previousRootKey = findCurrentRootKey(store);
  await commitUndo(database);
  truncateValue(store, previousRootKey);

  expect((await salvageStore(store, NOW)).snapshot).toEqual(makePopulatedSnapshot());
});

test('without any root, only the settings are lost', async () => {
  const { store } = await openPopulatedDatabase();
  for (const key of ROOT_KEYS) store.entries.delete(key);

  const result = await salvageStore(store, NOW);

  expect(result.snapshot).toEqual({ ...makePopulatedSnapshot(), settings: expect.anything() });
  expect(describeOmissions(result)).toEqual(['Settings: left out.']);
});

test('data that a restore replaced is not mixed in', async () => {
  const { database, store } = await openPopulatedDatabase();
  const snapshot = makeSnapshot({ compounds: [makeCompound({ id: 'compound-b' })] });
  await database.write((transaction) => restoreSnapshot(transaction, snapshot));
  truncateValue(store, findNewestKey(store, ':compounds:all:0'));

  expect((await salvageStore(store, NOW)).snapshot.compounds).toEqual([]);
});

test('the logs of an unreadable compound are kept apart', async () => {
  const { store } = await openPopulatedDatabase();
  truncateValue(store, findNewestKey(store, ':compounds:all:0'));

  const { orphanedRecords } = await salvageStore(store, NOW);

  expect(orphanedRecords).toEqual(expect.arrayContaining([...makePopulatedSnapshot().doseLogs]));
});

test('any set of damaged keys yields a valid snapshot', async () => {
  const { database, store } = await openPopulatedDatabase();
  const log = await commitLog(database);
  await commitEdit(database, log, { takenAt: '2026-12-30T08:00:00.000Z' });
  await database.waitUntilIdle();

  await fc.assert(
    fc.asyncProperty(fc.subarray([...store.entries.keys()], { maxLength: 10 }), async (keys) => {
      const damagedStore = store.clone();
      for (const key of keys) truncateValue(damagedStore, key);

      const { snapshot } = await salvageStore(damagedStore, NOW);

      expect(() => parseSnapshot(snapshot)).not.toThrow();
    }),
  );
});
