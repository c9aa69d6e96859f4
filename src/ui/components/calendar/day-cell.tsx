import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { LocalDate } from '@/models/time/local-date';
import { AppText } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, cornerRadii, spacing } from '@/ui/tokens';

import { COLUMN_COUNT } from './grid-layout';

type DayCellProps = {
  date: LocalDate;
  label: string;
  height: number;
  isToday: boolean;
  hasFlip: boolean;
  onPress: (date: LocalDate) => void;
};

/** A day's press target and number. Its bars are drawn by the grid. */
export function DayCell({
  date,
  label,
  height,
  isToday,
  hasFlip,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(date)}
      style={({ pressed }) => [styles.cell, { height }, pressed && styles.pressed]}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isToday ? 'onAccent' : 'text'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.number, isToday && styles.today]}
      >
        {Number(date.slice(-2))}
      </AppText>
      {hasFlip && <View style={styles.flip} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Rounded down, so that floating-point error cannot wrap the last column.
  cell: {
    width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%`,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: cornerRadii.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  number: { minWidth: 26, paddingVertical: 1 },
  today: { overflow: 'hidden', borderRadius: cornerRadii.pill, backgroundColor: colors.accent },
  flip: {
    position: 'absolute',
    top: 11,
    left: 4,
    width: 6,
    height: 6,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
}));
