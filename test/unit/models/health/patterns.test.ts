import type { DoseLog } from '@/models/doses/dose-log';
import type { HealthEntry } from '@/models/health/health-entry';
import { findPatterns } from '@/models/health/patterns';
import { addDays } from '@/models/time/local-date';

import { makeCompound } from '../../../support/builders';
import {
  LAST_DATE,
  makeEntrySeries,
  makeLogSeries,
  repeatValues,
} from '../../../support/health-series';

// Expected correlations other than 1 and -1 come from Python's statistics.correlation.

const SLEEP_HOURS = [6, 6.5, 7, 7.5, 8, 8.5, 9];
const WATER_VOLUMES = SLEEP_HOURS.map((hours) => hours * 200);
const SLEEP_ENTRIES = makeEntrySeries('sleep', SLEEP_HOURS);

function listCorrelations(entryLists: HealthEntry[][], logs: DoseLog[] = [], date = LAST_DATE) {
  const source = { compounds: [makeCompound()], logs, entries: entryLists.flat() };
  return findPatterns(source, date).map(({ correlation }) => Number(correlation.toFixed(4)));
}

describe('the threshold', () => {
  test.each([
    ['reports r = 0.4009', [1, 3, 1, 1, 2, 4, 2], [0.4009]],
    ['omits r = 0.3953', [4, 3, 3, 2, 4, 5, 4], []],
    ['reports r = -0.4009', [5, 5, 1, 1, 4, 2, 3], [-0.4009]],
  ])('%s', (_name, moods, expected) => {
    expect(listCorrelations([SLEEP_ENTRIES, makeEntrySeries('mood', moods)])).toEqual(expected);
  });

  test('reports r of exactly 0.4', () => {
    const sleep = makeEntrySeries('sleep', [6, 6, 6, 6, 6, 8, 8, 8, 8, 8]);
    const mood = makeEntrySeries('mood', [1, 1, 1, 1, 4, 2, 2, 2, 3, 3]);

    expect(listCorrelations([sleep, mood])).toEqual([0.4]);
  });
});

test('constant series form no pair', () => {
  const weight = makeEntrySeries('weight', repeatValues([80.1], 7));

  expect(listCorrelations([SLEEP_ENTRIES, weight], makeLogSeries(repeatValues([0.1], 7)))).toEqual(
    [],
  );
});

test('pairs are ordered by the absolute value of r', () => {
  const mood = makeEntrySeries('mood', [1, 3, 1, 1, 2, 4, 2]);
  const water = makeEntrySeries('water', [...WATER_VOLUMES].reverse());

  expect(listCorrelations([SLEEP_ENTRIES, mood, water]).map(Math.abs)).toEqual([1, 0.4009, 0.4009]);
});

describe('shared days', () => {
  test.each([
    [6, []],
    [7, [1]],
  ])('%i shared days give %j', (dayCount, expected) => {
    const water = makeEntrySeries('water', WATER_VOLUMES.slice(-dayCount));

    expect(listCorrelations([SLEEP_ENTRIES, water])).toEqual(expected);
  });

  test('excludes a date on which either measure has no value', () => {
    const sleep = makeEntrySeries('sleep', [6, 6.5, 12, 7, null, 7.5, 8, null, 8.5, 9]);
    const mood = makeEntrySeries('mood', [1, 3, null, 1, 5, 1, 2, null, 4, 2]);

    expect(listCorrelations([sleep, mood])).toEqual([0.4009]);
  });

  test.each(['workout', 'sideEffect'] as const)(
    '%s is zero on a day with other entries',
    (kind) => {
      const sleep = makeEntrySeries('sleep', repeatValues([8, 6], 7));

      expect(listCorrelations([sleep, makeEntrySeries(kind, repeatValues([2, null], 7))])).toEqual([
        1,
      ]);
    },
  );

  test('a dose is zero on a day with other entries', () => {
    const sleep = makeEntrySeries('sleep', repeatValues([8, 6], 7));

    expect(listCorrelations([sleep], makeLogSeries(repeatValues([1, null], 7)))).toEqual([1]);
  });

  test('a day without any record is not filled with zeros', () => {
    const series = repeatValues([30, null, null, null, null], 30);

    expect(listCorrelations([makeEntrySeries('workout', series)], makeLogSeries(series))).toEqual(
      [],
    );
  });
});

test.each([
  [23, [1]],
  [24, []],
  [30, []],
])('a seven-day pair that ended %i days earlier gives %j', (dayCount, expected) => {
  const entryLists = [SLEEP_ENTRIES, makeEntrySeries('water', WATER_VOLUMES)];

  expect(listCorrelations(entryLists, [], addDays(LAST_DATE, dayCount))).toEqual(expected);
});
