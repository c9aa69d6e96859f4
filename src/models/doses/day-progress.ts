import { formatCount } from '../text';
import type { LocalDate } from '../time/local-date';
import type { DayAgenda } from './agenda';

export type DayProgress = {
  date: LocalDate;
  dueCount: number;
  loggedCount: number;
  skippedCount: number;
  otherLogCount: number;
};

export function getDayProgress({ date, doses, otherLogs }: DayAgenda): DayProgress {
  return {
    date,
    dueCount: doses.length,
    loggedCount: doses.filter((dose) => dose.status === 'logged').length,
    skippedCount: doses.filter((dose) => dose.status === 'skipped').length,
    otherLogCount: otherLogs.length,
  };
}

/** "2 of 5 logged, 1 skipped" */
export function formatDayProgress({
  dueCount,
  loggedCount,
  skippedCount,
  otherLogCount,
}: DayProgress): string {
  if (dueCount === 0)
    return otherLogCount > 0 ? `${formatCount(otherLogCount, 'dose')} logged` : 'Nothing due';
  const loggedText = `${loggedCount} of ${dueCount} logged`;
  return skippedCount > 0 ? `${loggedText}, ${skippedCount} skipped` : loggedText;
}
