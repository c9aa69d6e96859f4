import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';

import { LevelsNowWidget } from './levels-now-widget';
import { NextSiteWidget } from './next-site-widget';
import { StreakWidget } from './streak-widget';

/** The widgets below Today's dose list. */
export function TodayWidgets(): ReactElement {
  const enabledNames = useSettings().todayWidgets;
  return (
    <>
      {enabledNames.includes('streak') && <StreakWidget />}
      {enabledNames.includes('levelsNow') && <LevelsNowWidget />}
      {enabledNames.includes('nextSite') && <NextSiteWidget />}
    </>
  );
}
