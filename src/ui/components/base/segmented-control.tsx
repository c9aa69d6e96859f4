import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, controlSizes, cornerRadii, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { interactionStyles } from './interaction-styles';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. It is not drawn. */
  label: string;
  options: readonly { value: Value; label: string; 'aria-label'?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, disabled && interactionStyles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option['aria-label'] ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && interactionStyles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: cornerRadii.xl,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: controlSizes.small,
    minHeight: controlSizes.small,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: cornerRadii.lg,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
}));
