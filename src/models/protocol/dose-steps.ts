import type { ChangeContext } from '../change-context';
import { UserFacingError } from '../errors';
import { addDays, getEarlierDate, getLaterDate, type LocalDate } from '../time/local-date';
import type { Protocol } from './protocol';
import type { Schedule } from './schedule';
import { diffSchedule, DOSING_FIELDS, ROUTINE_FIELDS } from './schedule-details';
import {
  endsBefore,
  hasSameFields,
  mergeRows,
  splitSeries,
  updateSeries,
  type Series,
} from './series';

export type StepResolution = { action: 'keep' | 'drop' } | { action: 'shift'; dayCount: number };

/** Lists the rows that start on or after `from` with a different dose than the row before. */
export function listDoseSteps(series: Series, from: LocalDate): Schedule[] {
  return series.filter(
    (row, index) =>
      index > 0 && row.startDate >= from && row.doseAmount !== series[index - 1]?.doseAmount,
  );
}

function setDoseFrom(series: Series, from: LocalDate, doseAmount: number): Series {
  return series.map((row) => (row.startDate >= from ? { ...row, doseAmount } : row));
}

function mergeRedundantRows(series: Series, from: LocalDate): Series {
  return mergeRows(
    series,
    (previousRow, row) =>
      row.startDate >= from &&
      hasSameFields(previousRow, row, [...DOSING_FIELDS, ...ROUTINE_FIELDS]),
  );
}

function postponeEnd(series: Series, dayCount: number): Series {
  return series.map((row) =>
    row === series.at(-1) && row.endDate !== null
      ? { ...row, endDate: addDays(row.endDate, dayCount) }
      : row,
  );
}

/**
 * Keeps, drops or postpones the dose steps from `from` on. A shift also postpones the series' end
 * date; planned changes to other fields keep their dates. `from` may be in the past only if the
 * compound has been paused since.
 */
export function resolveDoseSteps(
  protocol: Protocol,
  { seriesId, from, resolution }: { seriesId: string; from: LocalDate; resolution: StepResolution },
  context: ChangeContext,
): Protocol {
  if (resolution.action === 'keep') return protocol;
  return updateSeries(protocol, seriesId, (series) => {
    const steps = listDoseSteps(series, from);
    const rowBeforeSteps = steps[0] && series[series.indexOf(steps[0]) - 1];
    if (!rowBeforeSteps) return series;

    let rows = setDoseFrom(series, from, rowBeforeSteps.doseAmount);
    if (resolution.action === 'shift') {
      rows = postponeEnd(rows, resolution.dayCount);
      for (const step of steps) {
        const startDate = addDays(step.startDate, resolution.dayCount);
        rows = setDoseFrom(splitSeries(rows, startDate, context), startDate, step.doseAmount);
      }
    }
    return mergeRedundantRows(rows, from);
  });
}

/** Reverts what a future row changes, in it and in the later rows that inherited the change. */
export function removePlannedStep(
  protocol: Protocol,
  { id, seriesId }: Pick<Schedule, 'id' | 'seriesId'>,
  { today }: ChangeContext,
): Protocol {
  return updateSeries(protocol, seriesId, (series) => {
    const stepIndex = series.findIndex((row) => row.id === id);
    const [previousRow, step] = [series[stepIndex - 1], series[stepIndex]];
    if (!previousRow || !step || step.startDate <= today) {
      throw new UserFacingError('Only a step that hasn’t started can be removed.');
    }

    const rows = series.slice(0, stepIndex);
    let revertedFields = Object.entries(diffSchedule(step, previousRow));
    for (const row of series.slice(stepIndex)) {
      const ownChanges = diffSchedule(step, row);
      revertedFields = revertedFields.filter(([name]) => !(name in ownChanges));
      rows.push({ ...row, ...Object.fromEntries(revertedFields) });
    }
    return mergeRedundantRows(rows, step.startDate);
  });
}

/** Returns the earliest date to which `step` can move without replacing the row before it. */
export function getEarliestStartDate(series: Series, step: Schedule, today: LocalDate): LocalDate {
  const previousRow = series[series.indexOf(step) - 1];
  return previousRow ? getLaterDate(addDays(previousRow.startDate, 1), today) : today;
}

/** Moves the start of a future row, and with it each cycle or interval that counts from it. */
export function movePlannedStep(
  protocol: Protocol,
  { id, seriesId, startDate }: Pick<Schedule, 'id' | 'seriesId' | 'startDate'>,
  { today }: ChangeContext,
): Protocol {
  return updateSeries(protocol, seriesId, (series) => {
    const stepIndex = series.findIndex((row) => row.id === id);
    const step = series[stepIndex];
    if (!step || step.startDate < today) {
      throw new UserFacingError('Only a step that hasn’t started can be moved.');
    }
    if (startDate < getEarliestStartDate(series, step, today) || endsBefore(step, startDate)) {
      throw new UserFacingError('Choose a day between the steps before and after this one.');
    }

    const moveDate = (date: LocalDate): LocalDate => (date === step.startDate ? startDate : date);
    return series.map((row, index) => {
      if (index === stepIndex - 1) return { ...row, endDate: addDays(startDate, -1) };
      if (index < stepIndex) return row;
      return {
        ...row,
        startDate: moveDate(row.startDate),
        enteredOn: getEarlierDate(row.enteredOn, today),
        cycleAnchor: moveDate(row.cycleAnchor),
        intervalAnchor: row.followsRoutine ? row.intervalAnchor : moveDate(row.intervalAnchor),
      };
    });
  });
}
