import type { ReactElement } from 'react';

import { formatSiteDetails } from '@/models/sites/format-site';
import type { SiteId } from '@/models/sites/site';
import type { SiteStatus } from '@/models/sites/site-status';
import type { LocalDate } from '@/models/time/local-date';
import { ListGroup, ListRow, Section } from '@/ui/components/base';

import { SiteMarker } from './site-marker';

type RotationSectionProps = {
  sites: readonly SiteStatus[];
  today: LocalDate;
  onSitePress: (siteId: SiteId) => void;
};

export function RotationSection({ sites, today, onSitePress }: RotationSectionProps): ReactElement {
  const rankedSites = [...sites].sort((first, second) => first.rank - second.rank);
  return (
    <Section title="Rotation" description="Longest rested first, across all your compounds.">
      <ListGroup>
        {rankedSites.map((site) => (
          <ListRow
            key={site.id}
            leading={<SiteMarker site={site} />}
            title={site.label}
            subtitle={formatSiteDetails(site, today)}
            onPress={() => onSitePress(site.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
