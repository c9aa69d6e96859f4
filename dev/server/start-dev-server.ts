import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { Mailer } from '../../server/src/mailer';
import { startServer } from '../../server/src/server';
import { readEnvironment } from './environment';
import { createDatabase, getLocalDatabaseUrl, runQuery } from './postgres';

const DEV_DATABASE_NAME = 'ebbline_dev';
const ALL_INTERFACES = '0.0.0.0';

export type DevServer = { url: string; close: () => Promise<void> };

const consoleMailer: Mailer = {
  sendMail: async ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
};

/** Returns an address of this machine that both a local browser and a phone can reach. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? '127.0.0.1';
}

/** Checks `configuredUrl`, or creates a local database if there is none. Returns the URL to use. */
async function prepareDatabase(configuredUrl: string | undefined): Promise<string> {
  if (configuredUrl) {
    await runQuery(configuredUrl, 'select 1');
    return configuredUrl;
  }
  const adminUrl = getLocalDatabaseUrl('postgres');
  const databases = await runQuery(adminUrl, 'select datname from pg_database');
  if (!databases.some(({ datname }) => datname === DEV_DATABASE_NAME)) {
    await createDatabase(adminUrl, DEV_DATABASE_NAME);
  }
  return getLocalDatabaseUrl(DEV_DATABASE_NAME);
}

/** Starts the backup server with a mailer that prints each sign-in code. */
export async function startDevServer(): Promise<DevServer> {
  const environment = readEnvironment();
  const host = environment.HOST || ALL_INTERFACES;
  const app = await startServer({
    config: {
      DATABASE_URL: await prepareDatabase(environment.DATABASE_URL),
      AUTH_SECRET: environment.AUTH_SECRET || randomBytes(32).toString('hex'),
      HOST: host,
      PORT: Number(environment.PORT || 3000),
      TRUST_PROXY: false,
    },
    mailer: consoleMailer,
    logLevel: 'warn',
  });
  const { port } = app.server.address() as AddressInfo;
  return {
    url: `http://${host === ALL_INTERFACES ? findLanAddress() : host}:${port}`,
    close: () => app.close(),
  };
}
