import type { Snapshot } from '@/models/snapshot/snapshot';
import { readTodayView } from '@/storage/views/today-repository';

import { generateSample } from '../../../dev/samples/generate-sample';
import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeRoutine,
  makeSchedule,
} from '../../support/builders';
import { makeDailyDoseSnapshot } from '../../support/daily-dose-snapshot';
import { openTestDatabase } from '../../support/test-database';

async function loadView(overrides: Partial<Snapshot>, now = '2027-01-07T09:00') {
  const { database } = await openTestDatabase(makeDailyDoseSnapshot(overrides));
  return database.read((reader) => readTodayView(reader, makeContext(now)));
}

const mondaySchedule = makeSchedule({ frequency: 'weekdays', weekdays: [1] });

test('doses are grouped in routine order, with those in no routine last', async () => {
  const view = await loadView({
    routines: [
      makeRoutine({ id: 'second', sortOrder: 1 }),
      makeRoutine({ id: 'first', sortOrder: 0 }),
    ],
    schedules: [null, 'second', 'first'].map((routineId) =>
      makeSchedule({ id: `in-${routineId}`, routineId }),
    ),
  });
  expect(view.groups.map((group) => group.routine?.id)).toEqual(['first', 'second', undefined]);
});

test('an unanswered weekly dose is listed until the next dose time', async () => {
  const before = await loadView({ schedules: [mondaySchedule] }, '2027-01-11T07:59');
  const after = await loadView({ schedules: [mondaySchedule] }, '2027-01-11T08:00');
  expect(before.earlierDoses).toMatchObject([{ dueDate: '2027-01-04' }]);
  expect(after.earlierDoses).toEqual([]);
});

test('an earlier dose logged in the previous month is not listed', async () => {
  const view = await loadView(
    {
      schedules: [makeSchedule({ frequency: 'weekdays', weekdays: [4], startDate: '2026-12-01' })],
      doseLogs: [makeDoseLog({ scheduleId: 'schedule-a', takenAt: '2026-12-31T08:00' })],
    },
    '2027-01-05T09:00',
  );
  expect(view.earlierDoses).toEqual([]);
});

test('a dose from before an off-phase is not listed when the next on-phase starts', async () => {
  const schedules = [makeSchedule({ cycleOnDays: 2, cycleOffDays: 4 })];
  const view = await loadView({ schedules }, '2027-01-07T07:00');
  expect(view.progress.dueCount).toBe(1);
  expect(view.earlierDoses).toEqual([]);
});

test('a compound that is not due shows its next date', async () => {
  const view = await loadView({ schedules: [mondaySchedule] });
  expect(view.notDueCompounds).toMatchObject([{ nextDose: { dueDate: '2027-01-11' } }]);
});

test.each<[string, Partial<Snapshot>]>([
  ['off-phase', { schedules: [makeSchedule({ cycleOnDays: 6, cycleOffDays: 6 })] }],
  ['ended', { schedules: [makeSchedule({ endDate: '2027-01-06' })] }],
  ['archived', { compounds: [makeCompound({ archivedAt: '2027-01-07' })] }],
  [
    'paused',
    { compounds: [makeCompound({ pauses: [{ reason: 'manual', from: '2027-01-07', to: null }] })] },
  ],
])('a compound that is %s is in no list', async (_status, overrides) => {
  expect(await loadView(overrides)).toMatchObject({
    groups: [],
    earlierDoses: [],
    notDueCompounds: [],
    vialSummaries: [],
  });
});

test('ten years of history need no more reads than one year', async () => {
  const context = makeContext('2027-01-20T09:00');
  async function countReads(size: 'year' | 'decade') {
    const { database, store } = await openTestDatabase(generateSample(size, context.now));
    await database.read((reader) => readTodayView(reader, context));
    return store.readCount;
  }
  expect(await countReads('decade')).toBeLessThanOrEqual(await countReads('year'));
});
