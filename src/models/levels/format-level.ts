import { roundToDecimals, roundToSignificantDigits } from '../amounts/amount';
import { formatQuantity, type DoseUnit } from '../amounts/dose-unit';
import {
  formatDateRange,
  formatDay,
  formatHour,
  formatMonthDay,
  formatShortDay,
  formatClockTime,
  formatWeekday,
} from '../time/format-date';
import { getWeekday, getLocalDate, type LocalDate } from '../time/local-date';
import type { TimeSpan } from './level-curve';
import type { WindowSize } from './level-window';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_DECIMAL_COUNT = 4;
const NO_BREAK_SPACE = '\u00a0';

function getDateAt(time: number): LocalDate {
  return getLocalDate(new Date(time));
}

/** Rounds to three significant digits and at most four decimals, but keeps every whole digit. */
export function roundLevel(level: number): number {
  if (level >= 100) return Math.round(level);
  if (level < 0.01) return roundToDecimals(level, MAX_DECIMAL_COUNT);
  return roundToSignificantDigits(level, SIGNIFICANT_DIGIT_COUNT);
}

/** "0.5 mg" */
export function formatLevel(level: number, unit: DoseUnit): string {
  return formatQuantity(roundLevel(level), unit);
}

/** "Mon, Mar 2, 8:30 AM" */
export function formatReadingTime(time: number): string {
  return `${formatShortDay(getDateAt(time))}, ${formatClockTime(time)}`;
}

/** "Mar 2" in a month, "Mon" in a week, and "8 AM" in a shorter window. */
export function formatTimeTick(time: number, size: WindowSize): string {
  if (size === '1m') return formatMonthDay(getDateAt(time));
  return size === '1w' ? formatWeekday(getWeekday(getDateAt(time))) : formatHour(time);
}

/** "Mar 2" in a month, "Mon, Mar 2" in a week, and "Mon 8:30 AM" in a shorter window. */
export function formatExtremeTime(time: number, size: WindowSize): string {
  if (size === '1m') return formatTimeTick(time, size);
  // A week starts and ends on the same weekday, so the weekday alone is ambiguous.
  if (size === '1w') return formatShortDay(getDateAt(time));
  return `${formatTimeTick(time, '1w')} ${formatClockTime(time).replaceAll(' ', NO_BREAK_SPACE)}`;
}

/** "Mar 2 – Mar 9", or "Mar 2" within one day. */
export function formatTimeSpan({ start, end }: TimeSpan, now: number): string {
  const today = getDateAt(now);
  const range = { from: getDateAt(start), to: getDateAt(end) };
  return range.from === range.to ? formatDay(range.from, today) : formatDateRange(range, today);
}
