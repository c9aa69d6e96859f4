import { z } from 'zod';

import { formatAmount } from '../amounts/amount';
import { createNumberTextSchema } from '../amounts/number-text-schema';
import { parseNumber } from '../amounts/parse-number';
import type { ChangeContext } from '../change-context';
import { listDoseSteps, resolveDoseSteps, type StepResolution } from '../protocol/dose-steps';
import { dayCountSchema } from '../protocol/frequency';
import type { Protocol } from '../protocol/protocol';
import type { Routine } from '../protocol/routine';
import type { Schedule } from '../protocol/schedule';
import {
  changeSchedule,
  PAST_DATE_MESSAGE,
  setScheduleEnd,
  setScheduleReminder,
  type ScheduleChange,
} from '../protocol/schedule-changes';
import { diffSchedule } from '../protocol/schedule-details';
import { findRowFrom, type Series } from '../protocol/series';
import { addDays, getEarlierDate, getLaterDate, type LocalDate } from '../time/local-date';
import {
  createScheduleFormSchema,
  getScheduleValues,
  type ScheduleFormValues,
} from './schedule-form';

export type ScheduleChangeSource = {
  series: Series;
  /** The row that prefills the form. Only the fields that the user changes from it are applied. */
  row: Schedule;
  /** A dose step starts with an empty dose, and always sets the dose. */
  isDoseStep: boolean;
  today: LocalDate;
};

export type ScheduleChangeValues = ScheduleFormValues & {
  restartsCycle: boolean;
  restartsInterval: boolean;
  laterSteps: { action: StepResolution['action'] | null; dayCount: string };
};

export type ScheduleEdit = ScheduleChange &
  Pick<Schedule, 'endDate' | 'reminderOn'> & { resolution: StepResolution };

export function getScheduleChangeValues({
  series,
  row,
  isDoseStep,
  today,
}: ScheduleChangeSource): ScheduleChangeValues {
  const firstDate = getLaterDate(row.startDate, today);
  const { startDate: lastStartDate, endDate } = series.at(-1) ?? row;
  const nextFreeDate = addDays(getLaterDate(lastStartDate, today), 1);
  const stepDate = getEarlierDate(nextFreeDate, endDate ?? nextFreeDate);
  const values = getScheduleValues(isDoseStep ? stepDate : firstDate, row);
  return {
    ...values,
    doseAmount: isDoseStep ? '' : values.doseAmount,
    endDate,
    restartsCycle: false,
    restartsInterval: false,
    laterSteps: { action: null, dayCount: '' },
  };
}

/** Returns `source` with the row that a change from `date` modifies. */
export function getSourceOn(source: ScheduleChangeSource, date: LocalDate): ScheduleChangeSource {
  return { ...source, row: findRowFrom(source.series, date) ?? source.row };
}

/** Sets the change date. Each field that the user has not edited takes its value on that date. */
export function setChangeDate(
  source: ScheduleChangeSource,
  values: ScheduleFormValues,
  startDate: LocalDate,
): Partial<ScheduleFormValues> {
  if (source.isDoseStep) return { startDate };
  const oldValues = getScheduleValues(values.startDate, source.row);
  const newValues = getScheduleValues(startDate, getSourceOn(source, startDate).row);
  const uneditedNames = (Object.keys(oldValues) as (keyof ScheduleFormValues)[]).filter(
    (name) => JSON.stringify(values[name]) === JSON.stringify(oldValues[name]),
  );
  return Object.fromEntries(uneditedNames.map((name) => [name, newValues[name]]));
}

export function getPrefilledDose({ row, isDoseStep }: ScheduleChangeSource): string | undefined {
  return isDoseStep ? undefined : formatAmount(row.doseAmount);
}

function listStepsAfterDose(
  { series, row, isDoseStep }: ScheduleChangeSource,
  doseAmount: number,
  from: LocalDate,
): Schedule[] {
  const setsDose = isDoseStep || doseAmount !== row.doseAmount;
  return setsDose ? listDoseSteps(series, addDays(from, 1)) : [];
}

/** Lists the dose steps that the user must keep, shift or drop because `values` changes the dose. */
export function listAffectedSteps(
  source: ScheduleChangeSource,
  values: ScheduleFormValues,
): Schedule[] {
  const dose = parseNumber(values.doseAmount, getPrefilledDose(source));
  return dose.status === 'valid' ? listStepsAfterDose(source, dose.value, values.startDate) : [];
}

const resolutionSchema: z.ZodType<StepResolution> = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.enum(['keep', 'drop']) }),
    z.object({ action: z.literal('shift'), dayCount: createNumberTextSchema(dayCountSchema) }),
  ],
  'Choose what happens to the later steps.',
);

export function createScheduleChangeSchema(
  source: ScheduleChangeSource,
  routines: readonly Routine[],
): z.ZodType<ScheduleEdit> {
  const { row, isDoseStep, today } = source;
  const optionsSchema = z.object({
    startDate: z.string().refine((date) => date >= today, PAST_DATE_MESSAGE),
    restartsCycle: z.boolean(),
    restartsInterval: z.boolean(),
    laterSteps: z.unknown(),
  });
  return createScheduleFormSchema(routines, getPrefilledDose(source))
    .and(optionsSchema)
    .transform((input, context) => {
      const { startDate: from, endDate, reminderOn, doseAmount, laterSteps } = input;
      const hasLaterSteps = listStepsAfterDose(source, doseAmount, from).length > 0;
      const { data: resolution, error } = resolutionSchema.safeParse(
        hasLaterSteps ? laterSteps : { action: 'keep' },
      );
      if (error) {
        for (const { path, message } of error.issues) {
          context.addIssue({ code: 'custom', path: ['laterSteps', ...path], message });
        }
        return z.NEVER;
      }

      const changes = isDoseStep ? { doseAmount } : diffSchedule(row, input);
      if (input.restartsCycle) changes.cycleAnchor = from;
      if (input.restartsInterval && !input.followsRoutine) changes.intervalAnchor = from;
      return { seriesId: row.seriesId, from, changes, endDate, reminderOn, resolution };
    });
}

export function applyScheduleEdit(
  protocol: Protocol,
  edit: ScheduleEdit,
  context: ChangeContext,
): Protocol {
  const { seriesId, from, endDate, reminderOn, resolution } = edit;
  let result = setScheduleEnd(protocol, seriesId, endDate, context);
  result = resolveDoseSteps(result, { seriesId, from: addDays(from, 1), resolution }, context);
  result = changeSchedule(result, edit, context);
  return setScheduleReminder(result, seriesId, reminderOn);
}
