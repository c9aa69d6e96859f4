import type { HealthEntry } from '@/models/health/health-entry';
import { addHealthEntry, readRecentTexts } from '@/storage/health/health-repository';

import { makeContext, makeHealthEntry, makeSnapshot } from '../../support/builders';
import { openTestDatabase, readAllData } from '../../support/test-database';

async function addEntries(...overridesList: Partial<HealthEntry>[]) {
  const { database } = await openTestDatabase();
  for (const overrides of overridesList) {
    await database.write((transaction) =>
      addHealthEntry(transaction, makeHealthEntry(overrides), makeContext()),
    );
  }
  return (await readAllData(database)).healthEntries.map(({ value }) => value);
}

test('a second water entry is appended', async () => {
  expect(await addEntries({ kind: 'water', value: 250 }, { kind: 'water', value: 300 })).toEqual([
    250, 300,
  ]);
});

test('a second mood entry replaces the first', async () => {
  expect(await addEntries({ kind: 'mood', value: 2 }, { kind: 'mood', value: 4 })).toEqual([4]);
});

test('an entry on a future date is rejected', async () => {
  await expect(addEntries({ date: '2027-01-08' })).rejects.toThrow('This day hasn’t started yet.');
});

test('recent texts are distinct ignoring case, latest first and of one kind', async () => {
  const healthEntries = [
    makeHealthEntry({ kind: 'workout', text: 'Run', date: '2027-01-05' }),
    makeHealthEntry({ kind: 'workout', text: 'run', date: '2027-01-02' }),
    makeHealthEntry({ kind: 'workout', text: 'Yoga', date: '2026-12-20' }),
    makeHealthEntry({ kind: 'sideEffect', text: 'Headache', value: 1 }),
  ];
  const { database } = await openTestDatabase(makeSnapshot({ healthEntries }));

  expect(await database.read((reader) => readRecentTexts(reader, 'workout'))).toEqual([
    'Run',
    'Yoga',
  ]);
});
