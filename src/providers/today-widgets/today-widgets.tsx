import { memo, useDeferredValue, type ReactNode } from 'react';

import { useSettings } from '@/hooks/use-settings';
import { TODAY_WIDGETS } from '@/models/settings/settings';

import { WIDGET_COMPONENTS } from './widget-registry';

/** The enabled widgets. They mount in a deferred render, so they never delay Today's dose list. */
export const TodayWidgets = memo(function TodayWidgets(): ReactNode {
  const enabledNames = useDeferredValue(useSettings().todayWidgets, []);
  return TODAY_WIDGETS.filter((name) => enabledNames.includes(name)).map((name) => {
    const Widget = WIDGET_COMPONENTS[name];
    return <Widget key={name} />;
  });
});
