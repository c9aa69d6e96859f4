import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { controlSizes, cornerRadii, type ColorName } from '@/ui/tokens';

import { interactionStyles } from './interaction-styles';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'quiet' | 'surface' | 'secondary' | 'primary';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const iconColors = {
  quiet: 'textMuted',
  surface: 'text',
  secondary: 'accent',
  primary: 'onAccent',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'quiet',
  color,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && interactionStyles.pressed,
        disabled && interactionStyles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? iconColors[variant]} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: controlSizes.small,
    height: controlSizes.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
  quiet: { backgroundColor: 'transparent' },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  secondary: { backgroundColor: colors.accentSoft },
  primary: { backgroundColor: colors.accent },
}));
