import type { ReactElement } from 'react';

import { formatLastUse } from '@/models/sites/format-site';
import type { SiteStatus } from '@/models/sites/site-status';
import { joinDetails } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { ListGroup, ListRow } from '@/ui/components/base';

import { SiteThumbnail } from './site-thumbnail';

type NextSiteCardProps = { site: SiteStatus; today: LocalDate; onPress: () => void };

export function NextSiteCard({ site, today, onPress }: NextSiteCardProps): ReactElement {
  const lastUse = formatLastUse(site, today);
  return (
    <ListGroup>
      <ListRow
        aria-label={`Next site: ${site.label}, ${lastUse}`}
        leading={<SiteThumbnail site={site} />}
        title={site.label}
        subtitle={joinDetails('Next site', lastUse)}
        onPress={onPress}
      />
    </ListGroup>
  );
}
