import { quoteCell, RowError } from '../row-error';
import { indexSynonyms, splitWords } from './words';

const SECONDS_PER_DAY = 86_400;
const CLOCK_PATTERN =
  /^~?(\d{1,2})(?:[:.h]?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?(?:m\.?)?|h|uhr)?$/i;
/** "0.25" is either 00:25 or a quarter of a day. */
const AMBIGUOUS_TIME_PATTERN = /^0\.\d\d$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
const ZONE_START_PATTERN = /z$|utc|gmt|[+-]\d\d:?\d\d$|[+-]\d\d$/i;
const ZONE_NAME_PATTERN =
  /\b([ecmp][sd]?t|a[kecw]?[sd]t|[cew]es?t|mes?z|[bhijkn]st|nz[sd]t|sast|msk|sgt|hkt)$/i;
const OFFSET_PATTERN = /^(?:z|utc|gmt)?\s?(?:([+-])([01]?\d)(?::?([0-5]\d))?)?$/i;
const DAY_PART_PATTERN =
  /\b([ap]\.?m|morning|(after)?noon|midday|evening|night|bed(time)?|waking|fasted|breakfast|lunch|dinner|workout|morgens|mittags|abends|matin|midi|soir|tarde|noche)\b/i;
const MERIDIEMS = indexSynonyms({
  am: 'a am morning',
  pm: 'p pm afternoon evening',
  night: 'night bedtime',
});

/** True for words such as "before bed", which name no clock time. */
export function isDayPart(text: string): boolean {
  return !/\d/.test(text) && DAY_PART_PATTERN.test(text);
}

/** Appends AM or PM to a clock time that lacks it, according to a word such as "Evening". */
export function applyDayPart(clockText: string, dayPart: string): string {
  if (dayPart === '' || !/\d$/.test(clockText)) return clockText;
  const meridiem = MERIDIEMS.get(splitWords(dayPart).join('')) ?? '';
  if (meridiem !== 'night') return clockText + meridiem;
  const hour = Number(CLOCK_PATTERN.exec(clockText)?.[1]);
  return clockText + (hour < 6 || hour === 12 ? 'am' : 'pm');
}

/** True for an abbreviation such as "EST". */
export function isZoneName(text: string): boolean {
  return text.search(ZONE_NAME_PATTERN) === 0;
}

/** Splits "08:00+01:00" or "08:00 EST" into its clock time and its zone, which may be empty. */
export function splitTimeZone(text: string): { clockText: string; zoneSuffix: string } {
  const match = ZONE_NAME_PATTERN.exec(text) ?? ZONE_START_PATTERN.exec(text);
  if (!match) return { clockText: text, zoneSuffix: '' };
  return { clockText: text.slice(0, match.index).trim(), zoneSuffix: text.slice(match.index) };
}

/** Returns `Z` or `±HH:mm`. */
export function parseUtcOffset(text: string): string {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) throw new RowError(`${quoteCell(text)} isn’t a UTC offset like UTC+01:00.`);
  const [, sign, hours, minutes = '00'] = match;
  return hours ? `${sign}${hours.padStart(2, '0')}:${minutes}` : 'Z';
}

function parseSecondOfDay(text: string): number | null {
  if (AMBIGUOUS_TIME_PATTERN.test(text)) return null;
  if (DAY_FRACTION_PATTERN.test(text)) {
    const second = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
    return Math.min(second, SECONDS_PER_DAY - 1);
  }
  const [, hourText, minuteText = '0', secondText = '0', meridiem] = CLOCK_PATTERN.exec(text) ?? [];
  if (hourText === undefined) return null;

  let hour = Number(hourText);
  if (meridiem?.toLowerCase() === 'a') {
    if (hour > 12) return null;
    hour %= 12;
  }
  if (meridiem?.toLowerCase() === 'p' && hour < 12) hour += 12;
  if (hour > 23 || Number(minuteText) > 59 || Number(secondText) > 59) return null;
  return hour * 3600 + Number(minuteText) * 60 + Number(secondText);
}

/** Parses a 12-hour time, a 24-hour time or a spreadsheet's fraction of a day into `HH:mm:ss`. */
export function parseClockTime(text: string): string {
  const second = parseSecondOfDay(text);
  if (second === null) throw new RowError(`${quoteCell(text)} isn’t a time like 20:30 or 8:30 PM.`);
  return new Date(second * 1000).toISOString().slice(11, 19);
}
