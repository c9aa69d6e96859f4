import type { ReactElement } from 'react';

import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { formatInlineDay } from '@/models/doses/format-dose';
import { getSiteLabel, SITE_IDS, type SiteId } from '@/models/sites/site';
import { joinDetails } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { RadioRow } from '@/ui/components/base';

import { ExpandableRow } from './expandable-row';

type DoseSiteRowProps = {
  data: Pick<DoseSheetData, 'lastLogBySite' | 'disabledSiteIds' | 'suggestedSiteId'>;
  today: LocalDate;
  value: SiteId | null;
  onChange: (siteId: SiteId | null) => void;
};

export function DoseSiteRow({ data, today, value, onChange }: DoseSiteRowProps): ReactElement {
  function describeSite(siteId: SiteId | null): { title: string; subtitle?: string } {
    if (siteId === null) return { title: 'No site' };
    const lastLog = data.lastLogBySite[siteId];
    return {
      title: getSiteLabel(siteId),
      subtitle: joinDetails(
        siteId === data.suggestedSiteId && 'Suggested',
        lastLog ? `Last used ${formatInlineDay(lastLog.localDate, today)}` : 'Never used',
      ),
    };
  }

  return (
    <ExpandableRow
      icon="site"
      label="Site"
      {...describeSite(value)}
      renderOptions={(collapseRow) =>
        [...SITE_IDS, null].map((siteId) => (
          <RadioRow
            key={siteId}
            {...describeSite(siteId)}
            selected={siteId === value}
            onSelect={() => {
              onChange(siteId);
              collapseRow();
            }}
          />
        ))
      }
    />
  );
}
