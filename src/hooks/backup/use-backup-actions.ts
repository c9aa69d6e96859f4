import { useState } from 'react';

import { BackupConflictError, ServerUnavailableError } from '@/models/backup/backup-errors';
import { getBackupStatus } from '@/models/backup/backup-link';
import { getUserMessage, UserFacingError } from '@/models/errors';
import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import type { BackupDownload } from '@/services/backup/backup-api';
import {
  ensureBackupLink,
  readBackupState,
  recordSyncedBackup,
  updateBackupLink,
} from '@/storage/backup/backup-link-repository';
import { uploadBackup, type AccountContext } from '@/storage/backup/backup-upload';
import type { ProgressListener } from '@/storage/engine/write-entries';
import type { Transfer } from '@/ui/components/account/transfer-progress';

import { readClock } from '../clock';
import { MUTATION_KEYS } from '../query-keys';
import { useAccountTask } from './use-account-task';
import { useConflictChoice } from './use-conflict-choice';
import { useReplaceData, type ReplacementRequest } from '../data/use-replace-data';
import { useServices } from '../use-services';
import { useToast } from '../use-toast';

type BackupActions = {
  backUpData: () => Promise<void>;
  restoreData: () => Promise<void>;
  transfer: Transfer | null;
  errorMessage: string | null;
};

function createRestoreRequest(
  { session }: AccountContext,
  backup: BackupDownload,
): ReplacementRequest {
  return {
    snapshot: parseSnapshot(backup.snapshot),
    source: 'cloud',
    extendTransaction: (transaction) =>
      recordSyncedBackup(transaction, {
        email: session.email,
        savedAt: backup.savedAt,
        revision: backup.revision,
        dataRevision: transaction.revision,
      }),
  };
}

export function useBackupActions(): BackupActions {
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { replaceData, commitReplacement, progress: restoreProgress } = useReplaceData();
  const requestConflictChoice = useConflictChoice();
  const [transfer, setTransfer] = useState<Transfer | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function trackTransfer<Result>(
    label: string,
    runTransfer: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    const onProgress: ProgressListener = (progress) => setTransfer({ label, progress });
    setTransfer({ label, progress: null });
    return runTransfer(onProgress).finally(() => setTransfer(null));
  }

  function downloadBackup({ api, session }: AccountContext): Promise<BackupDownload | null> {
    return trackTransfer('Downloading your backup', () => api.getBackup(session.token));
  }

  async function uploadData(context: AccountContext): Promise<void> {
    const isUploaded = await trackTransfer('Sending your data', (onProgress) =>
      uploadBackup(context, readClock().now, onProgress),
    );
    if (!isUploaded) return;
    haptics.playSuccess();
    showToast({ message: 'Backup complete' });
  }

  async function overwriteBackup(context: AccountContext, revision: number | null): Promise<void> {
    await context.database.write((transaction) =>
      updateBackupLink(transaction, { baseRevision: revision, hasConflict: false }),
    );
    await uploadData(context);
  }

  async function resolveConflict(context: AccountContext): Promise<void> {
    const backup = await downloadBackup(context);
    if (!backup) return overwriteBackup(context, null);
    const choice = await requestConflictChoice(backup);
    if (choice === 'restore') await commitReplacement(createRestoreRequest(context, backup));
    if (choice === 'overwrite') await overwriteBackup(context, backup.revision);
  }

  const backupTask = useAccountTask(
    async (context) => {
      const { database, session } = context;
      await database.write((transaction) => ensureBackupLink(transaction, session.email));
      try {
        await uploadData(context);
      } catch (error) {
        if (error instanceof BackupConflictError) return resolveConflict(context);
        // The pending status already tells the user that the upload will be retried.
        const state = await database.read((reader) => readBackupState(reader, session.email));
        const willRetry =
          error instanceof ServerUnavailableError && getBackupStatus(state) === 'pending';
        if (!willRetry) throw error;
      }
    },
    { mutationKey: MUTATION_KEYS.backupUpload },
  );

  const restoreTask = useAccountTask(async (context) => {
    const backup = await downloadBackup(context);
    if (!backup) throw new UserFacingError('This account has no backup to restore yet.');
    await replaceData(createRestoreRequest(context, backup));
  });

  function runTask(task: typeof backupTask): Promise<void> {
    setErrorMessage(null);
    return task.mutateAsync().catch((error) => setErrorMessage(getUserMessage(error)));
  }

  return {
    backUpData: () => runTask(backupTask),
    restoreData: () => runTask(restoreTask),
    transfer:
      restoreProgress === null
        ? transfer
        : { label: 'Restoring your data', progress: restoreProgress },
    errorMessage,
  };
}
