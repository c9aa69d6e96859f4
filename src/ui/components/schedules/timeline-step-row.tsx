import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatQuantity } from '@/models/amounts/dose-unit';
import type { TimelineStep } from '@/models/compounds/schedule-timeline';
import type { Compound } from '@/models/protocol/compound';
import {
  formatCycle,
  formatDoseStep,
  formatScheduleDates,
  formatTiming,
} from '@/models/protocol/format-schedule';
import type { Schedule } from '@/models/protocol/schedule';
import { joinDetails } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Badge, IconButton } from '@/ui/components/base';
import { createStyles, useTheme } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';

type TimelineStepRowProps = {
  step: TimelineStep;
  /** The row that the card's heading describes. A step repeats only the timing that differs. */
  headingRow: Schedule;
  compound: Compound;
  today: LocalDate;
  isLast: boolean;
  onOpenOptions: () => void;
};

export function TimelineStepRow({
  step: { row, period },
  headingRow,
  compound,
  today,
  isLast,
  onOpenOptions,
}: TimelineStepRowProps): ReactElement {
  const styles = useStyles();
  const { strong } = useTheme().compoundColors[compound.color];
  const caption = joinDetails(
    formatScheduleDates(row, today),
    formatTiming(row) !== formatTiming(headingRow) && formatTiming(row),
    formatCycle(row) !== formatCycle(headingRow) && (formatCycle(row) ?? 'No cycle'),
  );
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            period === 'past' ? styles.pastDot : { borderColor: strong },
            period === 'current' && { backgroundColor: strong },
          ]}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <View style={styles.titleRow}>
          <AppText
            tabular
            weight={period === 'current' ? 'semibold' : 'medium'}
            color={period === 'past' ? 'textMuted' : 'text'}
          >
            {formatQuantity(row.doseAmount, compound.doseUnit)}
          </AppText>
          {period === 'current' && <Badge label="Now" tone="accent" />}
          {period === 'planned' && <Badge label="Planned" />}
        </View>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      {period === 'planned' && (
        <IconButton
          icon="more"
          color="textMuted"
          label={`Options for ${formatDoseStep(row, compound.doseUnit, today)}`}
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
}

const DOT_SIZE = 12;

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: DOT_SIZE / 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: cornerRadii.pill, borderWidth: 2 },
  pastDot: { borderColor: colors.border, backgroundColor: colors.border },
  line: { flex: 1, width: 2, borderRadius: cornerRadii.pill, backgroundColor: colors.divider },
  texts: { flex: 1, gap: spacing.xxs },
  spaced: { paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
