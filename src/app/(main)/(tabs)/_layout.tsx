import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TAB_NAMES, TabBar } from '@/ui/components/base';
import { useTheme } from '@/ui/theme';

export default function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
