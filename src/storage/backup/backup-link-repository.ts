import { createBackupLink, type BackupLink, type BackupState } from '@/models/backup/backup-link';

import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';

export function readBackupState(reader: StoreReader, email: string | null): BackupState {
  const { backupLink } = reader.deviceState;
  return {
    link: backupLink?.email === email ? backupLink : null,
    dataRevision: reader.dataRevision,
    lastBackupAt: reader.settings.lastBackupAt,
  };
}

/** Links the data to the account of `email`, unless it already is. */
export function ensureBackupLink(transaction: Transaction, email: string): void {
  if (readBackupState(transaction, email).link) return;
  transaction.updateDeviceState({ backupLink: createBackupLink(email) });
}

/** Does nothing if the link has been removed. */
export function updateBackupLink(transaction: Transaction, changes: Partial<BackupLink>): void {
  const { backupLink } = transaction.deviceState;
  if (backupLink) transaction.updateDeviceState({ backupLink: { ...backupLink, ...changes } });
}

export function removeBackupLink(transaction: Transaction): void {
  if (transaction.deviceState.backupLink) transaction.updateDeviceState({ backupLink: null });
}

type SyncedBackup = { email: string; savedAt: string; revision: number; dataRevision: number };

/** Records that the server's `revision` holds the local data as of `dataRevision`. */
export function recordSyncedBackup(
  transaction: Transaction,
  { email, savedAt, revision, dataRevision }: SyncedBackup,
): void {
  const backupLink = { ...createBackupLink(email), baseRevision: revision, dataRevision };
  transaction.updateDeviceState({ backupLink });
  transaction.updateSettings({ lastBackupAt: savedAt });
}
