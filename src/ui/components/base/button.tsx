import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/ui/icons';
import { createStyles, useTheme } from '@/ui/theme';
import { controlSizes, spacing, type ColorName } from '@/ui/tokens';

import { AppText } from './app-text';
import { interactionStyles } from './interaction-styles';

export type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

/** The props of a button that another component lays out. */
export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
};

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  size?: keyof typeof controlSizes;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = labelColors[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        styles[size],
        pressed && interactionStyles.pressed,
        disabled && interactionStyles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon name={icon} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    // A pill with one line of text, and a rounded rectangle with more.
    borderRadius: controlSizes.large / 2,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSoft },
  quiet: { backgroundColor: 'transparent' },
  danger: { backgroundColor: colors.dangerSoft },
  small: { minHeight: controlSizes.small, paddingHorizontal: spacing.lg },
  medium: { minHeight: controlSizes.medium, paddingHorizontal: spacing.page },
  large: { minHeight: controlSizes.large, paddingHorizontal: spacing.xl },
}));
