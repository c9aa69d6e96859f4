import { buildCompoundLevels, getScheduledSpan } from '@/models/levels/compound-levels';
import { formatExtremeTime, formatLevel } from '@/models/levels/format-level';
import { getLevelReading } from '@/models/levels/level-reading';
import { MS_PER_DAY, MS_PER_HOUR } from '@/models/time/local-date';

import { makeCompound } from '../../../support/builders';

const NOW = Date.UTC(2027, 0, 7, 9);
const DOSE_TIME = NOW - 2 * MS_PER_DAY;

const levels = buildCompoundLevels({
  compound: makeCompound({ halfLifeHours: 24 }),
  levelWindow: { size: '1w', pageIndex: 0 },
  now: NOW,
  doses: [{ time: DOSE_TIME, amount: 1 }],
  hasOlderDoses: false,
  scheduledDoses: [{ time: NOW + MS_PER_DAY, amount: 2 }],
});

test('a reading near a dose snaps to its peak', () => {
  expect(getLevelReading(levels, DOSE_TIME - MS_PER_HOUR)).toEqual({
    time: DOSE_TIME,
    level: 1,
    doseAmount: 1,
    isScheduled: false,
  });
});

test('a reading between doses is at the nearest minute', () => {
  expect(getLevelReading(levels, NOW - MS_PER_DAY + 20_000)).toMatchObject({
    time: NOW - MS_PER_DAY,
    level: expect.closeTo(0.5, 12),
  });
});

test('a reading outside the window stays at its edge', () => {
  expect(getLevelReading(levels, NOW + 30 * MS_PER_DAY).time).toBe(levels.curve.end);
});

test('a reading that includes a scheduled dose is marked', () => {
  expect(getLevelReading(levels, NOW + MS_PER_DAY)).toMatchObject({
    level: expect.closeTo(2.125, 12),
    isScheduled: true,
  });
});

test('the scheduled span starts at the first scheduled dose', () => {
  expect(getScheduledSpan(levels.scheduledCurve!, NOW)).toEqual({
    start: NOW + MS_PER_DAY,
    end: levels.curve.end,
  });
});

test('an extreme in a week is formatted with its date', () => {
  expect(formatExtremeTime(levels.curve.start, '1w')).toBe('Sat, Jan 2');
});

test.each([
  [0.49998, '0.5 mg'],
  [12.345, '12.3 mg'],
  [43_812.4, '43812 mg'],
  [0.00123, '0.0012 mg'],
  [1e-27, '0 mg'],
])('a level of %d is formatted as %s', (level, expected) => {
  expect(formatLevel(level, 'mg')).toBe(expected);
});
