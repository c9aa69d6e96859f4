import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';

import { interactionStyles } from './interaction-styles';

type CardProps = {
  children: ReactNode;
  variant?: 'surface' | 'accent' | 'sand';
  padded?: boolean;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'surface',
  padded = true,
  onPress,
  'aria-label': accessibleName,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];
  if (!onPress) {
    return (
      <View
        role={accessibleName ? 'group' : undefined}
        aria-label={accessibleName}
        style={cardStyle}
      >
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && interactionStyles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { borderRadius: cornerRadii.lg, borderCurve: 'continuous' },
  padded: { padding: spacing.lg, gap: spacing.md },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  accent: { backgroundColor: colors.accentSoft },
  sand: { backgroundColor: colors.sand },
}));
