import { BackupConflictError, BackupTooLargeError } from '@/models/backup/backup-errors';
import type { Session } from '@/models/backup/session';
import type { BackupApi } from '@/services/backup/backup-api';

import { readBackupState, recordSyncedBackup, updateBackupLink } from './backup-link-repository';
import type { Database } from '../engine/database';
import type { Transaction } from '../engine/transaction';
import type { ProgressListener } from '../engine/write-entries';
import { readSnapshot } from '../data/snapshot-repository';

export type AccountContext = { database: Database; api: BackupApi; session: Session };

/**
 * Commits `change` only if the upload at `savedAt` is still the pending one. The user may sign
 * out, or replace or delete the data, while a request is in flight.
 */
function writeIfPending(
  database: Database,
  savedAt: string,
  change: (transaction: Transaction) => void,
): Promise<void> {
  return database.write((transaction) => {
    if (transaction.deviceState.backupLink?.pendingSavedAt === savedAt) change(transaction);
  });
}

/** Adopts the revision of an upload whose response was lost, which would otherwise conflict. */
async function reconcilePendingUpload({ database, api, session }: AccountContext): Promise<void> {
  const { link } = await database.read((reader) => readBackupState(reader, session.email));
  if (!link?.pendingSavedAt) return;
  const backup = await api.getBackup(session.token);
  if (!backup) return;
  await writeIfPending(database, backup.savedAt, (transaction) =>
    updateBackupLink(transaction, { baseRevision: backup.revision }),
  );
}

/**
 * Uploads all data and records the outcome in the backup link. After a network failure the upload
 * stays pending. Resolves to false, without a request, if the data is not linked to the account.
 */
export async function uploadBackup(
  context: AccountContext,
  now: Date,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const { database, api, session } = context;
  const savedAt = now.toISOString();
  await reconcilePendingUpload(context);
  await database.write((transaction) => updateBackupLink(transaction, { pendingSavedAt: savedAt }));

  // One read, so that the base revision and the snapshot belong to the same data.
  const localData = await database.read(async (reader) => {
    const { link, dataRevision } = readBackupState(reader, session.email);
    if (!link) return null;
    const snapshot = await readSnapshot(reader, now, (fraction) => onProgress?.(fraction / 2));
    return { snapshot, dataRevision, baseRevision: link.baseRevision };
  });
  if (!localData) return false;
  const { snapshot, dataRevision, baseRevision } = localData;

  try {
    const upload = { savedAt, baseRevision, snapshot };
    const revision = await api.putBackup(session.token, upload, (fraction) =>
      onProgress?.((1 + fraction) / 2),
    );
    await writeIfPending(database, savedAt, (transaction) =>
      recordSyncedBackup(transaction, { email: session.email, savedAt, revision, dataRevision }),
    );
    return true;
  } catch (error) {
    const hasConflict = error instanceof BackupConflictError;
    const isTooLarge = error instanceof BackupTooLargeError;
    if (hasConflict || isTooLarge) {
      await writeIfPending(database, savedAt, (transaction) =>
        updateBackupLink(transaction, { pendingSavedAt: null, hasConflict, isTooLarge }),
      );
    }
    throw error;
  }
}
