import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { SheetContext, SheetScrollContext, type SheetContent } from './sheet-context';
import { SheetHeader } from './sheet-header';
import { Slot, SlotContext } from './slot';

type SheetLayoutProps = SheetContent & {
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
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const headerRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const footerRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: false }),
    );
  }, []);

  const measureHeight = useCallback(() => {
    const height = [headerRef, contentRef, footerRef].reduce(
      (total, ref) => total + (ref.current?.getBoundingClientRect().height ?? 0),
      0,
    );
    onHeightChange(Math.ceil(height));
  }, [onHeightChange]);

  useLayoutEffect(measureHeight, [measureHeight]);

  // At large text sizes the header scrolls, because it would leave no room for the content.
  const header = (
    <SheetHeader title={title} subtitle={subtitle} leading={leading} onClose={onClose} />
  );
  const scrollingContent = (
    <View ref={contentRef} onLayout={measureHeight}>
      {isLargeText && header}
      <View style={styles.content}>
        <SheetScrollContext value={scrollToView}>{children}</SheetScrollContext>
      </View>
    </View>
  );

  return (
    <SheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.flexible}
      >
        <View ref={headerRef} onLayout={measureHeight}>
          <View style={styles.handle} />
          {!isLargeText && header}
        </View>
        <SlotContext value={scrollingContent}>
          <BottomSheetScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
          >
            <Slot />
          </BottomSheetScrollView>
        </SlotContext>
        <View
          ref={footerRef}
          style={[Boolean(footer) && styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          onLayout={measureHeight}
        >
          {footer}
        </View>
      </View>
    </SheetContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Not `flex: 1`: before the first snap point, a basis of 0 would measure the header at 0.
  flexible: { flexGrow: 1, flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.border,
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
