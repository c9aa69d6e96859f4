import { changeGoalTarget } from '@/models/goals/goal';
import { changeSchedule } from '@/models/protocol/schedule-changes';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { readAllGoalProgress } from '@/storage/goals/goal-progress-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeGoal,
  makeProtocol,
  makeSchedule,
} from '../../support/builders';
import { makeDailyDoseSnapshot } from '../../support/daily-dose-snapshot';
import { makeDailyEntries, makeDailyLogs } from '../../support/goal-records';
import { openTestDatabase } from '../../support/test-database';

/** Defaults to one dose due daily, and a target of 7 from Monday, 2027-01-04. */
async function loadProgress(overrides: Partial<Snapshot>, today = '2027-01-11') {
  const { database } = await openTestDatabase(
    makeDailyDoseSnapshot({ goals: [makeGoal()], ...overrides }),
  );
  const [progress] = await database.read((reader) =>
    readAllGoalProgress(reader, makeContext(`${today}T09:00`)),
  );
  return { ...progress!, statuses: progress!.recentWeeks.map((week) => week.status) };
}

async function loadStreak(overrides: Partial<Snapshot>, today?: string) {
  return (await loadProgress(overrides, today)).currentStreak;
}

const fiveDayLogs = makeDailyLogs('2027-01-04', '2027-01-08');
const sixDayLogs = makeDailyLogs('2027-01-04', '2027-01-09');
const firstWeekLogs = makeDailyLogs('2027-01-04', '2027-01-10');

describe('a finished week of a dose goal', () => {
  const twiceDaily = {
    goals: [makeGoal({ targetPerWeek: 14 })],
    schedules: [makeSchedule(), makeSchedule({ id: 'evening', timeOfDay: '20:00' })],
  };

  test('counts with six days of seven', async () => {
    expect(await loadStreak({ doseLogs: sixDayLogs })).toBe(1);
  });

  test('does not count with five days of seven', async () => {
    expect(await loadStreak({ doseLogs: fiveDayLogs })).toBe(0);
  });

  test('counts with both doses of one day missed', async () => {
    const doseLogs = [...sixDayLogs, ...makeDailyLogs('2027-01-04', '2027-01-09', 'evening')];
    expect(await loadStreak({ ...twiceDaily, doseLogs })).toBe(1);
  });

  test('does not count with one dose missed on each of two days', async () => {
    const doseLogs = [...fiveDayLogs, ...makeDailyLogs('2027-01-04', '2027-01-10', 'evening')];
    expect(await loadStreak({ ...twiceDaily, doseLogs })).toBe(0);
  });

  test('does not count if its only dose was missed', async () => {
    const schedules = [makeSchedule({ frequency: 'weekdays', weekdays: [1] })];
    expect((await loadProgress({ schedules })).statuses[0]).toBe('notMet');
  });

  test('does not count skips as doses', async () => {
    const doseSkips = ['2027-01-09', '2027-01-10'].map((dueDate) => ({
      id: dueDate,
      compoundId: 'compound-a',
      seriesId: 'schedule-a',
      dueDate,
      skippedAt: `${dueDate}T08:00:00.000Z`,
    }));
    expect(await loadStreak({ doseLogs: fiveDayLogs, doseSkips })).toBe(0);
  });

  test("includes Sunday's dose logged after midnight", async () => {
    const lateLog = makeDoseLog({
      scheduleId: 'schedule-a',
      dueDate: '2027-01-10',
      takenAt: '2027-01-11T00:20:00Z',
    });
    const { recentWeeks } = await loadProgress({ doseLogs: [...sixDayLogs, lateLog] });
    expect(recentWeeks.map((week) => week.loggedCount)).toEqual([7, 0]);
  });
});

describe('weeks with fewer doses due than the target', () => {
  test('an off-phase fortnight neither extends nor ends the streak', async () => {
    const schedules = [
      makeSchedule({ startDate: '2027-01-04', cycleOnWeeks: 1, cycleOffWeeks: 2 }),
    ];
    const doseLogs = [...firstWeekLogs, ...makeDailyLogs('2027-01-25', '2027-01-31')];
    expect(await loadProgress({ schedules, doseLogs }, '2027-01-31')).toMatchObject({
      statuses: ['met', 'nothingDue', 'nothingDue', 'met'],
      currentStreak: 2,
    });
  });

  test('a cycle that flips in mid-week caps the target at the on-phase doses', async () => {
    const schedules = [
      makeSchedule({ startDate: '2027-01-04', cycleOnDays: 10, cycleOffDays: 20 }),
    ];
    const doseLogs = makeDailyLogs('2027-01-04', '2027-01-13');
    const { recentWeeks } = await loadProgress({ schedules, doseLogs }, '2027-01-18');
    expect(recentWeeks[1]).toMatchObject({ target: 3, status: 'met' });
  });

  test('a paused week keeps the streak', async () => {
    const compounds = [
      makeCompound({ pauses: [{ reason: 'manual', from: '2027-01-11', to: '2027-01-17' }] }),
    ];
    expect(await loadStreak({ compounds, doseLogs: firstWeekLogs }, '2027-01-18')).toBe(1);
  });

  test('a week with nothing due counts if as-needed doses reach the target', async () => {
    const doseLogs = makeDailyLogs('2027-01-04', '2027-01-10', null);
    expect(await loadStreak({ schedules: [], doseLogs })).toBe(1);
  });
});

