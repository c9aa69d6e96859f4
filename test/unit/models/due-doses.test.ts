import fc from 'fast-check';

import { formatCyclePosition, getCyclePosition } from '@/models/protocol/cycle';
import { getDueInstant, listDueDoses } from '@/models/protocol/due-doses';
import type { Schedule } from '@/models/protocol/schedule';
import { addDays, getLocalDate } from '@/models/time/local-date';

import { setSuiteTimeZone } from '../../jest/time-zone';
import { makeCompound, makeProtocol, makeSchedule } from '../../support/builders';

const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const DAY_COUNT = 400;

function listDoses(schedules: Partial<Schedule>[], from: string, to: string) {
  return listDueDoses(makeProtocol({ schedules: schedules.map(makeSchedule) }), { from, to });
}

/** Returns the day at `dayIndex` from 2027-01-01, without the app's date functions. */
function getCalendarDay(dayIndex: number) {
  const noon = new Date(2027, 0, 1 + dayIndex, 12);
  const parts = [noon.getFullYear(), noon.getMonth() + 1, noon.getDate()];
  return {
    date: parts.map((part) => String(part).padStart(2, '0')).join('-'),
    weekday: noon.getDay() || 7,
  };
}

const ruleArbitrary = fc.record({
  frequency: fc.constantFrom('daily', 'everyNDays', 'weekdays'),
  intervalDays: fc.integer({ min: 1, max: 15 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  cycleOnDays: fc.integer({ min: 1, max: 40 }),
  cycleOffDays: fc.nat(20),
  timeOfDay: fc.constantFrom('00:00', '02:30', '08:00', '23:59'),
  startIndex: fc.nat(100),
  endIndex: fc.integer({ min: 100, max: 500 }),
  pauseIndex: fc.nat(DAY_COUNT),
  pauseDays: fc.integer({ min: 1, max: 30 }),
});
type Rule = typeof ruleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function countDayByDay(rule: Rule) {
  const dueDates = [];
  let daysUntilDose = 0;
  let isOnPhase = true;
  let phaseDaysLeft = rule.cycleOnDays;
  for (let index = rule.startIndex; index <= Math.min(rule.endIndex, DAY_COUNT); index += 1) {
    const { date, weekday } = getCalendarDay(index);
    const matches = {
      daily: true,
      everyNDays: daysUntilDose === 0,
      weekdays: rule.weekdays.includes(weekday),
    };
    const isPaused = index >= rule.pauseIndex && index < rule.pauseIndex + rule.pauseDays;
    if (matches[rule.frequency] && isOnPhase && !isPaused) dueDates.push(date);

    daysUntilDose = (daysUntilDose || rule.intervalDays) - 1;
    phaseDaysLeft -= 1;
    while (phaseDaysLeft === 0) {
      isOnPhase = !isOnPhase;
      phaseDaysLeft = isOnPhase ? rule.cycleOnDays : rule.cycleOffDays;
    }
  }
  return dueDates;
}

function listDosesOfRule({ startIndex, endIndex, pauseIndex, pauseDays, ...fields }: Rule) {
  const getDate = (dayIndex: number) => getCalendarDay(dayIndex).date;
  const pauseRange = { from: getDate(pauseIndex), to: getDate(pauseIndex + pauseDays - 1) };
  const protocol = makeProtocol({
    compounds: [makeCompound({ pauses: [{ reason: 'manual', ...pauseRange }] })],
    schedules: [
      makeSchedule({ ...fields, startDate: getDate(startIndex), endDate: getDate(endIndex) }),
    ],
  });
  return listDueDoses(protocol, { from: getDate(0), to: getDate(DAY_COUNT) });
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  setSuiteTimeZone(timeZone);

  test('due days equal a day-by-day count', () => {
    fc.assert(
      fc.property(ruleArbitrary, (rule) => {
        expect(listDosesOfRule(rule).map((dose) => dose.dueDate)).toEqual(countDayByDay(rule));
      }),
      { numRuns: 50 },
    );
  });

  test.each(['00:00', '02:30', '23:59'])(
    'a dose at %s falls on its due date all year',
    (timeOfDay) => {
      const doses = listDoses([{ timeOfDay }], '2027-01-01', '2027-12-31');

      expect(doses.map((dose) => getLocalDate(getDueInstant(dose)))).toEqual(
        Array.from({ length: 365 }, (_, index) => getCalendarDay(index).date),
      );
    },
  );
});

describe('across the start of daylight saving time in New York', () => {
  setSuiteTimeZone('America/New_York');

  test('every 2 days stays at 08:00', () => {
    const doses = listDoses(
      [{ frequency: 'everyNDays', intervalDays: 2, startDate: '2027-03-12' }],
      '2027-03-12',
      '2027-03-16',
    );

    expect(doses.map((dose) => getDueInstant(dose).toISOString())).toEqual([
      '2027-03-12T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
      '2027-03-16T12:00:00.000Z',
    ]);
  });
});

describe('4 weeks on, 2 weeks off', () => {
  const schedule = makeSchedule({ cycleOnWeeks: 4, cycleOffWeeks: 2, startDate: '2027-01-10' });

  test('nothing is due before the start', () => {
    const doses = listDoses([schedule], '2026-11-01', '2027-01-10');

    expect(doses.map((dose) => dose.dueDate)).toEqual(['2027-01-10']);
  });

  test.each([
    [0, 'Week 1, Day 1 of on-phase', 1],
    [27, 'Week 4, Day 7 of on-phase', 1],
    [28, 'Week 1, Day 1 of off-phase', 0],
    [41, 'Week 2, Day 7 of off-phase', 0],
    [42, 'Week 1, Day 1 of on-phase', 1],
  ])('day %i is %s', (dayIndex, expectedText, expectedDoseCount) => {
    const date = addDays(schedule.startDate, dayIndex);

    expect(formatCyclePosition(getCyclePosition(schedule, date)!)).toBe(expectedText);
    expect(listDoses([schedule], date, date)).toHaveLength(expectedDoseCount);
  });
});

test('each day of a series has only the dose of its own row', () => {
  const rows = [
    { id: 'first', doseAmount: 40, startDate: '2027-08-01', endDate: '2027-08-03' },
    { id: 'second', seriesId: 'first', doseAmount: 30, startDate: '2027-08-04' },
  ];

  const doses = listDoses(rows, '2027-08-03', '2027-08-04');

  expect(doses.map((dose) => dose.schedule.doseAmount)).toEqual([40, 30]);
});

test('days before a schedule was entered are not due', () => {
  const doses = listDoses([{ enteredOn: '2027-01-07' }], '2027-01-01', '2027-01-07');

  expect(doses.map((dose) => dose.dueDate)).toEqual(['2027-01-07']);
});
