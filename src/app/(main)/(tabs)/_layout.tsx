import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { getTabOptions, useTabBarOptions } from '@/ui/components/base';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="today" options={getTabOptions('today', 'Today')} />
      <Tabs.Screen name="calendar" options={getTabOptions('calendar', 'Calendar')} />
      <Tabs.Screen name="levels" options={getTabOptions('levels', 'Levels')} />
      <Tabs.Screen name="sites" options={getTabOptions('sites', 'Sites')} />
      <Tabs.Screen name="compounds" options={getTabOptions('compounds', 'Compounds')} />
    </Tabs>
  );
}
