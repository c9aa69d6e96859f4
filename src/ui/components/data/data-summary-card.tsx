import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DataSummary } from '@/models/snapshot/data-summary';
import { formatCount } from '@/models/text';
import { AppText, Card, Decoration } from '@/ui/components/base';
import { Illustration } from '@/ui/illustrations';
import { spacing } from '@/ui/tokens';

type DataSummaryCardProps = { summary: DataSummary | undefined; exportStatus: string | undefined };

export function DataSummaryCard({ summary, exportStatus }: DataSummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Decoration>
        <Illustration name="data" width={96} />
      </Decoration>
      <View style={styles.texts}>
        <AppText weight="semibold">{exportStatus}</AppText>
        {summary && (
          <AppText variant="caption" color="textMuted">
            {[
              formatCount(summary.compoundCount, 'compound'),
              formatCount(summary.doseLogCount, 'dose'),
              formatCount(summary.healthEntryCount, 'health entry', 'health entries'),
            ].join('\n')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
