import { summarizeSnapshot, type DataSummary } from '@/models/snapshot/data-summary';
import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import { InvalidSnapshotError } from '@/models/snapshot/snapshot-errors';
import type { BackupDownload } from '@/services/backup/backup-api';
import { readDataSummary } from '@/storage/data/data-summary-repository';
import { DataComparison } from '@/ui/components/data/data-comparison';

import { useDatabase } from '../store/use-database';
import { useDialog } from '../use-dialog';

type ConflictChoice = 'restore' | 'overwrite' | null;

const RESTORE_CHOICE = { value: 'restore', label: 'Restore to this phone' } as const;
const OVERWRITE_CHOICE = {
  value: 'overwrite',
  label: 'Overwrite the backup',
  variant: 'danger',
} as const;

/**
 * Returns `null` for an invalid snapshot.
 *
 * @throws NewerSnapshotError, so that an older release never overwrites a newer format.
 */
function summarizeBackup({ snapshot }: BackupDownload): DataSummary | null {
  try {
    return summarizeSnapshot(parseSnapshot(snapshot));
  } catch (error) {
    if (error instanceof InvalidSnapshotError) return null;
    throw error;
  }
}

/** Returns the function that shows both sides of a conflict and resolves to the user's choice. */
export function useConflictChoice(): (backup: BackupDownload) => Promise<ConflictChoice> {
  const database = useDatabase();
  const { requestChoice } = useDialog();

  return async (backup) => {
    const backupSummary = summarizeBackup(backup);
    if (!backupSummary) {
      return requestChoice({
        title: 'Overwrite the damaged backup?',
        message:
          'Your account holds a backup that can’t be read. Overwriting it with this phone’s data can’t be undone.',
        choices: [OVERWRITE_CHOICE],
      });
    }
    return requestChoice({
      title: 'Which data do you want to keep?',
      message:
        'Restoring replaces all data on this phone, and you can undo it until you next log or edit something. Overwriting the backup can’t be undone.',
      children: (
        <DataComparison
          local={await database.read(readDataSummary)}
          incoming={backupSummary}
          incomingTitle="In your backup"
          savedAt={backup.savedAt}
        />
      ),
      choices: [RESTORE_CHOICE, OVERWRITE_CHOICE],
    });
  };
}
