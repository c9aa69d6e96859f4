import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, type ButtonAction, type ButtonVariant } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

export type DialogAction = ButtonAction & { variant?: ButtonVariant };

type DialogProps = {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stacked in order. Without a `variant`, the first is primary and the others are quiet. */
  actions: readonly DialogAction[];
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
};

/** A native Modal has its own window, so the dialog is drawn above an open Sheet. */
export function Dialog({ title, message, children, actions, onClose }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useIsLargeText() ? spacing.md : spacing.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingHorizontal, paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.dialog, { paddingHorizontal }]}
          >
            <View style={styles.group}>
              <AppText role="heading" aria-level={2} variant="heading">
                {title}
              </AppText>
              {message ? <AppText color="textMuted">{message}</AppText> : null}
            </View>
            {children}
            <View style={styles.group}>
              {actions.map((action, index) => (
                <Button
                  key={action.label}
                  {...action}
                  variant={action.variant ?? (index === 0 ? 'primary' : 'quiet')}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.page,
    marginVertical: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.page,
    borderRadius: cornerRadii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  group: { gap: spacing.sm },
}));
