import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DataSummary } from '@/models/snapshot/data-summary';
import { formatCount } from '@/models/text';
import { formatDate, formatDateTime } from '@/models/time/format-date';
import { AppText } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';

type DataComparisonProps = {
  /** `null` if the stored data cannot be read. */
  local: DataSummary | null;
  incoming: DataSummary;
  incomingTitle: string;
  /** The instant at which the incoming data was saved. */
  savedAt: string;
};

function describeSummary(summary: DataSummary): string[] {
  const counts = [
    formatCount(summary.compoundCount, 'compound'),
    formatCount(summary.doseLogCount, 'dose log'),
    formatCount(summary.healthEntryCount, 'health entry', 'health entries'),
  ].join(', ');
  if (summary.lastEntryDate === null) return [counts];
  return [counts, `Last entry ${formatDate(summary.lastEntryDate)}`];
}

function SummaryPanel({ title, lines }: { title: string; lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.panel}>
      <AppText weight="semibold">{title}</AppText>
      {lines.map((line) => (
        <AppText key={line} variant="label" weight="regular">
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** Shows the stored data beside the data that would replace it. */
export function DataComparison({
  local,
  incoming,
  incomingTitle,
  savedAt,
}: DataComparisonProps): ReactElement {
  const styles = useStyles();
  const savedText = `Saved ${formatDateTime(savedAt)}`;
  return (
    <View style={styles.panels}>
      <SummaryPanel
        title="On this phone now"
        lines={local ? describeSummary(local) : ['Can’t be read in full']}
      />
      <SummaryPanel title={incomingTitle} lines={[...describeSummary(incoming), savedText]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panels: { gap: spacing.sm },
  panel: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: cornerRadii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
