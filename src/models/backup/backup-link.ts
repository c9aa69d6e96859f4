import { z } from 'zod';

import { instantSchema } from '../field-schemas';

const AUTOMATIC_BACKUP_INTERVAL_MS = 60 * 60 * 1000;

/** Associates this phone's data with an account's backup. Nothing is uploaded without a link. */
export const backupLinkSchema = z.object({
  email: z.string(),
  /** The server revision that the next upload replaces. `null` before the first backup. */
  baseRevision: z.number().int().nullable().default(null),
  /** The store's `dataRevision` that the server holds. `null` before the first backup. */
  dataRevision: z.number().int().nullable().default(null),
  /** The `savedAt` of an upload that has had no response. The server may have stored it. */
  pendingSavedAt: instantSchema.nullable().default(null),
  /** The server holds a backup that the local data does not descend from. */
  hasConflict: z.boolean().default(false),
  /** The server rejected the last upload with status 413. */
  isTooLarge: z.boolean().default(false),
});
export type BackupLink = z.infer<typeof backupLinkSchema>;

export type BackupState = {
  /** `null` unless the data is linked to the signed-in account. */
  link: BackupLink | null;
  dataRevision: number;
  lastBackupAt: string | null;
};

export type BackupStatus = 'unlinked' | 'conflict' | 'pending' | 'tooLarge' | 'changed' | 'current';

export function createBackupLink(email: string): BackupLink {
  return backupLinkSchema.parse({ email });
}

export function getBackupStatus({ link, dataRevision }: BackupState): BackupStatus {
  if (link === null) return 'unlinked';
  if (link.hasConflict) return 'conflict';
  if (link.pendingSavedAt !== null) return 'pending';
  if (link.isTooLarge) return 'tooLarge';
  return link.dataRevision === dataRevision ? 'current' : 'changed';
}

export function isAutomaticBackupDue(state: BackupState, now: Date): boolean {
  const status = getBackupStatus(state);
  if (status === 'pending') return true;
  if (status !== 'changed') return false;
  if (state.lastBackupAt === null) return true;
  // The absolute value prevents a time from an incorrect clock from suspending backups.
  return Math.abs(now.getTime() - Date.parse(state.lastBackupAt)) >= AUTOMATIC_BACKUP_INTERVAL_MS;
}
