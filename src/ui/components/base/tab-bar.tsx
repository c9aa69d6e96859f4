import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/icons';
import { createStyles, useTheme } from '@/ui/theme';
import { fontFamilies, radii, spacing } from '@/ui/tokens';

type TabName = 'today' | 'calendar' | 'levels' | 'sites' | 'compounds';

/** The height of the tab bar, without the bottom inset. */
export const TAB_BAR_HEIGHT = 64;

/** Returns the `screenOptions` for expo-router's `Tabs`. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    sceneStyle: styles.scene,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarIconStyle: styles.indicator,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  };
}

function TabIcon({ name, focused }: { name: TabName; focused: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, focused && styles.focusedIndicator]}>
      <Icon
        name={focused ? `${name}Selected` : name}
        size={22}
        color={focused ? 'accent' : 'textMuted'}
      />
    </View>
  );
}

/** Returns the `options` for one `Tabs.Screen`. */
export function getTabOptions(name: TabName, title: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon name={name} focused={focused} />,
  };
}

const useStyles = createStyles(({ colors }) => ({
  scene: { backgroundColor: colors.background },
  bar: { paddingTop: spacing.xs, borderColor: colors.divider, backgroundColor: colors.surface },
  // The label extends into the item's padding so that "Compounds" fits at 320 points.
  label: {
    marginTop: spacing.xxs,
    marginHorizontal: -spacing.sm,
    maxWidth: 80,
    fontFamily: fontFamilies.medium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: -0.2,
  },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  focusedIndicator: { backgroundColor: colors.accentSoft },
}));
