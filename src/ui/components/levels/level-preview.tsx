import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompoundLevels } from '@/models/levels/compound-levels';
import { formatLevel, formatTimeSpan } from '@/models/levels/format-level';
import type { Compound } from '@/models/protocol/compound';
import { AppText, Divider, ListRow } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { LevelFigure } from './level-figure';
import { LevelSparkline } from './level-sparkline';

/** The height of a LevelPreview at the default text size. A page reserves it while loading. */
export const LEVEL_PREVIEW_HEIGHT = 149;

/** The level now above a small curve, for a compound's page. */
export function LevelPreview({ levels }: { levels: CompoundLevels }): ReactElement {
  return (
    <>
      <Divider />
      <View style={styles.header}>
        <LevelFigure
          compound={levels.compound}
          level={levels.latest.level}
          caption="Estimate now"
        />
        <AppText variant="caption" color="textMuted">
          {formatTimeSpan(levels.curve, levels.now)}
        </AppText>
      </View>
      <LevelSparkline levels={levels} height={72} />
    </>
  );
}

type LevelRowProps = {
  compound: Compound;
  levels: CompoundLevels | undefined;
  /** Replaces the level while `levels` is undefined. */
  fallbackText: string;
  onPress: () => void;
};

/** A compound's name, small curve and level now. */
export function LevelRow({ compound, levels, fallbackText, onPress }: LevelRowProps): ReactElement {
  return (
    <ListRow
      title={compound.name}
      subtitle={
        levels
          ? `${formatLevel(levels.latest.level, levels.compound.doseUnit)} estimate`
          : fallbackText
      }
      trailing={
        <View style={styles.sparkline}>
          {levels && <LevelSparkline levels={levels} height={40} />}
        </View>
      }
      showChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  sparkline: { width: 104 },
});
