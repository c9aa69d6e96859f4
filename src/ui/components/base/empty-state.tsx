import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations';
import { spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';

type EmptyStateProps = {
  illustration: IllustrationName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller layout for use inside a card or between sections. */
  compact?: boolean;
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !compact && styles.fullPage]}>
      <Illustration name={illustration} width={compact ? 136 : undefined} />
      <View style={styles.texts}>
        {title ? (
          <AppText
            role="heading"
            aria-level={2}
            variant={compact ? 'subheading' : 'heading'}
            align="center"
          >
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button variant={compact ? 'secondary' : 'primary'} {...action} />}
          {secondaryAction && <Button variant="quiet" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  fullPage: { flexGrow: 1, paddingVertical: spacing.xxl },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 300 },
  actions: { gap: spacing.xs, maxWidth: '100%', paddingTop: spacing.xs },
});
