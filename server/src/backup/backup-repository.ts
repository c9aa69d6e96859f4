import { and, eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { backups } from '../database/schema';
import { ApiError } from '../errors';
import type { PreparedBackup } from './prepare-backup';

/**
 * Stores a backup with one compare-and-swap statement, and returns its revision. Repeating the
 * stored upload returns the stored revision.
 *
 * @throws ApiError `revision_conflict` if `baseRevision` is not the stored revision.
 */
export async function saveBackup(
  database: Database,
  accountId: string,
  { baseRevision, ...values }: PreparedBackup,
): Promise<number> {
  const matchesAccount = eq(backups.accountId, accountId);
  const { rowCount } =
    baseRevision === null
      ? await database
          .insert(backups)
          .values({ accountId, ...values })
          .onConflictDoNothing()
      : await database
          .update(backups)
          .set(values)
          .where(and(matchesAccount, eq(backups.revision, baseRevision)));
  if (rowCount === 1) return values.revision;

  const matchesBody = eq(backups.bodyHash, values.bodyHash);
  const [storedBackup] = await database
    .select({ revision: backups.revision })
    .from(backups)
    .where(and(matchesAccount, matchesBody));
  if (!storedBackup) throw new ApiError('revision_conflict');
  return storedBackup.revision;
}

export async function readGzipBody(database: Database, accountId: string): Promise<Buffer | null> {
  const [backup] = await database.select().from(backups).where(eq(backups.accountId, accountId));
  return backup?.gzipBody ?? null;
}
