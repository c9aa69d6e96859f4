import fc from 'fast-check';

import { SITE_IDS, type SiteId } from '@/models/sites/site';
import { getSiteShade, rankSites, suggestSite } from '@/models/sites/site-rotation';
import { addDays } from '@/models/time/local-date';

import { makeDoseLog } from '../../support/builders';

/** Uses each site once, an hour apart, in the given order. */
function makeLastLogs(siteIds: SiteId[]) {
  return Object.fromEntries(
    siteIds.map((siteId, index) => [
      siteId,
      makeDoseLog({ siteId, takenAt: new Date(2027, 0, 1, index).toISOString() }),
    ]),
  );
}

test('enabled sites rank never-used first in site order, then by oldest use', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(SITE_IDS), fc.subarray(SITE_IDS), (usedIds, disabledIds) => {
      const unusedIds = SITE_IDS.filter((id) => !usedIds.includes(id));
      const expected = [...unusedIds, ...usedIds].filter((id) => !disabledIds.includes(id));

      expect(rankSites(makeLastLogs(usedIds), disabledIds)).toEqual(expected);
    }),
  );
});

test('the only unused site is suggested', () => {
  const lastLogs = makeLastLogs(SITE_IDS.filter((id) => id !== 'thigh-left'));

  expect(suggestSite(lastLogs, [])).toBe('thigh-left');
});

test('nothing is suggested when every site is disabled', () => {
  expect(suggestSite({}, SITE_IDS)).toBeNull();
});

test.each([
  { shade: 'dark', min: 0, max: 2 },
  { shade: 'medium', min: 3, max: 6 },
  { shade: 'light', min: 7, max: 30 },
])('$min to $max calendar days after any time of day is $shade', ({ shade, min, max }) => {
  fc.assert(
    fc.property(fc.integer({ min, max }), fc.nat(23), (dayCount, hour) => {
      const log = makeDoseLog({ takenAt: new Date(2027, 0, 1, hour, 59).toISOString() });

      expect(getSiteShade(log, addDays('2027-01-01', dayCount))).toBe(shade);
    }),
  );
});
