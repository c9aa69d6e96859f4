import { gt, not, sql, type SQL } from 'drizzle-orm';

import type { Database } from './connection';
import { rateLimitEvents, sessions, signInCodes } from './schema';

const EXPIRING_TABLES = [rateLimitEvents, sessions, signInCodes];

/** Uses the clock of the database, which all instances share. */
export function computeExpiry(lifetimeMinutes: number): SQL {
  return sql`now() + make_interval(mins => ${lifetimeMinutes})`;
}

export function isUnexpired(table: (typeof EXPIRING_TABLES)[number]): SQL {
  return gt(table.expiresAt, sql`now()`);
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of EXPIRING_TABLES) await database.delete(table).where(not(isUnexpired(table)));
}
