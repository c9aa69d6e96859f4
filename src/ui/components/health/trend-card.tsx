import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { max, mean, min } from 'simple-statistics';

import { formatHealthValue } from '@/models/health/format-health';
import { formatCount } from '@/models/text';
import { AppText, Card, EmptyState } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { TrendChart, type TrendChartProps } from './trend-chart';

const STATISTICS = [
  { label: 'Average', computeValue: mean },
  { label: 'Lowest', computeValue: min },
  { label: 'Highest', computeValue: max },
];

export function TrendCard(props: TrendChartProps): ReactElement {
  const { measure, points, units } = props;
  if (points.length === 0) {
    return (
      <EmptyState
        compact
        illustration="healthDay"
        message="No entries in this period. Add one, or choose a longer period."
      />
    );
  }
  const values = points.map(({ value }) => value);
  return (
    <Card>
      <View style={styles.statistics}>
        {STATISTICS.map(({ label, computeValue }) => (
          <View key={label} accessible>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText weight="semibold">
              {formatHealthValue(measure, computeValue(values), units)}
            </AppText>
          </View>
        ))}
      </View>
      <TrendChart {...props} />
      <AppText variant="caption" color="textMuted">
        From {formatCount(points.length, 'day')} with an entry.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
