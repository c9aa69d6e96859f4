import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { CompoundColor } from '@/models/protocol/compound';
import { Icon, type IconName } from '@/ui/icons';
import { createStyles, useTheme } from '@/ui/theme';
import { controlSizes, iconSizes, cornerRadii, spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

import { AppText } from './app-text';
import { interactionStyles } from './interaction-styles';

export type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** Adds a legend dot and tints the selected chip. */
  compoundColor?: CompoundColor;
  disabled?: boolean;
  'aria-label'?: string;
};

const MAX_LABEL_WIDTH_RATIO = 0.72;

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  compoundColor,
  disabled = false,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const { colors, compoundColors } = useTheme();
  const styles = useStyles();
  const tint = compoundColor && compoundColors[compoundColor];
  const foreground = selected ? (tint?.strong ?? colors.onAccent) : colors.text;
  // In a scrolling row, nothing else stops a long label from outgrowing the screen.
  const maxLabelWidth = useWindowSize().width * MAX_LABEL_WIDTH_RATIO;
  const selectedStyle = {
    backgroundColor: tint?.soft ?? colors.accent,
    borderColor: tint?.strong ?? colors.accent,
  };
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        selected && selectedStyle,
        pressed && interactionStyles.pressed,
        disabled && interactionStyles.disabled,
      ]}
    >
      {tint && (
        <View
          style={[
            styles.dot,
            { borderColor: tint.strong },
            selected && { backgroundColor: tint.strong },
          ]}
        />
      )}
      {icon && <Icon name={icon} size={iconSizes.small} tint={foreground} />}
      <AppText
        variant="label"
        style={[styles.label, { color: foreground, maxWidth: maxLabelWidth }]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

type ChipRowProps = {
  children: ReactNode;
  /** Scrolls one line of chips out to the page's edges instead of wrapping. */
  scroll?: boolean;
  role?: 'group' | 'radiogroup';
  label?: string;
};

export function ChipRow({
  children,
  scroll = false,
  role = 'group',
  label,
}: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={scroll ? styles.scrollingRow : styles.wrappingRow}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: controlSizes.small,
    minWidth: controlSizes.small,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  dot: { width: spacing.md, height: spacing.md, borderRadius: cornerRadii.pill, borderWidth: 2 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollingRow: { marginHorizontal: -spacing.page },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
