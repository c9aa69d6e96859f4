import { countDaysBetween, type LocalDate } from '../time/local-date';
import { SITES, type Site, type SiteId } from './site';
import { getSiteShade, rankSites, type LastLogBySite, type SiteShade } from './site-rotation';

export type SiteStatus = Site & {
  shade: SiteShade;
  /** `dayCount` is in calendar days. `null` for a never-used site. */
  lastUse: { date: LocalDate; dayCount: number } | null;
  /** The index in the order of suggestion. Disabled sites come after all enabled ones. */
  rank: number;
  isSuggested: boolean;
  isDisabled: boolean;
};

/** Lists the status of every site on `today`, in site order. */
export function listSiteStatuses(
  lastLogs: LastLogBySite,
  disabledSiteIds: readonly SiteId[],
  today: LocalDate,
): SiteStatus[] {
  const rankedSiteIds = rankSites(lastLogs, disabledSiteIds);
  return SITES.map((site) => {
    const lastLog = lastLogs[site.id];
    const date = lastLog?.localDate;
    const isDisabled = disabledSiteIds.includes(site.id);
    return {
      ...site,
      shade: getSiteShade(lastLog, today),
      // After westward travel, a log's local date can be later than `today`.
      lastUse: date ? { date, dayCount: Math.max(0, countDaysBetween(date, today)) } : null,
      rank: isDisabled ? rankedSiteIds.length : rankedSiteIds.indexOf(site.id),
      isSuggested: site.id === rankedSiteIds[0],
      isDisabled,
    };
  });
}

/** Returns `undefined` when every site is disabled. */
export function findSuggestedSite(sites: readonly SiteStatus[]): SiteStatus | undefined {
  return sites.find((site) => site.isSuggested);
}
