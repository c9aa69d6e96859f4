import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { controlHeights, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { IconMark } from './icon-mark';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with a CompoundMark. */
  leading?: ReactNode;
  value?: string;
  destructive?: boolean;
};

/** The leading mark and texts of a row. `value` wraps below the title when both do not fit. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  destructive = false,
}: RowContentProps): ReactElement {
  const styles = useRowStyles();
  return (
    <>
      {leading ??
        (icon && <IconMark icon={icon} size="small" tone={destructive ? 'danger' : 'accent'} />)}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText weight="medium" color={destructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textMuted" tabular style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export const useRowStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeights.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', gap: spacing.xxs },
  value: { flexShrink: 1 },
}));
