import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { CalendarLane } from '@/models/calendar/calendar-month';
import { AppText, Divider } from '@/ui/components/base';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { LaneDrawing } from './lane-drawing';
import type { LaneSymbol } from './lane-shapes';

type LegendEntry = { symbol: LaneSymbol; label: string };

const SYMBOL_ENTRIES: LegendEntry[] = [
  { symbol: 'on', label: 'On-phase' },
  { symbol: 'off', label: 'Off-phase' },
  { symbol: 'flip', label: 'Phase changes' },
  { symbol: 'logged', label: 'Logged' },
  { symbol: 'skipped', label: 'Skipped' },
  { symbol: 'missed', label: 'Missed' },
  { symbol: 'planned', label: 'Due' },
];

const SAMPLE_BOX = { x: 1, y: 7, width: 16, height: 7 };

const LegendItem = memo(function LegendItem({
  symbol,
  label,
  color,
}: LegendEntry & { color: string }): ReactElement {
  return (
    <View style={styles.item}>
      <View aria-hidden>
        <Svg width={18} height={14}>
          <LaneDrawing symbols={[{ symbol, box: SAMPLE_BOX }]} color={color} />
        </Svg>
      </View>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

/** Explains the grid's symbols, and names its bars from top to bottom. */
export function CalendarLegend({ lanes }: { lanes: readonly CalendarLane[] }): ReactElement {
  const { colors, compoundColors } = useTheme();
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      <View style={styles.items}>
        {SYMBOL_ENTRIES.map((entry) => (
          <LegendItem key={entry.symbol} {...entry} color={colors.textMuted} />
        ))}
      </View>
      {lanes.length > 1 && (
        <>
          <Divider />
          <View style={styles.items}>
            <AppText variant="caption" weight="medium">
              Top to bottom
            </AppText>
            {lanes.map(({ compound: { id, name, color } }) => (
              <LegendItem
                key={id}
                symbol="logged"
                label={name}
                color={compoundColors[color].strong}
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.md },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