describe('the running week', () => {
  test('never ends the streak', async () => {
    expect(await loadStreak({ doseLogs: firstWeekLogs }, '2027-01-17')).toBe(1);
  });

  test('counts once it reaches the target', async () => {
    const goals = [makeGoal({ targetPerWeek: 5 })];
    expect(await loadStreak({ goals, doseLogs: fiveDayLogs }, '2027-01-08')).toBe(1);
  });

  test('does not count while it is one day short', async () => {
    expect(await loadStreak({ doseLogs: sixDayLogs }, '2027-01-10')).toBe(0);
  });
});

describe('a streak', () => {
  test('continues across New Year', async () => {
    const goals = [makeGoal({ createdAt: '2026-12-21' })];
    expect(
      await loadStreak({
        goals,
        schedules: [makeSchedule({ startDate: '2026-12-21' })],
        doseLogs: makeDailyLogs('2026-12-21', '2027-01-10'),
      }),
    ).toBe(3);
  });

  test('starts on the Monday of the week in which the goal was created', async () => {
    const goals = [makeGoal({ createdAt: '2027-01-09' })];
    expect(await loadStreak({ goals, doseLogs: makeDailyLogs('2027-01-01', '2027-01-10') })).toBe(
      1,
    );
  });

  test('has only the running week if the goal is dated in the future', async () => {
    const goals = [makeGoal({ createdAt: '2027-01-11' })];
    expect((await loadProgress({ goals }, '2027-01-10')).statuses).toEqual(['inProgress']);
  });

  test('that ended remains the best streak', async () => {
    const doseLogs = [
      ...makeDailyLogs('2027-01-04', '2027-01-17'),
      ...makeDailyLogs('2027-01-25', '2027-01-31'),
    ];
    expect(await loadProgress({ doseLogs }, '2027-02-01')).toMatchObject({
      currentStreak: 1,
      bestStreak: 2,
    });
  });

  test('is unchanged by a new dose and time', async () => {
    const { schedules } = changeSchedule(
      makeProtocol(),
      {
        seriesId: 'schedule-a',
        from: '2027-01-18',
        changes: { doseAmount: 1, timeOfDay: '20:00' },
      },
      makeContext('2027-01-18T07:00'),
    );
    const doseLogs = makeDailyLogs('2027-01-04', '2027-01-17');
    expect(await loadStreak({ schedules: [...schedules], doseLogs }, '2027-01-18')).toBe(2);
  });
});

test.each([
  { dayCount: 6, entriesPerDay: 1, targetPerWeek: 7, expected: 'metWithMissedDay' },
  { dayCount: 5, entriesPerDay: 1, targetPerWeek: 7, expected: 'notMet' },
  { dayCount: 6, entriesPerDay: 3, targetPerWeek: 21, expected: 'metWithMissedDay' },
  { dayCount: 6, entriesPerDay: 2, targetPerWeek: 21, expected: 'notMet' },
  { dayCount: 1, entriesPerDay: 7, targetPerWeek: 7, expected: 'met' },
  { dayCount: 0, entriesPerDay: 1, targetPerWeek: 1, expected: 'notMet' },
])(
  'a health target of $targetPerWeek with $dayCount days of $entriesPerDay entries is $expected',
  async ({ dayCount, entriesPerDay, targetPerWeek, expected }) => {
    const goals = [makeGoal({ kind: 'healthLogging', targetPerWeek })];
    const healthEntries = makeDailyEntries('2027-01-04', '2027-01-10', entriesPerDay).slice(
      0,
      dayCount * entriesPerDay,
    );
    expect((await loadProgress({ goals, healthEntries })).statuses[0]).toBe(expected);
  },
);

describe('changing a target', () => {
  const raisedGoal = changeGoalTarget(makeGoal({ targetPerWeek: 3 }), 7, '2027-01-13');

  test('leaves past weeks as they were', async () => {
    const { recentWeeks } = await loadProgress(
      { goals: [raisedGoal], doseLogs: fiveDayLogs },
      '2027-01-13',
    );
    expect(recentWeeks).toMatchObject([{ target: 3, status: 'met' }, { target: 7 }]);
  });

  test('twice in one week records only the original target', () => {
    expect(changeGoalTarget(raisedGoal, 5, '2027-01-17').pastTargets).toEqual([
      { to: '2027-01-10', targetPerWeek: 3 },
    ]);
  });

  test("in the goal's first week records no past target", () => {
    expect(changeGoalTarget(makeGoal(), 5, '2027-01-10').pastTargets).toEqual([]);
  });
});
