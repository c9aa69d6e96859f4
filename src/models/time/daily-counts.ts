import { countDaysBetween, type DateRange, type LocalDate } from './local-date';

/** One count for each date of a range, in date order. */
export type DailyCounts = readonly number[];

export function createZeroCounts({ from, to }: DateRange): number[] {
  return new Array<number>(countDaysBetween(from, to) + 1).fill(0);
}

/** Counts the occurrences of each date of `range`. Every element of `dates` must be in `range`. */
export function countByDate(dates: readonly LocalDate[], range: DateRange): number[] {
  const counts = createZeroCounts(range);
  for (const date of dates) counts[countDaysBetween(range.from, date)]! += 1;
  return counts;
}

/** Adds `counts[index]` to `totals[offset + index]`, ignoring indices outside `totals`. */
export function addCounts(totals: number[], counts: DailyCounts, offset: number): void {
  const endIndex = Math.min(counts.length, totals.length - offset);
  for (let index = Math.max(0, -offset); index < endIndex; index += 1) {
    totals[offset + index]! += counts[index]!;
  }
}
