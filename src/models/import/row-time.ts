import type { ClockReading } from '../change-context';
import { toInstant, toLocalDate, type LocalDate } from '../time/local-date';
import { isDateCell, splitDateTime } from './cells/date-cell';
import { isDayPart, parseClockTime, parseUtcOffset, splitTimeZone } from './cells/time-cell';
import { quoteCell, RowError } from './row-error';
import type { RowTime, RowValues } from './types';

const DEFAULT_TIME = '12:00';
/** The end of "08:00-09:00" would otherwise parse as a UTC offset. */
const TIME_RANGE_PATTERN = /^[\d:.]+\s?([ap]m)?\s?-\s?[\d:.]+\s?([ap]m)?$/i;

export type RowContext = ClockReading & {
  /** The result of `resolveDates`. */
  dates: Map<string, LocalDate | null>;
  /** The qualifier of each field's header, such as "mcg" in "Dose (mcg)". */
  qualifiers: RowValues;
};

export function readRowDate(values: RowValues, { dates, today }: RowContext): LocalDate {
  const date = readStatedDate(values, dates);
  if (date > today) throw new RowError(`${quoteCell(values.date)} is in the future.`);
  return date;
}

function readStatedDate({ date: text }: RowValues, dates: RowContext['dates']): LocalDate {
  if (text === '') throw new RowError('It has no date on which it was taken.');
  const date = dates.get(splitDateTime(text).dateText);
  if (date) return date;
  throw new RowError(
    isDateCell(text)
      ? `${quoteCell(text)} doesn’t fit the chosen order of day and month.`
      : `${quoteCell(text)} isn’t a date with a day, a month and a year.`,
  );
}

/** The time column takes precedence, because spreadsheets append midnight to plain dates. */
function getTimeText({ date, time }: RowValues): string {
  if (time === '' || isDayPart(time)) return splitDateTime(date).timeText;
  if (TIME_RANGE_PATTERN.test(time)) throw new RowError(`${quoteCell(time)} isn’t a single time.`);
  const { dateText, timeText } = splitDateTime(time);
  return /\d/.test(dateText) && timeText !== '' ? timeText : time;
}

/** A time without a UTC offset is in the device's time zone. A row without a time gets noon. */
export function readRowTime(values: RowValues, context: RowContext): RowTime {
  const { dates, now, qualifiers } = context;
  const timeText = getTimeText(values);
  if (timeText === '') {
    const localDate = readRowDate(values, context);
    const noon = toInstant(localDate, DEFAULT_TIME);
    const takenAt = (noon > now ? now : noon).toISOString();
    return { takenAt, localDate, hasTime: false, sourceTime: localDate };
  }

  const date = readStatedDate(values, dates);
  const { clockText, offsetText } = splitTimeZone(timeText);
  const time = parseClockTime(/\d$/.test(clockText) ? clockText + values.meridiem : clockText);
  const headerZone = [qualifiers.time, qualifiers.date].find((text) => /^(utc|gmt)/i.test(text));
  const zoneText = offsetText || values.utcOffset || headerZone;
  const offset = zoneText ? parseUtcOffset(zoneText) : '';
  const instant = offset ? new Date(`${date}T${time}${offset}`) : toInstant(date, time);
  if (instant > now) {
    throw new RowError(`${quoteCell(`${values.date} ${values.time}`.trim())} is in the future.`);
  }
  // A timestamp in UTC says nothing about where the dose was taken. Any other offset does.
  const isUtcTimestamp = offset === 'Z' || (offset === '+00:00' && offsetText !== '');
  return {
    takenAt: instant.toISOString(),
    localDate: isUtcTimestamp ? toLocalDate(instant) : date,
    hasTime: true,
    sourceTime: `${date}T${time.slice(0, 5)}${offset}`,
  };
}
