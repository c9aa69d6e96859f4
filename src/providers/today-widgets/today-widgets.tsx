import { memo, useDeferredValue, type ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';

import { LevelsNowWidget } from './levels-now-widget';
import { NextSiteWidget } from './next-site-widget';
import { StreakWidget } from './streak-widget';

/** The widgets below Today's dose list. They mount in a deferred render, so they never delay it. */
export const TodayWidgets = memo(function TodayWidgets(): ReactElement {
  const enabledNames = useDeferredValue(useSettings().todayWidgets, []);
  return (
    <>
      {enabledNames.includes('streak') && <StreakWidget />}
      {enabledNames.includes('levelsNow') && <LevelsNowWidget />}
      {enabledNames.includes('nextSite') && <NextSiteWidget />}
    </>
  );
});
