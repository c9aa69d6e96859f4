import { hash, randomBytes } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../database/connection';
import { computeExpiry, isUnexpired } from '../database/expiry';
import { accounts, sessions } from '../database/schema';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MINUTES = 365 * 24 * 60;

export type Session = typeof sessions.$inferSelect;

/** Creates the account of `email` if it does not exist, and returns a new token for it. */
export async function createSession(database: Database, email: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await runTransaction(database, async (transaction) => {
    // Unlike DO NOTHING, DO UPDATE returns the existing row.
    const [account] = await transaction
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning();
    await transaction.insert(sessions).values({
      tokenHash: hash('sha256', token),
      accountId: account!.id,
      expiresAt: computeExpiry(SESSION_LIFETIME_MINUTES),
    });
  });
  return token;
}

/** Extends and returns the session of `token`, unless it is unknown or expired. */
export async function renewSession(database: Database, token: string): Promise<Session | null> {
  const [session] = await database
    .update(sessions)
    .set({ expiresAt: computeExpiry(SESSION_LIFETIME_MINUTES) })
    .where(and(eq(sessions.tokenHash, hash('sha256', token)), isUnexpired(sessions)))
    .returning();
  return session ?? null;
}

export async function deleteSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** The deletion cascades to the sessions and the backup. */
export async function deleteAccountById(database: Database, accountId: string): Promise<void> {
  await database.delete(accounts).where(eq(accounts.id, accountId));
}

export async function deleteAccountByEmail(database: Database, email: string): Promise<void> {
  await database.delete(accounts).where(eq(accounts.email, email));
}
