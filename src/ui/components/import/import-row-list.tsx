import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/models/amounts/dose-unit';
import { formatHealthValue } from '@/models/health/format-health';
import type { SkippedRow } from '@/models/import/row-error';
import type { ImportPlan, PlannedDose, PlannedWeight } from '@/models/import/types';
import type { UnitSystem } from '@/models/settings/settings';
import { getSiteLabel } from '@/models/sites/site';
import { joinDetails } from '@/models/text';
import { formatDate, formatClockTime } from '@/models/time/format-date';
import {
  AppText,
  listContentStyle,
  ListGroupItem,
  ListRow,
  SegmentedControl,
} from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

type PreviewRow = PlannedDose | PlannedWeight | SkippedRow;
type ListName = 'included' | 'skipped';

const EMPTY_MESSAGES = { included: 'No rows will come in.', skipped: 'No rows are left out.' };

function PreviewListRow({ row, units }: { row: PreviewRow; units: UnitSystem }): ReactElement {
  if ('reason' in row) return <ListRow title={`Line ${row.line}`} subtitle={row.reason} />;
  if ('entry' in row) {
    const { date, value } = row.entry;
    return (
      <ListRow
        title="Weight"
        subtitle={formatDate(date)}
        value={formatHealthValue('weight', value, units)}
      />
    );
  }
  const { localDate, takenAt, siteId, amount } = row.log;
  const timeText = joinDetails(formatDate(localDate), formatClockTime(takenAt));
  return (
    <ListRow
      title={row.compound.name}
      subtitle={siteId ? `${timeText}\n${getSiteLabel(siteId)}` : timeText}
      value={formatQuantity(amount, row.compound.doseUnit)}
    />
  );
}

type ImportRowListProps = {
  plan: ImportPlan | undefined;
  units: UnitSystem;
  /** Sections that scroll above the rows. */
  children: ReactNode;
};

/** The virtualised lists of the rows that an import includes and skips. */
export function ImportRowList({ plan, units, children }: ImportRowListProps): ReactElement {
  const [chosenListName, setChosenListName] = useState<ListName | null>(null);
  const includedRows = useMemo(() => (plan ? [...plan.doses, ...plan.weights] : []), [plan]);
  const skippedRows = plan?.skippedRows ?? [];
  const hasRows = includedRows.length + skippedRows.length > 0;
  const listName = chosenListName ?? (includedRows.length > 0 ? 'included' : 'skipped');
  const rows = listName === 'included' ? includedRows : skippedRows;

  const header = (
    <View style={styles.header}>
      {children}
      {hasRows && (
        <SegmentedControl<ListName>
          label="Rows"
          options={[
            { value: 'included', label: `Coming in (${includedRows.length})` },
            { value: 'skipped', label: `Left out (${skippedRows.length})` },
          ]}
          value={listName}
          onChange={setChosenListName}
        />
      )}
      {hasRows && rows.length === 0 && (
        <AppText color="textMuted" align="center">
          {EMPTY_MESSAGES[listName]}
        </AppText>
      )}
    </View>
  );
  return (
    <FlatList<PreviewRow>
      data={rows}
      contentContainerStyle={listContentStyle}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={rows.length}>
          <PreviewListRow row={item} units={units} />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl, paddingBottom: spacing.md } });
