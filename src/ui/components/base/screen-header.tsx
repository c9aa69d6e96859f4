import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, controlSizes, spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { IconButton } from './icon-button';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Selects the compact header of a stack page. Without it the title is large. */
  onBack?: () => void;
  /** The page's primary action, such as Save. */
  headerAction?: ButtonAction;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
};

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerAction,
  actions,
}: ScreenHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle ? (
    <AppText
      variant={onBack ? 'caption' : 'label'}
      color="textMuted"
      style={styles.subtitle}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {subtitle}
    </AppText>
  ) : null;
  return (
    <View style={[styles.header, !onBack && styles.largeHeader]}>
      {onBack && <IconButton icon="back" label="Back" variant="surface" onPress={onBack} />}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
        ) : null}
        {!isLargeText && subtitleText}
      </View>
      <View style={styles.actions}>
        {actions}
        {headerAction && (
          <Button size="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} {...headerAction} />
        )}
      </View>
      {isLargeText && subtitleText}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  largeHeader: { minHeight: controlSizes.small + spacing.xl, paddingTop: spacing.lg },
  titles: { flex: 1 },
  subtitle: { width: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
