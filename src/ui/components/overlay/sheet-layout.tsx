import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, cornerRadii, spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { SheetContext, SheetScrollContext } from './sheet-context';

export type SheetContentProps = {
  title: string;
  subtitle?: string;
  /** Drawn before the title, for example a CompoundMark. */
  leading?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** A request to close. The owner may keep the sheet open, for example to protect a draft. */
  onClose: () => void;
  children: ReactNode;
};

type SheetLayoutProps = SheetContentProps & {
  /** Receives the height at which nothing needs to scroll. */
  onHeightChange: (height: number) => void;
};

export function SheetLayout({
  title,
  subtitle,
  leading,
  footer,
  onClose,
  onHeightChange,
  children,
}: SheetLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: false }),
    );
  }, []);

  useEffect(() => {
    if (headerHeight > 0 && contentHeight > 0 && footerHeight > 0) {
      onHeightChange(Math.ceil(headerHeight + contentHeight + footerHeight));
    }
  }, [headerHeight, contentHeight, footerHeight, onHeightChange]);

  // At large text sizes the header scrolls, because it would leave no room for the content.
  const header = (
    <View style={styles.header}>
      {!isLargeText && leading}
      <View style={styles.fill}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" variant="surface" onPress={onClose} />
    </View>
  );

  return (
    <SheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <View style={styles.handle} />
          {!isLargeText && header}
        </View>
        <BottomSheetScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          <View
            ref={contentRef}
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          >
            {isLargeText && header}
            <View style={styles.content}>
              <SheetScrollContext value={scrollToView}>{children}</SheetScrollContext>
            </View>
          </View>
        </BottomSheetScrollView>
        <View
          style={[Boolean(footer) && styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </View>
    </SheetContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  scrollView: { flex: 1, overflow: 'scroll' },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
