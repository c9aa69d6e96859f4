import { useQueryClient } from '@tanstack/react-query';
import { Tabs } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement } from 'react';

import { runWhenIdle } from '@/hooks/run-when-idle';
import { TAB_NAMES, TabBar } from '@/ui/components/base';
import { useTheme } from '@/ui/theme';

/** Adds one tab per idle period, so that a tab is ready before its first visit. */
function usePreloadedTabCount(): number {
  const queryClient = useQueryClient();
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount === TAB_NAMES.length) return;
    return runWhenIdle(queryClient, () => startTransition(() => setTabCount(tabCount + 1)));
  }, [queryClient, tabCount]);
  return tabCount;
}

export default function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const preloadedTabCount = usePreloadedTabCount();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name, index) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: index >= preloadedTabCount }} />
      ))}
    </Tabs>
  );
}
