import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Divider } from './divider';
import { interactionStyles } from './interaction-styles';

const TAB_TITLES = {
  today: 'Today',
  calendar: 'Calendar',
  levels: 'Levels',
  sites: 'Sites',
  compounds: 'Compounds',
};

type TabName = keyof typeof TAB_TITLES;

/** The route names of the tabs, in display order. */
export const TAB_NAMES = Object.keys(TAB_TITLES) as TabName[];

/** The height of the tab bar, without the bottom inset. */
export const TAB_BAR_HEIGHT = 64;

/** Matches the default bar of `Tabs`, which uses `button` because `tab` has no effect on iOS. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabProps = { name: TabName; isSelected: boolean; onPress: (name: TabName) => void };

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={TAB_TITLES[name]}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={TAB_TITLES[name]}
      onPress={() => onPress(name)}
      style={({ pressed }) => [styles.tab, pressed && interactionStyles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? `${name}Selected` : name} size={22} color={color} />
      </View>
      <AppText variant="label" color={color} allowFontScaling={false} style={styles.label}>
        {TAB_TITLES[name]}
      </AppText>
    </Pressable>
  );
}

/** Replaces the default bar of `Tabs`, which renders all of its tabs twice on every navigation. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }]}>
      <Divider />
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name) => (
          <Tab
            key={name}
            name={name}
            isSelected={name === selectedName}
            onPress={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  label: { fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentSoft },
}));
