import type { ChangeContext } from '../change-context';
import { groupBy, sortBy } from '../collections';
import { UserFacingError } from '../errors';
import { addDays, getEarlierDate, type LocalDate } from '../time/local-date';
import { filterByCompound, type Protocol } from './protocol';
import type { Schedule } from './schedule';

/** The rows that share a `seriesId`, oldest first. */
export type Series = readonly Schedule[];

export function getSeries(protocol: Protocol, seriesId: string): Series {
  const rows = protocol.schedules.filter((row) => row.seriesId === seriesId);
  return sortBy(rows, (row) => row.startDate);
}

/** Returns each series of a compound by its id. */
export function groupSeries(protocol: Protocol, compoundId: string): Map<string, Series> {
  const rows = sortBy(filterByCompound(protocol, compoundId).schedules, (row) => row.startDate);
  return groupBy(rows, (row) => row.seriesId);
}

export function endsBefore(row: Schedule, date: LocalDate): boolean {
  return row.endDate !== null && row.endDate < date;
}

/** Finds the row in effect on `date`, or else the next one. An ended series has neither. */
export function findRowFrom(series: Series, date: LocalDate): Schedule | undefined {
  return series.find((row) => !endsBefore(row, date));
}

/** Replaces one series with the result of `update`. */
export function updateSeries(
  protocol: Protocol,
  seriesId: string,
  update: (series: Series) => Series,
): Protocol {
  const series = getSeries(protocol, seriesId);
  if (series.length === 0) throw new UserFacingError('This schedule no longer exists.');
  const otherRows = protocol.schedules.filter((row) => row.seriesId !== seriesId);
  return { ...protocol, schedules: [...otherRows, ...update(series)] };
}

/** Splits the row that spans `date`, so that a row starts on `date`. What is due is unchanged. */
export function splitSeries(series: Series, date: LocalDate, context: ChangeContext): Series {
  return series.flatMap((row) => {
    if (row.startDate >= date || endsBefore(row, date)) return [row];
    const enteredOn = getEarlierDate(row.enteredOn, context.today);
    return [
      { ...row, endDate: addDays(date, -1) },
      { ...row, id: context.createId(), startDate: date, enteredOn },
    ];
  });
}

export function hasSameFields(
  first: Partial<Schedule>,
  second: Partial<Schedule>,
  fieldNames: readonly (keyof Schedule)[],
): boolean {
  return fieldNames.every((name) => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}

/** Merges each row into the adjacent row before it where `canMerge` accepts the pair. */
export function mergeRows(
  series: Series,
  canMerge: (previousRow: Schedule, row: Schedule) => boolean,
): Series {
  const mergedRows: Schedule[] = [];
  for (const row of series) {
    const previousRow = mergedRows.at(-1);
    if (previousRow?.endDate === addDays(row.startDate, -1) && canMerge(previousRow, row)) {
      mergedRows[mergedRows.length - 1] = { ...previousRow, endDate: row.endDate };
    } else {
      mergedRows.push(row);
    }
  }
  return mergedRows;
}
