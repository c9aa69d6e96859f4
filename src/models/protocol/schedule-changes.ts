import type { ChangeContext } from '../change-context';
import { UserFacingError } from '../errors';
import {
  addDays,
  countDaysBetween,
  floorMod,
  getLaterDate,
  type LocalDate,
} from '../time/local-date';
import { getCycleLength } from './cycle';
import { listDoseSteps } from './dose-steps';
import type { Protocol } from './protocol';
import { scheduleRowSchema, type Schedule } from './schedule';
import type { ScheduleChanges, ScheduleDetails } from './schedule-details';
import { findRowFrom, hasSameFields, splitSeries, updateSeries } from './series';

export type NewSchedule = ScheduleDetails & Pick<Schedule, 'startDate' | 'endDate' | 'reminderOn'>;

export type ScheduleChange = { seriesId: string; from: LocalDate; changes: ScheduleChanges };

export const PAST_DATE_MESSAGE = 'Choose today or a later day.';
export const ENDED_MESSAGE = 'This schedule has ended by that day.';

/** Starts a series. A `startDate` in the past sets the cycle's count but makes no past day due. */
export function addSchedule(
  protocol: Protocol,
  compoundId: string,
  schedule: NewSchedule,
  { today, createId }: ChangeContext,
): Protocol {
  const row = scheduleRowSchema.parse({
    ...schedule,
    id: createId(),
    compoundId,
    enteredOn: today,
  });
  return { ...protocol, schedules: [...protocol.schedules, row] };
}

/**
 * A cycle or interval that `row` did not have counts from `from`. A different interval counts from
 * the last date that matched the old one.
 */
function getImpliedAnchors(
  row: Schedule,
  changes: ScheduleChanges,
  from: LocalDate,
): ScheduleChanges {
  const changedRow = { ...row, ...changes };
  const anchors: ScheduleChanges = {};
  if (getCycleLength(changedRow) && !getCycleLength(row)) anchors.cycleAnchor = from;
  if (changedRow.frequency !== 'everyNDays') return anchors;

  if (row.frequency !== 'everyNDays' || row.intervalDays === null) {
    anchors.intervalAnchor = from;
  } else if (changedRow.intervalDays !== row.intervalDays) {
    const elapsedDays = floorMod(countDaysBetween(row.intervalAnchor, from), row.intervalDays);
    anchors.intervalAnchor = addDays(from, -elapsedDays);
  }
  return anchors;
}

/** Returns `row` itself if `changes` makes no difference to it. */
function applyChanges(row: Schedule, changes: ScheduleChanges): Schedule {
  const fieldNames = Object.keys(changes) as (keyof ScheduleChanges)[];
  return hasSameFields(row, changes, fieldNames) ? row : { ...row, ...changes };
}

/**
 * Applies `changes` from `from`, which is today or later. A dose lasts until the next dose step;
 * every other field carries into all later rows. No row is removed.
 */
export function changeSchedule(
  protocol: Protocol,
  { seriesId, from, changes }: ScheduleChange,
  context: ChangeContext,
): Protocol {
  if (from < context.today) throw new UserFacingError(PAST_DATE_MESSAGE);
  return updateSeries(protocol, seriesId, (series) => {
    const baseRow = findRowFrom(series, from);
    if (!baseRow) throw new UserFacingError(ENDED_MESSAGE);
    const startDate = getLaterDate(from, baseRow.startDate);
    const allChanges = { ...getImpliedAnchors(baseRow, changes, startDate), ...changes };
    const [nextStep] = listDoseSteps(series, addDays(startDate, 1));
    const isBaseRowChanged = applyChanges(baseRow, allChanges) !== baseRow;

    return (isBaseRowChanged ? splitSeries(series, startDate, context) : series).map((row) => {
      if (row.startDate < startDate) return row;
      const keepsDose = nextStep !== undefined && row.startDate >= nextStep.startDate;
      const changedRow = applyChanges(
        row,
        keepsDose ? { ...allChanges, doseAmount: row.doseAmount } : allChanges,
      );
      const setsDoseToday =
        row.startDate === context.today && changedRow.doseAmount !== row.doseAmount;
      return setsDoseToday ? { ...changedRow, enteredOn: context.today } : changedRow;
    });
  });
}

/**
 * Sets the inclusive last day of a series, and removes the rows that start after it. The earliest
 * `endDate` is yesterday; `null` removes the end.
 */
export function setScheduleEnd(
  protocol: Protocol,
  seriesId: string,
  endDate: LocalDate | null,
  { today }: ChangeContext,
): Protocol {
  if (endDate !== null && endDate < addDays(today, -1))
    throw new UserFacingError(PAST_DATE_MESSAGE);
  return updateSeries(protocol, seriesId, (series) => {
    if (!findRowFrom(series, today)) throw new UserFacingError(ENDED_MESSAGE);
    const keptRows = series.filter((row) => endDate === null || row.startDate <= endDate);
    const truncatedRow = endDate === null ? undefined : findRowFrom(keptRows, endDate);
    const lastRow = truncatedRow ?? series.at(-1);
    return keptRows.map((row) => (row === lastRow ? { ...row, endDate } : row));
  });
}

/** Reminders have no history, so the setting applies to the whole series. */
export function setScheduleReminder(
  protocol: Protocol,
  seriesId: string,
  reminderOn: boolean,
): Protocol {
  return updateSeries(protocol, seriesId, (series) =>
    series.map((row) => (row.reminderOn === reminderOn ? row : { ...row, reminderOn })),
  );
}
