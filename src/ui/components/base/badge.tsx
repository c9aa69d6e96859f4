import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/icons';
import { useTheme } from '@/ui/theme';
import { cornerRadii, spacing, tones, type Tone } from '@/ui/tokens';

import { AppText } from './app-text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" weight="medium" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: cornerRadii.md,
  },
  label: { flexShrink: 1 },
});
