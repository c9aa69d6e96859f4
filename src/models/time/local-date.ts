import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Sorts chronologically as a string. */
export type LocalDate = string;
/** A calendar month, as `YYYY-MM`. */
export type LocalMonth = string;
/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;
/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const DAYS_PER_WEEK = 7;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

// Schedule iteration converts the same few thousand dates repeatedly, and Hermes has no JIT.
const epochDayCache = new Map<LocalDate, number>();
const localDateCache = new Map<number, LocalDate>();

function toEpochDay(date: LocalDate): number {
  let epochDay = epochDayCache.get(date);
  if (epochDay === undefined) {
    epochDay = Date.parse(`${date}T00:00:00Z`) / MS_PER_DAY;
    epochDayCache.set(date, epochDay);
  }
  return epochDay;
}

function fromEpochDay(epochDay: number): LocalDate {
  let date = localDateCache.get(epochDay);
  if (date === undefined) {
    date = new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
    localDateCache.set(epochDay, date);
  }
  return date;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `to - from` in calendar days, independent of daylight saving time. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Returns the remainder in `[0, divisor)`, also for a negative `dividend`. */
export function floorMod(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  // Epoch day 0 was a Thursday.
  return floorMod(toEpochDay(date) + 3, 7) + 1;
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, 1 - getWeekday(date));
  return { from, to: addDays(from, 6) };
}

/** Lists the Monday-to-Sunday weeks that overlap the range. */
export function listWeeks({ from, to }: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  for (let week = getWeekRange(from); week.from <= to; week = getWeekRange(addDays(week.to, 1))) {
    weeks.push(week);
  }
  return weeks;
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

export function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  return toLocalMonth(getLocalDate(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month: LocalMonth): DateRange {
  return { from: `${month}-01`, to: getLocalDate(endOfMonth(parseISO(month))) };
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return formatISO(instant, { representation: 'time' }).slice(0, 5);
}

/**
 * Resolves a wall-clock time in the device's time zone. A time inside a daylight saving gap moves
 * forward by the gap; a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: TimeOfDay): Date {
  const day = new Date(toEpochDay(date) * MS_PER_DAY);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  // `new Date(year, ...)` would map a year below 100 to the 1900s. Noon avoids daylight saving gaps.
  const instant = new Date(2000, 0, 1, 12);
  instant.setFullYear(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate());
  instant.setHours(hours, minutes, seconds);
  return instant;
}

/** Returns the range of `from` and every later date. */
export function getRangeFrom(from: LocalDate): DateRange {
  return { from, to: '9999-12-31' };
}
