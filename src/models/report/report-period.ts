import { addDays, getEarlierDate, type DateRange, type LocalDate } from '../time/local-date';

export const REPORT_PERIODS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: 'all', label: 'All' },
] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number]['value'];

/** A numeric `period` is a day count that includes `today`. */
export function getPeriodRange(
  period: ReportPeriod,
  today: LocalDate,
  firstEntryDate: LocalDate,
): DateRange {
  const from =
    period === 'all' ? getEarlierDate(firstEntryDate, today) : addDays(today, 1 - period);
  return { from, to: today };
}

export function findRangeError({ from, to }: DateRange): string | null {
  return from > to ? 'Choose an end on or after the start.' : null;
}
