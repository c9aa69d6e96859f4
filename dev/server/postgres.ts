import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

import { createSetupError } from './setup-error';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const DEFAULT_PORT = '5432';
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns the URL of a database on this machine, for the role named after the current user. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const roleName = encodeURIComponent(userInfo().username);
  const port = process.env.PGPORT || DEFAULT_PORT;
  // Debian requires a password over TCP, but not over its socket.
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.${port}`);
  const query = hasSocket ? `?host=${LINUX_SOCKET_DIRECTORY}` : '';
  return `postgres://${roleName}@localhost:${port}/${databaseName}${query}`;
}

export async function connectToPostgres(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(async (error) => {
    await client.end();
    throw createSetupError('Cannot connect to PostgreSQL', error, client.user);
  });
  return client;
}

/** Runs one statement on a new connection. */
export async function runQuery(databaseUrl: string, statement: string): Promise<QueryResultRow[]> {
  const client = await connectToPostgres(databaseUrl);
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

export async function createDatabase(adminUrl: string, databaseName: string): Promise<void> {
  const client = await connectToPostgres(adminUrl);
  await client
    .query(`create database ${databaseName}`)
    .catch((error) => {
      throw createSetupError(`Cannot create the database ${databaseName}`, error, client.user);
    })
    .finally(() => client.end());
}
