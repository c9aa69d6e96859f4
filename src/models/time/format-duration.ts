import { roundToDecimals } from '../amounts/amount';
import { formatCount } from '../text';

type TimeUnit = { name: string; hours: number; decimalCount: number };

const MINUTE: TimeUnit = { name: 'minute', hours: 1 / 60, decimalCount: 0 };
const HOUR: TimeUnit = { name: 'hour', hours: 1, decimalCount: 3 };
const DAY: TimeUnit = { name: 'day', hours: 24, decimalCount: 1 };

function pickTimeUnit(hours: number): TimeUnit {
  if (hours < HOUR.hours) return MINUTE;
  return hours < 3 * DAY.hours ? HOUR : DAY;
}

function convertHours(hours: number, unit: TimeUnit): number {
  return roundToDecimals(hours / unit.hours, unit.decimalCount);
}

function formatInUnit(hours: number, unit: TimeUnit): string {
  return formatCount(convertHours(hours, unit), unit.name);
}

/** "15 minutes", "4.1 hours" or "7 days". Minutes and days are rounded. */
export function formatDuration(hours: number): string {
  return formatInUnit(hours, pickTimeUnit(hours));
}

/** "168 hours", or `null` if `formatDuration` already uses hours. */
export function formatExactHours(hours: number): string | null {
  return pickTimeUnit(hours) === HOUR ? null : formatInUnit(hours, HOUR);
}

/** "17 to 20 days", in the unit that `formatDuration` uses for `referenceHours`. */
export function formatDurationRange(
  [minimumHours, maximumHours]: readonly [number, number],
  referenceHours: number,
): string {
  const unit = pickTimeUnit(referenceHours);
  return `${convertHours(minimumHours, unit)} to ${formatInUnit(maximumHours, unit)}`;
}
