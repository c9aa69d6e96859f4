import { formatCycle, formatFrequency } from '@/models/protocol/format-schedule';

import { makeSchedule } from '../../../support/builders';

it.each([
  [[1], 'Every Monday'],
  [[4, 1], 'Mon, Thu'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 2, 3, 4, 5, 6, 7], 'Daily'],
])('formats the weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatFrequency({ frequency: 'weekdays', weekdays, intervalDays: null })).toBe(expected);
});

it.each([
  [{ cycleOnWeeks: 4, cycleOffWeeks: 2 }, '4 weeks on, 2 off'],
  [{ cycleOnDays: 10, cycleOffDays: 20 }, '10 days on, 20 off'],
  [{}, null],
])('formats the cycle %j as %j', (cycle, expected) => {
  expect(formatCycle(makeSchedule(cycle))).toBe(expected);
});
