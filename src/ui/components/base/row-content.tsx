import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { controlSizes, spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';
import { useWindowSize } from '@/ui/window-size';

import { AppText } from './app-text';
import { IconMark } from './icon-mark';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with a CompoundMark. */
  leading?: ReactNode;
  /** Keeps `leading` at large text sizes, where a decorative mark is omitted. */
  isLeadingEssential?: boolean;
  value?: string;
  /** Non-interactive content after `value`, such as a Badge. */
  trailing?: ReactNode;
  destructive?: boolean;
};

const MIN_TITLE_WIDTH = 128;

/** The mark and texts of a row. `value` and `trailing` wrap below the title in a narrow row. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isLeadingEssential = false,
  value,
  trailing,
  destructive = false,
}: RowContentProps): ReactElement {
  const styles = useRowStyles();
  const { fontScale } = useWindowSize();
  const showMark = !useIsLargeText() || isLeadingEssential;
  const iconTone = destructive ? 'danger' : 'accent';
  const hasDetails = Boolean(value || trailing);
  const titles = (
    <View style={[styles.titles, hasDetails && { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
      <AppText weight="medium" color={destructive ? 'danger' : 'text'}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <>
      {showMark && (leading ?? (icon && <IconMark icon={icon} size="small" tone={iconTone} />))}
      {hasDetails ? (
        <View style={styles.texts}>
          {titles}
          {value ? (
            <AppText color="textMuted" tabular style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {trailing ? <View style={styles.value}>{trailing}</View> : null}
        </View>
      ) : (
        titles
      )}
    </>
  );
}

export const useRowStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlSizes.large,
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
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: spacing.xxs },
  value: { flexShrink: 1 },
}));
