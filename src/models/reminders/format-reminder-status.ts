import { formatDay } from '../time/format-date';
import type { LocalDate } from '../time/local-date';
import type { ReminderStatus } from './reminder';

/** "Set through Mar 2", or the reason that no reminder is set. */
export function formatReminderStatus(
  { status, hasFailed }: { status: ReminderStatus | null; hasFailed: boolean },
  today: LocalDate,
): string {
  if (hasFailed) return 'Not up to date';
  if (status === null) return 'Updating…';
  if (status.permission === 'denied') return 'Not allowed on this phone';
  if (status.scheduledThrough === null) return 'None coming up';
  return `Set through ${formatDay(status.scheduledThrough, today)}`;
}
