import type { ComponentType } from 'react';

import type { TodayWidget } from '@/models/settings/settings';

import { HealthQuickAddWidget } from './health-quick-add-widget';
import { LevelsNowWidget } from './levels-now-widget';
import { NextSiteWidget } from './next-site-widget';
import { StreakWidget } from './streak-widget';

/**
 * A widget takes no props, reads its own data and renders one `Section`, or `null` if it has
 * nothing to show. Widgets appear in the order of `TODAY_WIDGETS`.
 */
export const WIDGET_COMPONENTS: Record<TodayWidget, ComponentType> = {
  streak: StreakWidget,
  healthQuickAdd: HealthQuickAddWidget,
  levelsNow: LevelsNowWidget,
  nextSite: NextSiteWidget,
};
