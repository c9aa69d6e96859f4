import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, interactionStyles } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, controlSizes, cornerRadii, spacing } from '@/ui/tokens';

export type RatingOptionsProps = {
  label: string;
  /** The label of rating `n` is at index `n - 1`. */
  stepLabels: readonly string[];
  value: number | undefined;
  onChange: (rating: number) => void;
};

/** A row of radio buttons, one per step of a scale that starts at 1. */
export function RatingOptions({
  label,
  stepLabels,
  value,
  onChange,
}: RatingOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={`${label} options`} style={styles.row}>
      {stepLabels.map((stepLabel, index) => {
        const rating = index + 1;
        const isSelected = rating === value;
        return (
          <Pressable
            key={rating}
            role="radio"
            aria-label={`${rating} ${stepLabel}`}
            aria-checked={isSelected}
            onPress={() => onChange(rating)}
            style={({ pressed }) => [
              styles.option,
              isSelected && styles.selected,
              pressed && interactionStyles.pressed,
            ]}
          >
            <AppText variant="subheading" color={isSelected ? 'onAccent' : 'text'}>
              {rating}
            </AppText>
            <AppText
              variant="caption"
              align="center"
              color={isSelected ? 'onAccent' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {stepLabel}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    minHeight: controlSizes.large,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
