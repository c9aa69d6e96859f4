import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useSetSiteEnabled, useSiteLogs, useSiteStatuses } from '@/hooks/use-sites';
import { useToday } from '@/hooks/use-today';
import { SITES } from '@/models/sites/site';
import type { SiteStatus } from '@/models/sites/site-status';
import { LOG_PAGE_SIZE, LogHistoryList } from '@/providers/doses/log-history-list';
import { QueryBoundary } from '@/providers/query-boundary';
import { EmptyState, Screen } from '@/ui/components/base';
import { SiteHistoryHeader } from '@/ui/components/sites/site-history-header';

function SiteHistory({ site }: { site: SiteStatus }): ReactElement {
  const today = useToday();
  const setSiteEnabled = useSetSiteEnabled(site.id);
  const [limit, setLimit] = useState(LOG_PAGE_SIZE);
  const query = useSiteLogs(site.id, limit);
  return (
    <LogHistoryList
      query={query}
      onLimitChange={setLimit}
      showCompound
      showSite={false}
      header={
        <SiteHistoryHeader
          site={site}
          today={today}
          logCount={query.data?.logCount ?? 0}
          onEnabledChange={setSiteEnabled}
        />
      }
      emptyState={
        <EmptyState illustration="sites" message="Doses you log at this site appear here." />
      }
    />
  );
}

function UnknownSite(): ReactElement {
  return (
    <EmptyState
      illustration="notFound"
      title="Site not found"
      message="This link doesn’t lead to a site on the map."
      action={{ label: 'Go to Sites', onPress: () => router.dismissTo('/sites') }}
    />
  );
}

export default function SiteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSiteStatuses();
  return (
    <Screen
      title={SITES.find((site) => site.id === id)?.label}
      scroll={false}
      onBack={() => navigateBack('/sites')}
    >
      <QueryBoundary query={query}>
        {(sites) => {
          const status = sites.find((site) => site.id === id);
          return status ? <SiteHistory key={id} site={status} /> : <UnknownSite />;
        }}
      </QueryBoundary>
    </Screen>
  );
}
