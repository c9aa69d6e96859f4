import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from './theme';

/** Returns the `screenOptions` of a `Stack` whose screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
