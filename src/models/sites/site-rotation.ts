import { sortBy } from '../collections';
import type { DoseLog } from '../doses/dose-log';
import { countDaysBetween, type LocalDate } from '../time/local-date';
import { SITE_IDS, type SiteId } from './site';

/** The latest log at each site, across all compounds. A never-used site has no entry. */
export type LastLogBySite = Partial<Record<SiteId, DoseLog>>;

export type SiteShade = 'dark' | 'medium' | 'light';

/** Lists the enabled sites by oldest last use: never-used sites first, ties in site order. */
export function rankSites(lastLogs: LastLogBySite, disabledSiteIds: readonly SiteId[]): SiteId[] {
  const enabledSiteIds = SITE_IDS.filter((siteId) => !disabledSiteIds.includes(siteId));
  return sortBy(enabledSiteIds, (siteId) => lastLogs[siteId]?.takenAt ?? '');
}

/** Returns `null` when every site is disabled. */
export function suggestSite(
  lastLogs: LastLogBySite,
  disabledSiteIds: readonly SiteId[],
): SiteId | null {
  return rankSites(lastLogs, disabledSiteIds)[0] ?? null;
}

export function getSiteShade(lastLog: DoseLog | undefined, today: LocalDate): SiteShade {
  if (!lastLog) return 'light';
  const daysSinceUse = countDaysBetween(lastLog.localDate, today);
  if (daysSinceUse <= 2) return 'dark';
  return daysSinceUse <= 6 ? 'medium' : 'light';
}
