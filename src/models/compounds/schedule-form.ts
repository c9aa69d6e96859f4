import { z } from 'zod';

import { formatAmount } from '../amounts/amount';
import { createNumberTextSchema } from '../amounts/number-text-schema';
import { localDateSchema, positiveAmountSchema, timeOfDaySchema } from '../field-schemas';
import { getCycleLength } from '../protocol/cycle';
import { dayCountSchema } from '../protocol/frequency';
import {
  frequencyFormSchema,
  getFrequencyValues,
  type FrequencyFormValues,
} from '../protocol/frequency-form';
import type { Routine } from '../protocol/routine';
import { MAX_CYCLE_WEEKS, type Schedule } from '../protocol/schedule';
import type { NewSchedule } from '../protocol/schedule-changes';
import {
  getRoutineFrequency,
  type CycleFields,
  type ScheduleDetails,
} from '../protocol/schedule-details';
import type { LocalDate, TimeOfDay } from '../time/local-date';

type CycleFormValues = { cycleUnit: 'none' | 'weeks' | 'days'; cycleOn: string; cycleOff: string };

export type ScheduleFormValues = FrequencyFormValues &
  CycleFormValues & {
    doseAmount: string;
    timeOfDay: TimeOfDay;
    /** The start of a new schedule, or the date from which a change applies. */
    startDate: LocalDate;
    endDate: LocalDate | null;
    routineId: string | null;
    followsRoutine: boolean;
    reminderOn: boolean;
  };

function getCycleValues(row?: Schedule): CycleFormValues {
  const cycle = row && getCycleLength(row);
  if (!cycle) return { cycleUnit: 'none', cycleOn: '', cycleOff: '' };
  return row.cycleOnDays === null && row.cycleOffDays === null
    ? { cycleUnit: 'weeks', cycleOn: `${row.cycleOnWeeks}`, cycleOff: `${row.cycleOffWeeks}` }
    : { cycleUnit: 'days', cycleOn: `${cycle.onDays}`, cycleOff: `${cycle.offDays}` };
}

/** Without `row`, the dose is empty: the app never proposes one. */
export function getScheduleValues(startDate: LocalDate, row?: Schedule): ScheduleFormValues {
  return {
    ...getFrequencyValues(row),
    ...getCycleValues(row),
    doseAmount: row ? formatAmount(row.doseAmount) : '',
    timeOfDay: row?.timeOfDay ?? '08:00',
    startDate,
    endDate: null,
    routineId: row?.routineId ?? null,
    followsRoutine: row?.followsRoutine ?? false,
    reminderOn: row?.reminderOn ?? false,
  };
}

const dayCountTextSchema = createNumberTextSchema(dayCountSchema);
const weekCountTextSchema = createNumberTextSchema(
  z.number().max(MAX_CYCLE_WEEKS, `Enter ${MAX_CYCLE_WEEKS} weeks or fewer.`).pipe(dayCountSchema),
);

const cycleFormSchema: z.ZodType<CycleFields> = z
  .discriminatedUnion('cycleUnit', [
    z.object({ cycleUnit: z.literal('none') }),
    z.object({
      cycleUnit: z.literal('weeks'),
      cycleOn: weekCountTextSchema,
      cycleOff: weekCountTextSchema,
    }),
    z.object({
      cycleUnit: z.literal('days'),
      cycleOn: dayCountTextSchema,
      cycleOff: dayCountTextSchema,
    }),
  ])
  .transform((cycle) => ({
    cycleOnWeeks: cycle.cycleUnit === 'weeks' ? cycle.cycleOn : null,
    cycleOffWeeks: cycle.cycleUnit === 'weeks' ? cycle.cycleOff : null,
    cycleOnDays: cycle.cycleUnit === 'days' ? cycle.cycleOn : null,
    cycleOffDays: cycle.cycleUnit === 'days' ? cycle.cycleOff : null,
  }));

const datesSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date is before the start date.',
  });

export function createDoseTextSchema(prefilledText?: string): z.ZodType<number, string> {
  return createNumberTextSchema(positiveAmountSchema, {
    prefilledText,
    emptyMessage: 'Enter your dose.',
  });
}

function applyRoutine<Details extends ScheduleDetails>(
  details: Details,
  routines: readonly Routine[],
): Details {
  const routine = routines.find(({ id }) => id === details.routineId);
  if (!routine) return { ...details, routineId: null, followsRoutine: false };
  return details.followsRoutine ? { ...details, ...getRoutineFrequency(routine) } : details;
}

export function createScheduleFormSchema(
  routines: readonly Routine[],
  prefilledDose?: string,
): z.ZodType<NewSchedule> {
  return z
    .object({
      doseAmount: createDoseTextSchema(prefilledDose),
      timeOfDay: timeOfDaySchema,
      routineId: z.string().nullable(),
      followsRoutine: z.boolean(),
      reminderOn: z.boolean(),
    })
    .and(frequencyFormSchema)
    .and(cycleFormSchema)
    .and(datesSchema)
    .transform((schedule) => applyRoutine(schedule, routines));
}
