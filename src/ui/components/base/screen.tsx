import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  /** Pass false when the child is a FlatList, and give the list `listContentStyle`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Whether a tab bar covers the bottom inset. Defaults to true under a large title. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The page margins, as the `contentContainerStyle` of a list in a non-scrolling Screen. */
export const listContentStyle: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.page,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xxl,
};

export function Screen({
  children,
  scroll = true,
  scrollRef,
  footer,
  hasTabBar,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasHeader = Boolean(headerProps.title || headerProps.onBack);
  const isAboveTabBar = hasTabBar ?? (hasHeader && !headerProps.onBack);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.fill, safeAreaPadding]}>
        {hasHeader && <ScreenHeader {...headerProps} />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[listContentStyle, styles.sections, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  sections: { gap: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));
