/** @timezone America/Los_Angeles */
import { createHash } from 'node:crypto';

import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import { Database } from '@/storage/engine/database';
import { readCompoundSummaries } from '@/storage/doses/log-summary-repository';
import { readReminderRecords } from '@/storage/reminders/reminder-repository';
import { undoCommit } from '@/storage/undo-repository';

import storeEntries from '../../fixtures/version-1/device-store.json';
import snapshot from '../../fixtures/version-1/snapshot.json';
import { MemoryStore } from '../../support/memory-store';
import { openTestDatabase, readAfterRestart, readAllData } from '../../support/test-database';

// The fixtures are data that users hold. If a test here fails, add a default or a migration.
// `toMatchObject` allows the fields that later releases add.

async function openVersion1Store() {
  const store = new MemoryStore(Object.entries(storeEntries));
  return { store, database: await Database.open(store) };
}

test('the fixtures are never edited or regenerated', () => {
  const content = JSON.stringify([snapshot, storeEntries]);

  expect(createHash('sha256').update(content).digest('hex')).toBe(
    '941c9eefc7e5b85cc21030e20173a40380975d3da95d4da95f928550706588e8',
  );
});

test('a version 1 snapshot restores with every field', async () => {
  const { database } = await openTestDatabase(parseSnapshotText(JSON.stringify(snapshot)));

  expect(await readAllData(database)).toMatchObject(snapshot);
});

describe('a version 1 device store', () => {
  test('opens with every record and setting', async () => {
    const { database } = await openVersion1Store();

    expect(await readAllData(database)).toMatchObject(snapshot);
  });

  test('keeps its device state', async () => {
    const { database } = await openVersion1Store();

    expect(await database.read(async (reader) => reader.deviceState)).toMatchObject(
      JSON.parse(storeEntries['ebbline:root:b']).deviceState,
    );
  });

  test('keeps its reminders and snoozes', async () => {
    const { store } = await openVersion1Store();

    expect(await readReminderRecords(store)).toMatchObject(
      JSON.parse(storeEntries['ebbline:reminders']),
    );
  });

  test('keeps its log summaries', async () => {
    const { database } = await openVersion1Store();

    expect((await database.read(readCompoundSummaries)).get('compound-a')).toMatchObject({
      logCount: 3,
      lastLog: { id: 'log-4-note' },
    });
  });

  test('can undo its last commit, which added the second goal', async () => {
    const { database, store } = await openVersion1Store();
    const { revision } = JSON.parse(storeEntries['ebbline:root:b']);

    await database.write(async (transaction) => undoCommit(transaction, revision));
    await database.waitUntilIdle();

    expect(await readAfterRestart(store)).toMatchObject({
      ...snapshot,
      goals: snapshot.goals.slice(0, 1),
    });
  });
});
