import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import type { StoreReader } from '@/storage/engine/store-reader';
import { readAllGoalProgress } from '@/storage/goals/goal-progress-repository';
import { deleteCompound } from '@/storage/protocol/compound-repository';
import { readCalendarMonth } from '@/storage/views/calendar-repository';
import { readDayView } from '@/storage/views/day-repository';
import { readTodayView } from '@/storage/views/today-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeGoal,
  makeSchedule,
  makeSnapshot,
  makeStack,
} from '../../support/builders';
import { openTestDatabase, readAllData } from '../../support/test-database';

const context = makeContext('2027-01-07T09:00');

/** Due on Thursdays: skipped on December 10, missed on December 17, then logged up to today. */
const snapshot = makeSnapshot({
  compounds: [makeCompound()],
  schedules: [makeSchedule({ frequency: 'weekdays', weekdays: [4], startDate: '2026-12-07' })],
  doseSkips: [
    {
      id: 'skip-a',
      compoundId: 'compound-a',
      seriesId: 'schedule-a',
      dueDate: '2026-12-10',
      skippedAt: '2026-12-10T08:00:00.000Z',
    },
  ],
  doseLogs: ['2026-12-24', '2026-12-31', '2027-01-07'].map((date) =>
    makeDoseLog({ scheduleId: 'schedule-a', takenAt: `${date}T08:00:00Z` }),
  ),
  goals: [makeGoal({ createdAt: '2026-12-07' })],
});

async function openAfterDeletion(initialSnapshot: Snapshot = snapshot) {
  const { database } = await openTestDatabase(initialSnapshot);
  await database.write((transaction) =>
    deleteCompound(transaction, { compoundId: 'compound-a', keepLogs: true }, context),
  );
  return database;
}

async function readBeforeDeletion<Result>(read: (reader: StoreReader) => Promise<Result>) {
  return (await openTestDatabase(snapshot)).database.read(read);
}

function readProgress(reader: StoreReader) {
  return readAllGoalProgress(reader, context);
}

async function readDecemberLanes(reader: StoreReader) {
  const { lanes } = await readCalendarMonth(reader, '2026-12', context.today);
  return lanes.map(({ days }) => days);
}

describe('deleting a compound and keeping its logs', () => {
  test.each([
    ['2026-12-10', ['skipped']],
    ['2026-12-17', ['missed']],
    ['2027-01-07', ['logged']],
    ['2027-01-14', []],
  ])('leaves %s with the doses %j', async (date, expected) => {
    const database = await openAfterDeletion();

    const { agenda } = await database.read((reader) => readDayView(reader, date, context.today));

    expect(agenda.doses.map(({ status }) => status)).toEqual(expected);
  });

  test('drops an unanswered dose of today, so that it never becomes missed', async () => {
    const database = await openAfterDeletion({
      ...snapshot,
      doseLogs: snapshot.doseLogs.slice(0, -1),
    });

    const { agenda } = await database.read((reader) =>
      readDayView(reader, '2027-01-07', '2027-01-08'),
    );

    expect(agenda.doses).toEqual([]);
  });

  test('leaves a past month of the calendar unchanged', async () => {
    const database = await openAfterDeletion();

    expect(await database.read(readDecemberLanes)).toEqual(
      await readBeforeDeletion(readDecemberLanes),
    );
  });

  test('leaves the streak unchanged', async () => {
    const database = await openAfterDeletion();

    expect(await database.read(readProgress)).toEqual(await readBeforeDeletion(readProgress));
  });

  test('keeps the streak through an export and a restore', async () => {
    const exportedText = JSON.stringify(await readAllData(await openAfterDeletion()));

    const { database } = await openTestDatabase(parseSnapshotText(exportedText));

    expect(await database.read(readProgress)).toEqual(await readBeforeDeletion(readProgress));
  });

  test('keeps the days paused by a stack through an export and a restore', async () => {
    const pausedDatabase = await openAfterDeletion({
      ...snapshot,
      compounds: [makeCompound({ pauses: [{ reason: 'stack', from: '2026-12-26', to: null }] })],
      stacks: [makeStack({ active: false })],
      doseLogs: snapshot.doseLogs.slice(0, 1),
    });
    const exportedText = JSON.stringify(await readAllData(pausedDatabase));

    const { database } = await openTestDatabase(parseSnapshotText(exportedText));

    const { agenda } = await database.read((reader) =>
      readDayView(reader, '2026-12-31', context.today),
    );
    expect(agenda.doses).toEqual([]);
  });

  test('removes the compound from Today', async () => {
    const database = await openAfterDeletion();

    expect(await database.read((reader) => readTodayView(reader, context))).toMatchObject({
      groups: [],
      earlierDoses: [],
      notDueCompounds: [],
    });
  });
});
