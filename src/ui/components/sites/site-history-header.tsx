import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLastUse } from '@/models/sites/format-site';
import type { SiteStatus } from '@/models/sites/site-status';
import { capitalizeText, formatCount, joinDetails } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { ListGroup, ListRow, SectionHeader, SwitchRow } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { SiteThumbnail } from './site-thumbnail';

type SiteHistoryHeaderProps = {
  site: SiteStatus;
  today: LocalDate;
  logCount: number;
  onEnabledChange: (isEnabled: boolean) => void;
};

export function SiteHistoryHeader({
  site,
  today,
  logCount,
  onEnabledChange,
}: SiteHistoryHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <ListGroup>
        <ListRow
          leading={<SiteThumbnail site={site} />}
          title={formatLastUse(site, today)}
          subtitle={joinDetails(
            site.isSuggested && 'Suggested',
            `${capitalizeText(site.side)} of the body`,
          )}
        />
        <SwitchRow
          title="Use in rotation"
          subtitle="When off, this site is never suggested."
          value={!site.isDisabled}
          onChange={onEnabledChange}
        />
      </ListGroup>
      {logCount > 0 && <SectionHeader title="History" detail={formatCount(logCount, 'dose')} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl, paddingBottom: spacing.md } });
