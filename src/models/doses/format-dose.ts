import type { DueDose } from '../protocol/due-doses';
import {
  formatDay,
  formatRelativeDay,
  formatClockTime,
  formatTimeOfDay,
} from '../time/format-date';
import type { LocalDate } from '../time/local-date';
import type { DoseLog } from './dose-log';

/** Formats a day for use inside a sentence: "today", "3 days ago" or "Mar 2". */
export function formatInlineDay(date: LocalDate, today: LocalDate): string {
  const text = formatRelativeDay(date, today);
  return text === formatDay(date, today) ? text : text.toLowerCase();
}

/** "yesterday, 8:00 AM" */
export function formatDueTime({ dueDate, schedule }: DueDose, today: LocalDate): string {
  return `${formatInlineDay(dueDate, today)}, ${formatTimeOfDay(schedule.timeOfDay)}`;
}

/** "yesterday, 8:12 AM" */
export function formatLogTime({ localDate, takenAt }: DoseLog, today: LocalDate): string {
  return `${formatInlineDay(localDate, today)}, ${formatClockTime(takenAt)}`;
}
