import { joinDetails } from '../text';
import { formatDay } from '../time/format-date';
import { getLocalDate, type LocalDate } from '../time/local-date';

export type ExportStatus = { lastExportAt: string | null; lastBackupAt: string | null };

/** "Last exported today · Last backed up Mar 2" */
export function formatExportStatus(
  { lastExportAt, lastBackupAt }: ExportStatus,
  today: LocalDate,
): string {
  function formatInstant(instant: string): string {
    const date = getLocalDate(new Date(instant));
    return date === today ? 'today' : formatDay(date, today);
  }
  return (
    joinDetails(
      lastExportAt && `Last exported ${formatInstant(lastExportAt)}`,
      lastBackupAt && `Last backed up ${formatInstant(lastBackupAt)}`,
    ) || 'No export or backup yet'
  );
}
