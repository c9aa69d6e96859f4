import { z } from 'zod';

import { countDaysBetween, floorMod, getWeekday, type LocalDate } from '../time/local-date';

export const MAX_PERIOD_DAYS = 3650;

export const dayCountSchema = z
  .number()
  .int('Enter a whole number.')
  .min(1, 'Enter 1 or more.')
  .max(MAX_PERIOD_DAYS, `Enter ${MAX_PERIOD_DAYS} days or fewer.`);

/** The frequency fields that schedules and routines have in common. */
export const frequencyRuleSchema = z.object({
  frequency: z.enum(['daily', 'everyNDays', 'weekdays']),
  intervalDays: dayCountSchema.nullable().default(null),
  weekdays: z.array(z.number().int().min(1).max(7)).max(7).nullable().default(null),
});
export type FrequencyRule = z.infer<typeof frequencyRuleSchema>;

/** Reports an issue when the field that `rule.frequency` depends on is missing. */
export function checkFrequencyRule(rule: FrequencyRule, context: z.RefinementCtx): void {
  if (rule.frequency === 'everyNDays' && rule.intervalDays === null) {
    context.addIssue({
      code: 'custom',
      path: ['intervalDays'],
      message: 'Enter the number of days.',
    });
  }
  if (rule.frequency === 'weekdays' && !rule.weekdays?.length) {
    context.addIssue({ code: 'custom', path: ['weekdays'], message: 'Choose at least one day.' });
  }
}

/** `intervalAnchor` is a date on which an every-N-days rule matches. */
export function matchesFrequency(
  rule: FrequencyRule,
  intervalAnchor: LocalDate,
  date: LocalDate,
): boolean {
  switch (rule.frequency) {
    case 'daily':
      return true;
    case 'everyNDays':
      return (
        rule.intervalDays !== null &&
        floorMod(countDaysBetween(intervalAnchor, date), rule.intervalDays) === 0
      );
    case 'weekdays':
      return rule.weekdays !== null && rule.weekdays.includes(getWeekday(date));
  }
}
