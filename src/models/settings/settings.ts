import { z } from 'zod';

import { idSchema, instantSchema } from '../field-schemas';
import { siteIdSchema } from '../sites/site';

export const TODAY_WIDGETS = ['streak', 'healthQuickAdd', 'levelsNow', 'nextSite'] as const;
export type TodayWidget = (typeof TODAY_WIDGETS)[number];

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  /** Names outside `TODAY_WIDGETS` are preserved and ignored. */
  todayWidgets: z.array(idSchema).max(100),
  disclaimerAccepted: z.boolean(),
  lastBackupAt: instantSchema.nullable().default(null),
  /** False only until the unit step of the first launch is finished. */
  unitsChosen: z.boolean().default(true),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  disabledSiteIds: z.array(siteIdSchema).max(100).default([]),
  todayHiddenRoutineIds: z.array(idSchema).max(1000).default([]),
  todayHiddenCompoundIds: z.array(idSchema).max(1000).default([]),
  levelsWindow: z.enum(['12h', '1d', '1w', '1m']).default('1w'),
  levelsHiddenCompoundIds: z.array(idSchema).max(1000).default([]),
  levelsShowScheduled: z.boolean().default(false),
  remindersHideNames: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
export type UnitSystem = Settings['units'];

export const INITIAL_SETTINGS: Settings = settingsSchema.parse({
  units: 'metric',
  todayWidgets: ['streak', 'healthQuickAdd'] satisfies TodayWidget[],
  disclaimerAccepted: false,
  unitsChosen: false,
});

export function isFirstLaunchComplete({ disclaimerAccepted, unitsChosen }: Settings): boolean {
  return disclaimerAccepted && unitsChosen;
}
