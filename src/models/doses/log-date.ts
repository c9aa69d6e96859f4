import { getLocalDate, MS_PER_DAY, MS_PER_HOUR, type LocalDate } from '../time/local-date';
import type { DoseLog } from './dose-log';

const MIN_UTC_OFFSET_MS = -12 * MS_PER_HOUR;
const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;

function isOnDateInAnyZone(instant: Date, date: LocalDate): boolean {
  const elapsedMs = instant.getTime() - Date.parse(`${date}T00:00:00Z`);
  return elapsedMs + MAX_UTC_OFFSET_MS >= 0 && elapsedMs + MIN_UTC_OFFSET_MS < MS_PER_DAY;
}

/**
 * Returns the `localDate` of `log` after its instant is set to `takenAt`. A log from another time
 * zone keeps its date, unless the edit changes the date in the device's zone or makes it impossible.
 */
export function getEditedLocalDate(log: DoseLog, takenAt: string): LocalDate {
  if (takenAt === log.takenAt) return log.localDate;
  const instant = new Date(takenAt);
  const deviceDate = getLocalDate(instant);
  const isDateUnchanged = deviceDate === getLocalDate(new Date(log.takenAt));
  return isDateUnchanged && isOnDateInAnyZone(instant, log.localDate) ? log.localDate : deviceDate;
}
