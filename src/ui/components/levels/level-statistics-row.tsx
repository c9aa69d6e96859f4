import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { DoseUnit } from '@/models/amounts/dose-unit';
import type { CompoundLevels } from '@/models/levels/compound-levels';
import { formatExtremeTime, formatLevel } from '@/models/levels/format-level';
import { capitalizeText } from '@/models/text';
import { AppText } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

import { LevelText } from './level-figure';
import { ExtremeMarker, TypicalLine } from './level-markers';

const LEGEND_SIZE = 14;
const LEGEND_CENTER = LEGEND_SIZE / 2;
const MIN_COLUMN_WIDTH = 72;

type StatisticProps = {
  label: string;
  level: number;
  unit: DoseUnit;
  detail: string;
  legend: ReactNode;
};

function Statistic({ label, level, unit, detail, legend }: StatisticProps): ReactElement {
  const { fontScale } = useWindowSize();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} estimate: ${formatLevel(level, unit)}, ${detail}`}
      style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
    >
      <View style={styles.label}>
        <Svg width={LEGEND_SIZE} height={LEGEND_SIZE}>
          {legend}
        </Svg>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
      <LevelText level={level} unit={unit} weight="semibold" />
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    </View>
  );
}

/** The peak, trough and typical level as text. It is also the legend of their markers. */
export const LevelStatisticsRow = memo(function LevelStatisticsRow({
  levels: { statistics, compound, windowSize },
}: {
  levels: CompoundLevels;
}): ReactElement {
  if (!statistics) {
    return (
      <AppText variant="label" color="textMuted">
        This is before your first logged dose.
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      {(['peak', 'trough'] as const).map((kind) => (
        <Statistic
          key={kind}
          label={capitalizeText(kind)}
          level={statistics[kind].level}
          unit={compound.doseUnit}
          detail={formatExtremeTime(statistics[kind].time, windowSize)}
          legend={<ExtremeMarker kind={kind} point={[LEGEND_CENTER, LEGEND_CENTER]} />}
        />
      ))}
      <Statistic
        label="Typical"
        level={statistics.typicalLevel}
        unit={compound.doseUnit}
        detail="Average"
        legend={<TypicalLine left={2} right={LEGEND_SIZE} y={LEGEND_CENTER} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, gap: spacing.xxs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
