import { sortBy } from '@/models/collections';
import { summarizeSnapshot } from '@/models/snapshot/data-summary';
import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { readDataSummary } from '@/storage/data/data-summary-repository';
import { Database } from '@/storage/engine/database';

import { generateSample } from '../../../dev/samples/generate-sample';
import { makeCompound, makeContext, makeDoseLog, makeSnapshot } from '../../support/builders';
import { commitLog } from '../../support/dose-actions';
import type { MemoryStore } from '../../support/memory-store';
import { openTestDatabase, readAfterRestart } from '../../support/test-database';

function getLargestValueBytes(store: MemoryStore) {
  return Math.max(...[...store.entries.values()].map((value) => Buffer.byteLength(value)));
}

function sortRecords(snapshot: Snapshot) {
  return {
    ...snapshot,
    vials: sortBy(snapshot.vials, ({ id }) => id),
    doseLogs: sortBy(snapshot.doseLogs, ({ id }) => id),
    doseSkips: sortBy(snapshot.doseSkips, ({ id }) => id),
  };
}

describe('ten years of history, on the last day of a month', () => {
  const context = makeContext('2027-01-31T23:30');
  const sample = generateSample('decade', context.now);
  let seededStore: MemoryStore;

  beforeAll(async () => {
    seededStore = (await openTestDatabase(sample)).store;
  });

  test('a log writes under 200 KB', async () => {
    const store = seededStore.clone();
    const vial = sample.vials.find(({ isInUse }) => isInUse)!;
    const dose = { compoundId: vial.compoundId, vialId: vial.id, allowOverdraw: true };

    await commitLog(await Database.open(store), dose, context);

    expect(store.writtenBytes).toBeLessThan(200_000);
  });

  test('no stored value passes 1 MB', () => {
    expect(getLargestValueBytes(seededStore)).toBeLessThan(1_000_000);
  });

  test('the data summary reads no month of history', async () => {
    const store = seededStore.clone();
    const database = await Database.open(store);
    store.resetCounters();

    expect(await database.read(readDataSummary)).toEqual(summarizeSnapshot(sample));
    expect(store.readCount).toBeLessThanOrEqual(6);
  });

  test('an export holds the same data', async () => {
    const exported = parseSnapshotText(JSON.stringify(await readAfterRestart(seededStore)));

    expect(sortRecords({ ...exported, exportedAt: sample.exportedAt })).toEqual(
      sortRecords(sample),
    );
  });
});

test('a month of long multi-byte notes is split into values under 1 MB', async () => {
  const doseLogs = Array.from({ length: 600 }, () => makeDoseLog({ note: '注'.repeat(2000) }));

  const { store } = await openTestDatabase(makeSnapshot({ compounds: [makeCompound()], doseLogs }));

  expect(getLargestValueBytes(store)).toBeLessThan(1_000_000);
  expect((await readAfterRestart(store)).doseLogs).toEqual(doseLogs);
});
