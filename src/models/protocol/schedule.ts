import { z } from 'zod';

import { idSchema, localDateSchema, positiveAmountSchema, timeOfDaySchema } from '../field-schemas';
import type { LocalDate } from '../time/local-date';
import { checkFrequencyRule, frequencyRuleSchema, MAX_PERIOD_DAYS } from './frequency';

export const MAX_CYCLE_WEEKS = 520;

/**
 * One row of a schedule series. A change ends a row and starts another with the same `seriesId`,
 * so the rows of a series never overlap and past rows never change.
 */
export const scheduleRowSchema = z
  .object({
    id: idSchema,
    compoundId: idSchema,
    routineId: idSchema.nullable().default(null),
    doseAmount: positiveAmountSchema,
    timeOfDay: timeOfDaySchema,
    ...frequencyRuleSchema.shape,
    startDate: localDateSchema,
    /** Inclusive. */
    endDate: localDateSchema.nullable().default(null),
    cycleOnWeeks: z.number().int().min(1).max(MAX_CYCLE_WEEKS).nullable().default(null),
    cycleOffWeeks: z.number().int().min(0).max(MAX_CYCLE_WEEKS).nullable().default(null),
    reminderOn: z.boolean().default(false),
    /** A cycle typed in days. It takes precedence over the week fields. */
    cycleOnDays: z.number().int().min(1).max(MAX_PERIOD_DAYS).nullable().default(null),
    cycleOffDays: z.number().int().min(0).max(MAX_PERIOD_DAYS).nullable().default(null),
    /** When set, the frequency fields and `intervalAnchor` are a copy of the routine's. */
    followsRoutine: z.boolean().default(false),
    seriesId: idSchema.optional(),
    /** Day 0 of the cycle. */
    cycleAnchor: localDateSchema.optional(),
    /** A date on which the every-N-days rule matches. */
    intervalAnchor: localDateSchema.optional(),
    /**
     * The day the user entered the schedule, or a dose that applied at once. Earlier days of the row
     * are neither open nor missed.
     */
    enteredOn: localDateSchema.optional(),
  })
  .superRefine(checkFrequencyRule)
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date is before the start date.',
  })
  .transform(({ seriesId, cycleAnchor, intervalAnchor, enteredOn, ...row }) => ({
    ...row,
    seriesId: seriesId ?? row.id,
    cycleAnchor: cycleAnchor ?? row.startDate,
    intervalAnchor: intervalAnchor ?? row.startDate,
    enteredOn: enteredOn ?? row.startDate,
  }));
export type Schedule = z.infer<typeof scheduleRowSchema>;

export function isScheduleInEffect(schedule: Schedule, date: LocalDate): boolean {
  return schedule.startDate <= date && (schedule.endDate === null || date <= schedule.endDate);
}
