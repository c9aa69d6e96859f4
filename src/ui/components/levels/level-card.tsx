import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatUnit } from '@/models/amounts/dose-unit';
import type { CompoundLevels } from '@/models/levels/compound-levels';
import type { LevelReading } from '@/models/levels/level-reading';
import { formatDuration } from '@/models/time/format-duration';
import { AppText, Card, Divider, interactionStyles } from '@/ui/components/base';
import { controlSizes, spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

import { LevelChart } from './level-chart';
import { LevelFigure } from './level-figure';
import { LevelStatisticsRow } from './level-statistics-row';

/** The height of a card at the default text size. A list reserves it while the card loads. */
export const LEVEL_CARD_HEIGHT = 406;

// Widths in points at the default text size.
const MAX_NUMBER_WIDTH = 100;
const UNIT_CHARACTER_WIDTH = 10;
const MIN_TITLE_WIDTH = 108;
const HORIZONTAL_INSETS = 2 * (spacing.page + spacing.lg) + spacing.sm;

function getFigureCaption({ latest, now }: CompoundLevels, reading: LevelReading | null): string {
  if (reading) return reading.isScheduled ? 'Estimate if taken' : 'Estimate';
  return latest.time === now ? 'Estimate now' : 'Estimate at end';
}

type LevelCardProps = { levels: CompoundLevels; onOpenCompound: () => void };

export function LevelCard({ levels, onOpenCompound }: LevelCardProps): ReactElement {
  const [reading, setReading] = useState<LevelReading | null>(null);
  const { width, fontScale } = useWindowSize();
  const { compound, latest, now } = levels;
  // The width is fixed, so that a changing figure never rewraps the name and moves the chart.
  const figureWidth =
    (MAX_NUMBER_WIDTH + UNIT_CHARACTER_WIDTH * formatUnit(compound.doseUnit).length) * fontScale;
  const isSideBySide = width - HORIZONTAL_INSETS - figureWidth >= MIN_TITLE_WIDTH * fontScale;
  return (
    <Card aria-label={compound.name} style={styles.card}>
      <View style={[styles.header, isSideBySide && styles.row]}>
        <Pressable
          role="button"
          accessibilityHint="Opens the compound"
          onPress={onOpenCompound}
          style={({ pressed }) => [
            styles.titles,
            isSideBySide && styles.column,
            pressed && interactionStyles.pressed,
          ]}
        >
          <AppText variant="subheading">{compound.name}</AppText>
          <AppText variant="caption" color="textMuted">
            Half-life {formatDuration(compound.halfLifeHours)}
          </AppText>
        </Pressable>
        <View style={isSideBySide && { width: figureWidth }}>
          <LevelFigure
            compound={compound}
            level={(reading ?? latest).level}
            caption={getFigureCaption(levels, reading)}
            align={isSideBySide ? 'right' : 'left'}
          />
        </View>
      </View>
      <LevelChart levels={levels} reading={reading} onReadingChange={setReading} />
      <View style={styles.statisticsHeader}>
        <AppText variant="caption" weight="medium" color="textMuted">
          {latest.time === now ? 'Estimates up to now' : 'Estimates in this range'}
        </AppText>
        <View style={styles.column}>
          <Divider />
        </View>
      </View>
      <LevelStatisticsRow levels={levels} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  statisticsHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  titles: { justifyContent: 'flex-end', gap: spacing.xs, minHeight: controlSizes.small },
});
