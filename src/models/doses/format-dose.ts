import type { DueDose } from '../protocol/due-doses';
import {
  formatDay,
  formatRelativeDay,
  formatClockTime,
  formatTimeOfDay,
} from '../time/format-date';
import { getLocalDate, type LocalDate } from '../time/local-date';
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

/**
 * "yesterday, 8:12 AM". The time is in the device's zone, so a log whose date differs there shows
 * both dates: "Mar 2 (Mar 1, 5:00 PM in this time zone)".
 */
export function formatLogTime({ localDate, takenAt }: DoseLog, today: LocalDate): string {
  const dayText = formatInlineDay(localDate, today);
  const timeText = formatClockTime(takenAt);
  const deviceDate = getLocalDate(new Date(takenAt));
  if (deviceDate === localDate) return `${dayText}, ${timeText}`;
  return `${dayText} (${formatDay(deviceDate, today)}, ${timeText} in this time zone)`;
}
