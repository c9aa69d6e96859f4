import type { SiteId } from '@/models/sites/site';
import { shiftMonth } from '@/models/time/local-date';
import { readLatestSiteLogs } from '@/storage/doses/log-summary-repository';

import { makeDoseLog } from '../../support/builders';
import { makeDailyDoseSnapshot } from '../../support/daily-dose-snapshot';
import { openTestDatabase } from '../../support/test-database';

/** Reads from a history with one log a month at the left thigh, ending in December 2026. */
async function readFromHistory(monthCount: number, siteId: SiteId, limit: number) {
  const doseLogs = Array.from({ length: monthCount }, (_, index) =>
    makeDoseLog({ siteId: 'thigh-left', takenAt: `${shiftMonth('2026-12', -index)}-15T08:00:00Z` }),
  );
  const { database, store } = await openTestDatabase(makeDailyDoseSnapshot({ doseLogs }));
  const page = await database.read((reader) => readLatestSiteLogs(reader, siteId, limit));
  return { ...page, readCount: store.readCount };
}

test('returns the latest logs up to the limit, with the total count', async () => {
  expect(await readFromHistory(12, 'thigh-left', 2)).toMatchObject({
    logs: [{ localDate: '2026-12-15' }, { localDate: '2026-11-15' }],
    logCount: 12,
  });
});

test('returns no logs for a never-used site', async () => {
  expect(await readFromHistory(12, 'arm-left', 50)).toMatchObject({ logs: [], logCount: 0 });
});

test.each(['thigh-left', 'arm-left'] as const)(
  'the read count for %s is independent of the history length',
  async (siteId) => {
    const year = await readFromHistory(12, siteId, 3);
    const decade = await readFromHistory(120, siteId, 3);
    expect(decade.readCount).toBe(year.readCount);
  },
);
