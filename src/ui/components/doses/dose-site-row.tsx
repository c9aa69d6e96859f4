import type { ReactElement } from 'react';

import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { formatSiteDetails } from '@/models/sites/format-site';
import type { SiteId } from '@/models/sites/site';
import { listSiteStatuses } from '@/models/sites/site-status';
import type { LocalDate } from '@/models/time/local-date';
import { Divider, RadioRow } from '@/ui/components/base';
import { SiteMap } from '@/ui/components/sites/site-map';

import { ExpandableRow } from './expandable-row';

const NO_SITE_LABEL = 'No site';

type DoseSiteRowProps = {
  data: Pick<DoseSheetData, 'lastLogBySite' | 'disabledSiteIds'>;
  today: LocalDate;
  value: SiteId | null;
  onChange: (siteId: SiteId | null) => void;
};

export function DoseSiteRow({ data, today, value, onChange }: DoseSiteRowProps): ReactElement {
  const sites = listSiteStatuses(data.lastLogBySite, data.disabledSiteIds, today);
  const selectedSite = sites.find((site) => site.id === value);

  function renderOptions(collapseRow: () => void): ReactElement {
    function selectSite(siteId: SiteId | null): void {
      onChange(siteId);
      collapseRow();
    }
    return (
      <>
        <SiteMap
          variant="picker"
          sites={sites}
          today={today}
          selectedSite={selectedSite}
          onSitePress={selectSite}
        />
        <Divider inset />
        <RadioRow
          title={NO_SITE_LABEL}
          selected={value === null}
          onSelect={() => selectSite(null)}
        />
      </>
    );
  }

  return (
    <ExpandableRow
      icon="site"
      label="Site"
      title={selectedSite?.label ?? NO_SITE_LABEL}
      subtitle={selectedSite && formatSiteDetails(selectedSite, today)}
      renderOptions={renderOptions}
    />
  );
}
