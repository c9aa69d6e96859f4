import {
  addDays,
  countDaysBetween,
  toInstant,
  getLocalDate,
  type DateRange,
  type LocalDate,
  type LocalMonth,
  type TimeOfDay,
} from './local-date';

// Every function follows the device's locale. The examples are for en-US.

const FORMAT_OPTIONS = {
  longDay: { weekday: 'long', month: 'long', day: 'numeric' },
  longDayWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

/** A Monday without a daylight saving transition, so that every wall-clock time exists on it. */
const REFERENCE_MONDAY = '2024-01-08';
const MAX_RELATIVE_DAY_COUNT = 6;

const formatterCache = new Map<FormatName, Intl.DateTimeFormat>();

function getFormatter(name: FormatName): Intl.DateTimeFormat {
  let formatter = formatterCache.get(name);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[name]);
    formatterCache.set(name, formatter);
  }
  return formatter;
}

function formatLocalDate(name: FormatName, date: LocalDate): string {
  // Noon stays on `date` even if `Date` and `Intl` disagree about the UTC offset.
  return getFormatter(name).format(toInstant(date, '12:00'));
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** "Monday, March 2". With `today`, a date in another year includes the year. */
export function formatLongDay(date: LocalDate, today: LocalDate = date): string {
  return formatLocalDate(isSameYear(date, today) ? 'longDay' : 'longDayWithYear', date);
}

/** "Mon, Mar 2" */
export function formatShortDay(date: LocalDate): string {
  return formatLocalDate('shortDay', date);
}

/** "Mar 2" */
export function formatMonthDay(date: LocalDate): string {
  return formatLocalDate('monthDay', date);
}

/** "Mar 2, 2026" */
export function formatDate(date: LocalDate): string {
  return formatLocalDate('date', date);
}

/** "Mar 2" in the year of `today`, otherwise "Mar 2, 2025". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return isSameYear(date, today) ? formatMonthDay(date) : formatDate(date);
}

/** "Mar 2 – Mar 8" */
export function formatDateRange({ from, to }: DateRange, today: LocalDate): string {
  return `${formatDay(from, today)} – ${formatDay(to, today)}`;
}

/** "March 2026" */
export function formatMonthYear(month: LocalMonth): string {
  return formatLocalDate('monthYear', `${month}-01`);
}

/** "Monday", "Mon" or "M". `weekday` is an ISO weekday: 1 is Monday and 7 is Sunday. */
export function formatWeekday(
  weekday: number,
  width: 'long' | 'short' | 'narrow' = 'short',
): string {
  return formatLocalDate(`${width}Weekday`, addDays(REFERENCE_MONDAY, weekday - 1));
}

/** "8:30 AM". `instant` is a Date, an ISO timestamp or epoch milliseconds. */
export function formatClockTime(instant: Date | string | number): string {
  return getFormatter('time').format(new Date(instant));
}

/** "Mar 2, 2026, 8:30 AM" */
export function formatDateTime(instant: string): string {
  return `${formatDate(getLocalDate(new Date(instant)))}, ${formatClockTime(instant)}`;
}

/** "8 AM" */
export function formatHour(instant: Date | string | number): string {
  return getFormatter('hour').format(new Date(instant));
}

/** "8:30 AM" */
export function formatTimeOfDay(time: TimeOfDay): string {
  return formatClockTime(toInstant(REFERENCE_MONDAY, time));
}

/** "Today", "Yesterday", "Tomorrow", "3 days ago" or "In 3 days"; from a week away, the date. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) > MAX_RELATIVE_DAY_COUNT) return formatDay(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}
