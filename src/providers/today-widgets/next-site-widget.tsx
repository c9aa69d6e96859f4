import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProtocol } from '@/hooks/use-protocol';
import { useSiteStatuses } from '@/hooks/use-sites';
import { useToday } from '@/hooks/use-today';
import { listActiveCompounds } from '@/models/protocol/compound-status';
import { findSuggestedSite } from '@/models/sites/site-status';
import { Section } from '@/ui/components/base';
import { NextSiteCard } from '@/ui/components/sites/next-site-card';

/** Renders nothing without an active injected compound, or when every site is disabled. */
export function NextSiteWidget(): ReactElement | null {
  const today = useToday();
  const compounds = listActiveCompounds(useProtocol(), today);
  const site = findSuggestedSite(useSiteStatuses().data ?? []);
  if (!site || !compounds.some(({ route }) => route === 'injection')) return null;
  return (
    <Section title="Next site">
      <NextSiteCard site={site} today={today} onPress={() => router.navigate('/sites')} />
    </Section>
  );
}
