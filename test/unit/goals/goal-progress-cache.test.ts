import fc from 'fast-check';

import { computeGoalProgress } from '@/models/goals/goal-progress';
import { listDueDoses } from '@/models/protocol/due-doses';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { addDays, listDates, listWeeks } from '@/models/time/local-date';
import { Database } from '@/storage/engine/database';
import type { Transaction } from '@/storage/engine/transaction';
import { readAllGoalProgress } from '@/storage/goals/goal-progress-repository';
import { restoreSnapshot } from '@/storage/data/snapshot-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeGoal,
  makeSchedule,
} from '../../support/builders';
import { makeDailyDoseSnapshot } from '../../support/daily-dose-snapshot';
import { makeDailyEntries, makeDailyLogs } from '../../support/goal-records';
import { openTestDatabase, readAllData } from '../../support/test-database';

const FIRST_DATE = '2027-01-04';
const context = makeContext('2027-03-10T09:00');
const snapshot = makeDailyDoseSnapshot({
  goals: [makeGoal(), makeGoal({ id: 'health-goal', kind: 'healthLogging' })],
  doseLogs: makeDailyLogs(FIRST_DATE, context.today),
  healthEntries: makeDailyEntries(FIRST_DATE, '2027-02-10'),
});

function readProgress(database: Database) {
  return database.read((reader) => readAllGoalProgress(reader, context));
}

function computeUncachedProgress(data: Snapshot) {
  return data.goals.map((goal) => {
    const isDoseGoal = goal.kind === 'doseAdherence';
    const recordDates = isDoseGoal
      ? data.doseLogs.map((log) => log.dueDate ?? log.localDate)
      : data.healthEntries.map((entry) => entry.date);
    const activities = listWeeks({ from: goal.createdAt, to: context.today }).map((range) => ({
      range,
      loggedCounts: listDates(range).map(
        (date) => recordDates.filter((other) => other === date).length,
      ),
      dueCounts: isDoseGoal
        ? listDates(range).map((date) => listDueDoses(data, { from: date, to: date }).length)
        : [],
    }));
    return computeGoalProgress(goal, activities);
  });
}

function makeCyclingSchedule(cycleAnchor: string, cycleOffDays: number) {
  return makeSchedule({ cycleAnchor, cycleOnDays: 10, cycleOffDays });
}

type Change = (transaction: Transaction, date: string, dayCount: number) => unknown;

const CHANGES = {
  importLogs: (transaction, date, dayCount) =>
    transaction.changeRecords('doseLogs', {
      put: makeDailyLogs(date, addDays(date, dayCount), null),
    }),
  deleteLogs: async (transaction, date, dayCount) =>
    transaction.changeRecords('doseLogs', {
      remove: await transaction.readRange('doseLogs', { from: date, to: addDays(date, dayCount) }),
    }),
  backdateLogs: async (transaction, date, dayCount) => {
    const remove = await transaction.readRange('doseLogs', { from: date, to: date });
    const put = remove.map((log) => ({ ...log, localDate: addDays(date, -dayCount) }));
    await transaction.changeRecords('doseLogs', { remove, put });
  },
  addEntries: (transaction, date, dayCount) =>
    transaction.changeRecords('healthEntries', {
      put: makeDailyEntries(date, addDays(date, dayCount)),
    }),
  changeSchedule: (transaction, date, dayCount) =>
    transaction.changeRecords('schedules', { put: [makeCyclingSchedule(date, dayCount)] }),
  pauseCompound: (transaction, from, dayCount) =>
    transaction.changeRecords('compounds', {
      put: [makeCompound({ pauses: [{ reason: 'manual', from, to: addDays(from, dayCount) }] })],
    }),
  restoreSnapshot: (transaction, date, dayCount) =>
    restoreSnapshot(transaction, {
      ...snapshot,
      schedules: [makeCyclingSchedule(date, dayCount)],
      doseLogs: makeDailyLogs(date, context.today),
    }),
  undoCommit: (transaction) =>
    transaction.undoPoint && transaction.revertCommit(transaction.undoPoint.revision),
} satisfies Record<string, Change>;

const stepArbitrary = fc.record({
  changeName: fc.constantFrom(...(Object.keys(CHANGES) as (keyof typeof CHANGES)[])),
  date: fc.constantFrom(...listDates({ from: FIRST_DATE, to: context.today })),
  dayCount: fc.integer({ min: 0, max: 15 }),
  shouldRestart: fc.constantFrom(false, false, false, true),
});

test('progress equals the uncached computation after any sequence of changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }), async (steps) => {
      const { store } = await openTestDatabase(snapshot);
      let database = await Database.open(store);
      await readProgress(database);
      for (const { changeName, date, dayCount, shouldRestart } of steps) {
        const applyChange: Change = CHANGES[changeName];
        await database.write((transaction) => applyChange(transaction, date, dayCount));
        await database.waitUntilIdle();
        if (shouldRestart) database = await Database.open(store);

        expect(await readProgress(database)).toEqual(
          computeUncachedProgress(await readAllData(database)),
        );
      }
    }),
    { numRuns: 30 },
  );
}, 30_000);

test('revisions that are reused after deleting all data do not hit the cache', async () => {
  const { database, store } = await openTestDatabase(snapshot);
  await readProgress(database);
  await database.deleteAllData();
  await database.waitUntilIdle();

  const reopenedDatabase = await Database.open(store);
  const replacement = { ...snapshot, schedules: [makeCyclingSchedule(FIRST_DATE, 20)] };
  await reopenedDatabase.write((transaction) => restoreSnapshot(transaction, replacement));

  expect(await readProgress(reopenedDatabase)).toEqual(computeUncachedProgress(replacement));
});

test('progress reads no month of history', async () => {
  const { database, store } = await openTestDatabase(snapshot);
  const monthKeys = [...store.entries.keys()].filter((key) => /:\d{4}-\d{2}:/.test(key));
  for (const key of monthKeys) store.unreadableKeys.add(key);

  expect(monthKeys).toHaveLength(5);
  expect(await readProgress(database)).toEqual(computeUncachedProgress(snapshot));
});

test('a partition whose date range is too long for daily counts is counted from its records', async () => {
  const outlierLog = makeDoseLog({ scheduleId: 'schedule-a', dueDate: '9999-01-01' });
  const data = { ...snapshot, doseLogs: [...snapshot.doseLogs, outlierLog] };
  const { database } = await openTestDatabase(data);

  expect(await readProgress(database)).toEqual(computeUncachedProgress(data));
});
