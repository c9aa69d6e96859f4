import type { Snapshot } from '@/models/snapshot/snapshot';

/** Receives the completed fraction of a transfer, from 0 to 1. */
export type TransferListener = (fraction: number) => void;

export type BackupUpload = {
  savedAt: string;
  /** The revision that the upload replaces, or `null` if the account should have no backup. */
  baseRevision: number | null;
  snapshot: Snapshot;
};

/** `snapshot` is not validated. Pass it to `parseSnapshot`. */
export type BackupDownload = { savedAt: string; revision: number; snapshot: unknown };

/**
 * The backup server. Any call may reject with `ServerUnavailableError`, and any call that takes a
 * `token` with `SessionExpiredError`.
 */
export interface BackupApi {
  /** @throws RateLimitedError */
  requestCode(email: string): Promise<void>;
  /**
   * Resolves to the session token.
   *
   * @throws InvalidCodeError or RateLimitedError
   */
  verifyCode(email: string, code: string): Promise<string>;
  revokeToken(token: string): Promise<void>;
  /**
   * Resolves to the new revision.
   *
   * @throws BackupConflictError or BackupTooLargeError
   */
  putBackup(token: string, upload: BackupUpload, onProgress?: TransferListener): Promise<number>;
  /** Resolves to `null` if the account has no backup. */
  getBackup(token: string): Promise<BackupDownload | null>;
  deleteAccount(token: string): Promise<void>;
}
