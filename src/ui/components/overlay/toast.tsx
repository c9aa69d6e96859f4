import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  interactionStyles,
  TAB_BAR_HEIGHT,
  useAnnouncement,
  type ButtonAction,
} from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { controlSizes, motion, cornerRadii, spacing } from '@/ui/tokens';

type ToastProps = { message: string; action?: Pick<ButtonAction, 'label' | 'onPress'> };

/** Floats above the tab bar. Render it last in the root view; its owner sets the timeout. */
export function Toast({ message, action }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.container, { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.page }]}
    >
      <Animated.View entering={FadeInDown.duration(motion.fast)} style={styles.toast}>
        <AppText variant="label" color="onInverse" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && interactionStyles.pressed]}
          >
            <AppText variant="label" weight="semibold" color="inverseAccent">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.page, right: spacing.page },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: controlSizes.medium,
    borderRadius: cornerRadii.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
