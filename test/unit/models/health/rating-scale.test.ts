import { formatDayValue } from '@/models/health/format-health';
import { buildDailySeries } from '@/models/health/health-measures';
import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { HealthEntry } from '@/models/health/health-entry';

import { makeHealthEntry, makeSnapshot } from '../../../support/builders';
import { openTestDatabase, readAllData } from '../../../support/test-database';

describe('a snapshot with only the required lists', () => {
  function parseWithEntry(overrides: Partial<HealthEntry>) {
    const snapshot = makeSnapshot({ healthEntries: [makeHealthEntry(overrides)] });
    return parseSnapshotText(JSON.stringify({ ...snapshot, doseSkips: undefined }));
  }

  test.each([
    ['mood', 0],
    ['mood', 6],
    ['sideEffect', 4],
  ] as const)('is refused for a %s of %d', (kind, value) => {
    expect(() => parseWithEntry({ kind, value })).toThrow(/health entry 1.*from 1 to 5/);
  });

  test.each([
    ['mood', 1],
    ['mood', 2.5],
    ['mood', 5],
    ['sideEffect', 3],
  ] as const)('accepts a %s of %d', (kind, value) => {
    expect(parseWithEntry({ kind, value }).healthEntries).toMatchObject([{ kind, value }]);
  });
});

describe('a stored mood of 9', () => {
  const entry = makeHealthEntry({ kind: 'mood', value: 9 });

  test('opens, exports and restores unchanged', async () => {
    const { database } = await openTestDatabase(makeSnapshot({ healthEntries: [entry] }));

    const exportedText = JSON.stringify(await readAllData(database));

    expect(parseSnapshotText(exportedText).healthEntries).toEqual([entry]);
  });

  test('is left out of the series behind trends and notes', () => {
    expect(buildDailySeries([entry], 'mood').size).toBe(0);
  });

  test('is labelled as outside the scale', () => {
    expect(formatDayValue('mood', [entry], 'metric')).toBe('Outside the scale');
  });
});
