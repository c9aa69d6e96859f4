import type { LocalDate } from '../time/local-date';
import type { DailyNote } from './daily-note';
import { formatPattern } from './format-pattern';
import type { Pattern } from './patterns';

/** A date qualifies if `doseLogs` and `healthEntries` each have a record on it. */
export const REQUIRED_QUALIFYING_DAY_COUNT = 7;
export const LEADING_PATTERN_COUNT = 3;

export const INSUFFICIENT_DATA_TEXT = 'Keep logging to see patterns.';
export const NO_PATTERNS_TEXT = 'Nothing has moved together yet.';

export type NoteContent =
  | { status: 'insufficientData'; qualifyingDayCount: number }
  | { status: 'ready'; trackedDayCount: number; patterns: Pattern[] };

/** Builds the stored form of a note: its leading patterns, in metric units. */
export function buildStoredNote(date: LocalDate, content: NoteContent): DailyNote {
  if (content.status === 'insufficientData') {
    return { date, text: INSUFFICIENT_DATA_TEXT, basedOnDays: content.qualifyingDayCount };
  }
  const lines = content.patterns
    .slice(0, LEADING_PATTERN_COUNT)
    .map((pattern) => formatPattern(pattern, 'metric'))
    .map(({ headline, detail }) => `${headline} ${detail}`);
  return { date, text: lines.join('\n') || NO_PATTERNS_TEXT, basedOnDays: content.trackedDayCount };
}
