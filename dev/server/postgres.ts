import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns the URL of a database on this machine, for the role named after the current user. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const query = hasSocket ? `?host=${LINUX_SOCKET_DIRECTORY}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/${databaseName}${query}`;
}

/** @throws Error whose one-line message explains how to set `DATABASE_URL`. */
export async function connectToPostgres(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(async (error: NodeJS.ErrnoException) => {
    await client.end();
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set ` +
        'DATABASE_URL=postgres://user:password@host:5432/database in .env.',
    );
  });
  return client;
}

/** Runs one statement on a new connection. */
export async function runQuery(databaseUrl: string, statement: string): Promise<QueryResultRow[]> {
  const client = await connectToPostgres(databaseUrl);
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}
