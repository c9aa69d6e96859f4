import { z } from 'zod';

import { formatAmount } from '../amounts/amount';
import { createNumberTextSchema } from '../amounts/number-text-schema';
import { parseNumber } from '../amounts/parse-number';
import type { ChangeContext } from '../change-context';
import {
  getEarliestStartDate,
  listDoseSteps,
  movePlannedStep,
  resolveDoseSteps,
  type StepResolution,
} from '../protocol/dose-steps';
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

/**
 * - `change` applies the edited fields from the chosen date.
 * - `addStep` starts with an empty dose, and sets only the dose.
 * - `editStep` moves a planned row to the chosen date, then applies the edited fields.
 */
export const scheduleChangeModeSchema = z.enum(['change', 'addStep', 'editStep']).catch('change');
export type ScheduleChangeMode = z.infer<typeof scheduleChangeModeSchema>;

export type ScheduleChangeSource = {
  series: Series;
  /** The row that prefills the form. Only the fields that the user changes from it are applied. */
  row: Schedule;
  mode: ScheduleChangeMode;
  today: LocalDate;
};

export type ScheduleChangeValues = ScheduleFormValues & {
  restartsCycle: boolean;
  restartsInterval: boolean;
  laterSteps: { action: StepResolution['action'] | null; dayCount: string };
};

export type ScheduleEdit = ScheduleChange &
  Pick<Schedule, 'endDate' | 'reminderOn'> & {
    resolution: StepResolution;
    /** The planned row that moves to `from`, if any. */
    movedRowId: string | null;
  };

export function getScheduleChangeValues({
  series,
  row,
  mode,
  today,
}: ScheduleChangeSource): ScheduleChangeValues {
  const firstDate = getLaterDate(row.startDate, today);
  const { startDate: lastStartDate, endDate } = series.at(-1) ?? row;
  const nextFreeDate = addDays(getLaterDate(lastStartDate, today), 1);
  const stepDate = getEarlierDate(nextFreeDate, endDate ?? nextFreeDate);
  const values = getScheduleValues(mode === 'addStep' ? stepDate : firstDate, row);
  return {
    ...values,
    doseAmount: mode === 'addStep' ? '' : values.doseAmount,
    endDate,
    restartsCycle: false,
    restartsInterval: false,
    laterSteps: { action: null, dayCount: '' },
  };
}

/** Returns `source` with the row that a change from `date` modifies. */
export function getSourceOn(source: ScheduleChangeSource, date: LocalDate): ScheduleChangeSource {
  if (source.mode === 'editStep') return source;
  return { ...source, row: findRowFrom(source.series, date) ?? source.row };
}

/** A step moves between its adjacent rows; any other change applies within the series. */
export function getChangeDateLimits({ series, row, mode, today }: ScheduleChangeSource): {
  minimumDate: LocalDate;
  maximumDate?: LocalDate;
} {
  return mode === 'editStep'
    ? {
        minimumDate: getEarliestStartDate(series, row, today),
        maximumDate: row.endDate ?? undefined,
      }
    : {
        minimumDate: getLaterDate(today, series[0]?.startDate ?? today),
        maximumDate: series.at(-1)?.endDate ?? undefined,
      };
}

/** Sets the change date. Each field that the user has not edited takes its value on that date. */
export function setChangeDate(
  source: ScheduleChangeSource,
  values: ScheduleFormValues,
  startDate: LocalDate,
): Partial<ScheduleFormValues> {
  if (source.mode !== 'change') return { startDate };
  const oldValues = getScheduleValues(values.startDate, source.row);
  const newValues = getScheduleValues(startDate, getSourceOn(source, startDate).row);
  const uneditedNames = (Object.keys(oldValues) as (keyof ScheduleFormValues)[]).filter(
    (name) => JSON.stringify(values[name]) === JSON.stringify(oldValues[name]),
  );
  return Object.fromEntries(uneditedNames.map((name) => [name, newValues[name]]));
}

export function getPrefilledDose({ row, mode }: ScheduleChangeSource): string | undefined {
  return mode === 'addStep' ? undefined : formatAmount(row.doseAmount);
}

function listStepsAfterDose(
  { series, row, mode }: ScheduleChangeSource,
  doseAmount: number,
  from: LocalDate,
): Schedule[] {
  const setsDose = mode === 'addStep' || doseAmount !== row.doseAmount;
  return setsDose ? listDoseSteps(series, addDays(getLaterDate(from, row.startDate), 1)) : [];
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
  const { row, mode, today } = source;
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

      const changes = mode === 'addStep' ? { doseAmount } : diffSchedule(row, input);
      if (input.restartsCycle) changes.cycleAnchor = from;
      if (input.restartsInterval && !input.followsRoutine) changes.intervalAnchor = from;
      const movedRowId = mode === 'editStep' && from !== row.startDate ? row.id : null;
      return { seriesId: row.seriesId, from, changes, endDate, reminderOn, resolution, movedRowId };
    });
}

export function applyScheduleEdit(
  protocol: Protocol,
  edit: ScheduleEdit,
  context: ChangeContext,
): Protocol {
  const { seriesId, from, endDate, reminderOn, resolution, movedRowId } = edit;
  let result = protocol;
  if (movedRowId !== null) {
    result = movePlannedStep(result, { id: movedRowId, seriesId, startDate: from }, context);
  }
  result = setScheduleEnd(result, seriesId, endDate, context);
  result = resolveDoseSteps(result, { seriesId, from: addDays(from, 1), resolution }, context);
  result = changeSchedule(result, edit, context);
  return setScheduleReminder(result, seriesId, reminderOn);
}
