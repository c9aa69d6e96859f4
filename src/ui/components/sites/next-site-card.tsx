import type { ReactElement } from 'react';

import { formatLastUse, formatSiteDetails } from '@/models/sites/format-site';
import type { SiteStatus } from '@/models/sites/site-status';
import type { LocalDate } from '@/models/time/local-date';
import { ListGroup, ListRow } from '@/ui/components/base';

import { SiteThumbnail } from './site-thumbnail';

type NextSiteCardProps = { site: SiteStatus; today: LocalDate; onPress: () => void };

export function NextSiteCard({ site, today, onPress }: NextSiteCardProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        aria-label={`Next site: ${site.label}, ${formatLastUse(site, today)}`}
        leading={<SiteThumbnail site={site} />}
        title={site.label}
        subtitle={formatSiteDetails(site, today)}
        onPress={onPress}
      />
    </ListGroup>
  );
}
