import {
  formatDay,
  formatLongDay,
  formatMonthDay,
  formatRelativeDay,
  formatClockTime,
  formatTimeOfDay,
  formatWeekday,
} from '@/models/time/format-date';

import { setSuiteTimeZone } from '../../../jest/time-zone';

const TODAY = '2026-03-08';

// Cached formatters retain their time zone, so it is set once for the whole file.
setSuiteTimeZone('America/Los_Angeles');

describe('formatRelativeDay', () => {
  test.each([
    ['2026-03-08', 'Today'],
    ['2026-03-07', 'Yesterday'],
    ['2026-03-09', 'Tomorrow'],
    ['2026-03-02', '6 days ago'],
    ['2026-03-11', 'In 3 days'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRelativeDay(date, TODAY)).toBe(expected);
  });

  test('returns the date at a distance of a week', () => {
    expect(formatRelativeDay('2026-03-01', TODAY)).toBe(formatMonthDay('2026-03-01'));
  });
});

describe('formatDay', () => {
  test('omits the current year', () => {
    expect(formatDay('2026-12-31', TODAY)).not.toContain('2026');
  });

  test('includes another year', () => {
    expect(formatDay('2025-12-31', TODAY)).toContain('2025');
  });
});

describe('west of UTC', () => {
  test('a date keeps its day of the month', () => {
    expect(formatMonthDay('2026-03-17')).toContain('17');
  });

  test('ISO weekday 7 is Sunday', () => {
    const sunday = '2026-03-08';
    expect(formatLongDay(sunday)).toContain(formatWeekday(7, 'long'));
  });

  test('a time of day matches an instant at that local time', () => {
    expect(formatTimeOfDay('08:30')).toBe(formatClockTime('2026-07-01T15:30:00Z'));
  });
});
