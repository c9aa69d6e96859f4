import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSiteStatuses } from '@/hooks/use-sites';
import { useToday } from '@/hooks/use-today';
import type { SiteId } from '@/models/sites/site';
import { findSuggestedSite, type SiteStatus } from '@/models/sites/site-status';
import { QueryBoundary } from '@/providers/query-boundary';
import { Banner, Card, Deferred, Screen } from '@/ui/components/base';
import { NextSiteCard } from '@/ui/components/sites/next-site-card';
import { RotationSection } from '@/ui/components/sites/rotation-section';
import { SiteMap } from '@/ui/components/sites/site-map';
import { spacing } from '@/ui/tokens';

function openSite(id: SiteId): void {
  router.push({ pathname: '/site/[id]', params: { id } });
}

function SitesContent({ sites }: { sites: SiteStatus[] }): ReactElement {
  const today = useToday();
  const suggestedSite = findSuggestedSite(sites);
  return (
    <>
      <View style={styles.overview}>
        {suggestedSite ? (
          <NextSiteCard
            site={suggestedSite}
            today={today}
            onPress={() => openSite(suggestedSite.id)}
          />
        ) : (
          <Banner icon="info" message="Every site is switched off. Tap one to switch it back on." />
        )}
        <Card padded={false}>
          <SiteMap variant="overview" sites={sites} today={today} onSitePress={openSite} />
        </Card>
      </View>
      <Deferred>
        <RotationSection sites={sites} today={today} onSitePress={openSite} />
      </Deferred>
    </>
  );
}

export default function SitesRoute(): ReactElement {
  const query = useSiteStatuses();
  const isEmpty = query.data?.every((site) => site.lastUse === null);
  return (
    <Screen
      title="Sites"
      subtitle={isEmpty ? 'Log an injection to shade its site' : 'Days since each site was used'}
    >
      <QueryBoundary query={query}>{(sites) => <SitesContent sites={sites} />}</QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md } });
