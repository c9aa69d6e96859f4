import { isExists } from 'date-fns/isExists';

import { addDays, type LocalDate } from '../../time/local-date';
import { indexSynonyms, splitWords } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell means under each order, or `null` where it is not a date. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

const MIN_YEAR = 1970;
/** Day 0 of the serial numbers that Excel, Numbers, LibreOffice and Google Sheets export. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,](\d+))?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})-?(\d{2})-?(\d{2})$/;
const TIME_START_PATTERN = /(?:^|[\sT,])(\d{1,2}(?::\d|h\d|\s?[ap]\.?m\b))/i;
const MAX_CELL_LENGTH = 80;

/** English, German, French and Spanish. */
const MONTHS = indexSynonyms({
  '01': 'jan january januar janv janvier ene enero',
  '02': 'feb february februar fevr fevrier febrero',
  '03': 'mar march marz mrz mars marzo',
  '04': 'apr april avr avril abr abril',
  '05': 'may mai mayo',
  '06': 'jun june juni juin junio',
  '07': 'jul july juli juil juillet julio',
  '08': 'aug august aout ago agosto',
  '09': 'sep sept september septembre septiembre',
  '10': 'oct october okt oktober octobre octubre',
  '11': 'nov november novembre noviembre',
  '12': 'dec december dez dezember decembre dic diciembre',
});
/** Connecting words and the days of the week. */
const IGNORED_WORD_PATTERNS = [
  /^(of|at|de)$/,
  /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$/,
  /^(mo|di|mi|do|fr|sa|so|mittwoch|(mon|diens|donners|frei|sams|sonn)tag)$/,
  /^((lun|mar|mercre|jeu|vendre|same)di|dimanche)$/,
  /^(lunes|martes|miercoles|jueves|viernes|sabado|domingo)$/,
];
/** Matches "11/14", "14.11." and "14-Nov", but not a number such as "2.5". */
const YEARLESS_PATTERN = /[/a-z]|\.$/i;
/** A leap year, so that February 29 has a reading. */
const PLACEHOLDER_YEAR = '2000';

function createDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  if (!/^(\d\d){1,2} \d\d? \d\d?$/.test(`${yearText} ${monthText} ${dayText}`)) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += year < MIN_YEAR % 100 ? 2000 : 1900;
  if (year < MIN_YEAR || !isExists(year, Number(monthText) - 1, Number(dayText))) return null;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function createSingleReading(date: LocalDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** Splits a cell such as "11/3/26 8:06 AM". Either part may be empty. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const [, serialDay, dayFraction] = SERIAL_PATTERN.exec(text) ?? [];
  if (serialDay) {
    const hasTime = dayFraction !== undefined && Number(dayFraction) > 0;
    return { dateText: serialDay, timeText: hasTime ? `0.${dayFraction.padEnd(3, '0')}` : '' };
  }
  const match = TIME_START_PATTERN.exec(text);
  if (!match) return { dateText: text, timeText: '' };
  const timeIndex = match.index + match[0].length - match[1]!.length;
  return { dateText: text.slice(0, match.index), timeText: text.slice(timeIndex) };
}

function splitDateWords(text: string): string[] {
  return splitWords(text.replace(/(\d)(st|nd|rd|th|er)\b/i, '$1')).filter(
    (word) => !IGNORED_WORD_PATTERNS.some((pattern) => pattern.test(word)),
  );
}

export function isYearless(text: string): boolean {
  return YEARLESS_PATTERN.test(text) && splitDateWords(text).length === 2;
}

/** Parses a date without a time. If `isYearless(text)`, the caller must replace the year. */
export function parseDateReadings(text: string): DateReadings {
  const compact = COMPACT_DATE_PATTERN.exec(text);
  if (compact) return createSingleReading(createDate(compact[1]!, compact[2]!, compact[3]!));
  if (SERIAL_PATTERN.test(text))
    return createSingleReading(addDays(SERIAL_EPOCH, parseInt(text, 10)));
  if (text.length > MAX_CELL_LENGTH) return createSingleReading(null);

  const words = splitDateWords(text);
  if (isYearless(text)) words.push(PLACEHOLDER_YEAR);
  if (words.length !== 3) return createSingleReading(null);
  const [first, second, third] = words as [string, string, string];

  const leadingMonth = MONTHS.get(first);
  const middleMonth = MONTHS.get(second);
  if (leadingMonth) return createSingleReading(createDate(third, leadingMonth, second));
  if (first.length === 4)
    return createSingleReading(createDate(first, middleMonth ?? second, third));
  if (middleMonth) return createSingleReading(createDate(third, middleMonth, first));
  return {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: words.every((word) => word.length === 2) ? createDate(first, second, third) : null,
  };
}

export function isDateCell(text: string): boolean {
  return Object.values(parseDateReadings(splitDateTime(text.trim()).dateText)).some(Boolean);
}
