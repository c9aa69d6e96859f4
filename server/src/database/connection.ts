import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

function createPool(databaseUrl: string, queryTimeoutMs?: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // An `error` event without a listener ends the process. The pool replaces a lost connection, and
  // a query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function openDatabase(databaseUrl: string): Database {
  return drizzle(createPool(databaseUrl, QUERY_TIMEOUT_MS));
}

/** Use instead of `database.transaction`, which leaks its connection if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  change: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(change);
  } finally {
    client.release();
  }
}

/** Applies pending migrations under an advisory lock, so instances can start concurrently. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release();
    await pool.end();
  }
}
