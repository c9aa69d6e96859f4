import type { UseQueryResult } from '@tanstack/react-query';

import type { LatestLogs } from '@/models/doses/dose-log';
import type { SiteId } from '@/models/sites/site';
import { listSiteStatuses, type SiteStatus } from '@/models/sites/site-status';
import { readLastLogBySite, readLatestSiteLogs } from '@/storage/doses/log-summary-repository';

import { QUERY_KEYS } from './query-keys';
import { useUpdateSettings } from './use-settings';
import { useStoreQuery } from './store/use-store-query';

export function useSiteStatuses(): UseQueryResult<SiteStatus[]> {
  return useStoreQuery(QUERY_KEYS.siteStatuses, async (reader, { today }) =>
    listSiteStatuses(await readLastLogBySite(reader), reader.settings.disabledSiteIds, today),
  );
}

export function useSiteLogs(siteId: SiteId, limit: number): UseQueryResult<LatestLogs> {
  return useStoreQuery(
    QUERY_KEYS.siteLogs(siteId, limit),
    (reader) => readLatestSiteLogs(reader, siteId, limit),
    { keepPreviousResult: true },
  );
}

export function useSetSiteEnabled(siteId: SiteId): (isEnabled: boolean) => void {
  const updateSettings = useUpdateSettings();
  return (isEnabled) =>
    updateSettings(({ disabledSiteIds }) => {
      const otherSiteIds = disabledSiteIds.filter((id) => id !== siteId);
      return { disabledSiteIds: isEnabled ? otherSiteIds : [...otherSiteIds, siteId] };
    });
}
