import fc from 'fast-check';

import { formatLastUse, formatMarkerText } from '@/models/sites/format-site';
import { SITE_IDS } from '@/models/sites/site';
import { suggestSite } from '@/models/sites/site-rotation';
import { findSuggestedSite, listSiteStatuses } from '@/models/sites/site-status';
import { addDays } from '@/models/time/local-date';

import { makeDoseLog } from '../../support/builders';

const TODAY = '2027-06-30';

function makeLogDaysAgo(dayCount: number) {
  return makeDoseLog({ takenAt: `${addDays(TODAY, -dayCount)}T23:30:00Z` });
}

function getStatusAfter(dayCount: number) {
  return listSiteStatuses({ 'abdomen-upper-left': makeLogDaysAgo(dayCount) }, [], TODAY)[0]!;
}

test.each([
  [-1, '0d'],
  [0, '0d'],
  [7, '7d'],
  [99, '99d'],
  [100, '99+'],
])('the marker after %i days reads %s', (dayCount, expected) => {
  expect(formatMarkerText(getStatusAfter(dayCount))).toBe(expected);
});

test.each([
  [0, 'Last used today'],
  [1, 'Last used yesterday'],
  [12, 'Last used 12 days ago'],
  [100, 'Last used Mar 22'],
])('the last use after %i days reads "%s"', (dayCount, expected) => {
  expect(formatLastUse(getStatusAfter(dayCount), TODAY)).toBe(expected);
});

test('a disabled site ranks after every enabled site', () => {
  const [disabledSite, ...enabledSites] = listSiteStatuses({}, ['abdomen-upper-left'], TODAY);
  expect(disabledSite?.rank).toBeGreaterThan(Math.max(...enabledSites.map(({ rank }) => rank)));
});

test('the map marks the site that the dose sheet prefills', () => {
  const lastLogsArbitrary = fc.dictionary(
    fc.constantFrom(...SITE_IDS),
    fc.nat(30).map(makeLogDaysAgo),
  );
  fc.assert(
    fc.property(lastLogsArbitrary, fc.subarray(SITE_IDS), (lastLogs, disabledSiteIds) => {
      const site = findSuggestedSite(listSiteStatuses(lastLogs, disabledSiteIds, TODAY));
      expect(site?.id ?? null).toBe(suggestSite(lastLogs, disabledSiteIds));
    }),
  );
});
