import type { ClockReading } from '../change-context';
import { toInstant, getLocalDate, type LocalDate } from '../time/local-date';
import { isDateCell, isYearless, splitDateTime } from './cells/date-cell';
import {
  applyDayPart,
  isDayPart,
  isZoneName,
  parseClockTime,
  parseUtcOffset,
  splitTimeZone,
} from './cells/time-cell';
import { quoteCell, RowError } from './row-error';
import type { RowDates, RowTime, RowValues } from './types';

const DEFAULT_TIME = '12:00';
/** The end of "08:00-09:00" would otherwise parse as a UTC offset. */
const TIME_RANGE_PATTERN = /^[\d:.]+\s?([ap]m)?\s?-\s?[\d:.]+\s?([ap]m)?$/i;

export type RowContext = ClockReading & {
  datesByLine: RowDates['datesByLine'];
  /** The qualifier of each field's header, such as "mcg" in "Dose (mcg)". */
  qualifiers: RowValues;
  checkZoneName: (zoneName: string) => void;
};

export function readRowDate(line: number, values: RowValues, context: RowContext): LocalDate {
  const date = readStatedDate(line, values, context);
  if (date > context.today) throw new RowError(`${quoteCell(values.date)} is in the future.`);
  return date;
}

function readStatedDate(line: number, { date: text }: RowValues, context: RowContext): LocalDate {
  const date = context.datesByLine.get(line);
  if (date) return date;
  if (text === '') throw new RowError('It has no date on which it was taken.');
  throw new RowError(
    isDateCell(text) && !isYearless(splitDateTime(text).dateText)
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

/** Returns '' for the device's time zone. */
function readUtcOffset(zoneText: string | undefined, { checkZoneName }: RowContext): string {
  if (!zoneText) return '';
  if (!isZoneName(zoneText)) return parseUtcOffset(zoneText);
  checkZoneName(zoneText);
  return '';
}

/** A time without a UTC offset is in the device's time zone. A row without a time gets noon. */
export function readRowTime(line: number, values: RowValues, context: RowContext): RowTime {
  const { now, qualifiers } = context;
  const timeText = getTimeText(values);
  if (timeText === '') {
    const localDate = readRowDate(line, values, context);
    const noon = toInstant(localDate, DEFAULT_TIME);
    const takenAt = (noon > now ? now : noon).toISOString();
    return { takenAt, localDate, hasTime: false, sourceTime: localDate };
  }

  const date = readStatedDate(line, values, context);
  const { clockText, zoneSuffix } = splitTimeZone(timeText.replace(/[()]/g, ''));
  const time = parseClockTime(applyDayPart(clockText, values.meridiem));
  const headerZone = [qualifiers.time, qualifiers.date].find(
    (text) => /^(utc|gmt)/i.test(text) || isZoneName(text),
  );
  const offset = readUtcOffset(zoneSuffix || values.utcOffset || headerZone, context);
  const instant = offset ? new Date(`${date}T${time}${offset}`) : toInstant(date, time);
  if (instant > now) {
    throw new RowError(`${quoteCell(`${values.date} ${values.time}`.trim())} is in the future.`);
  }
  // A timestamp in UTC says nothing about where the dose was taken. Any other offset does.
  const isUtcTimestamp = offset === 'Z' || (offset === '+00:00' && zoneSuffix !== '');
  return {
    takenAt: instant.toISOString(),
    localDate: isUtcTimestamp ? getLocalDate(instant) : date,
    hasTime: true,
    sourceTime: `${date}T${time.slice(0, 5)}${offset}`,
  };
}
