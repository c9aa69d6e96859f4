import { z } from 'zod';

import { createNumberTextSchema } from '../amounts/number-text-schema';
import { dayCountSchema, type FrequencyRule } from './frequency';

export type FrequencyFormValues = {
  frequency: FrequencyRule['frequency'];
  intervalDays: string;
  weekdays: number[];
};

export function getFrequencyValues(rule?: FrequencyRule): FrequencyFormValues {
  return {
    frequency: rule?.frequency ?? 'daily',
    intervalDays: rule?.intervalDays?.toString() ?? '',
    weekdays: rule?.weekdays ?? [],
  };
}

/** Validates only the field that the chosen frequency uses. */
export const frequencyFormSchema: z.ZodType<FrequencyRule> = z
  .discriminatedUnion('frequency', [
    z.object({ frequency: z.literal('daily') }),
    z.object({
      frequency: z.literal('everyNDays'),
      intervalDays: createNumberTextSchema(dayCountSchema, {
        emptyMessage: 'Enter the number of days.',
      }),
    }),
    z.object({
      frequency: z.literal('weekdays'),
      weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
    }),
  ])
  .transform((rule) => ({ intervalDays: null, weekdays: null, ...rule }));
