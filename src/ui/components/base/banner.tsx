import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/ui/icons';
import { createStyles, useTheme } from '@/ui/theme';
import { cornerRadii, spacing, tones, type Tone } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { IconButton } from './icon-button';
import { useAnnouncement } from './use-announcement';

type BannerProps = {
  message: string;
  title?: string;
  /** A `danger` banner is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
};

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'done',
  warning: 'warning',
  danger: 'error',
};

export function Banner({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'assertive' : undefined}
      style={[styles.banner, { backgroundColor: colors[tones[tone].background] }]}
    >
      <Icon name={icon ?? defaultIcons[tone]} color={tones[tone].foreground} />
      <View style={[styles.content, isLargeText && styles.wideContent]}>
        {title ? <AppText weight="semibold">{title}</AppText> : null}
        <AppText variant="label" weight="regular">
          {message}
        </AppText>
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: cornerRadii.lg,
  },
  content: { flex: 1, gap: spacing.xxs },
  wideContent: { minWidth: '100%' },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm, backgroundColor: colors.surface },
  dismiss: { margin: -spacing.md, marginLeft: 'auto' },
}));
