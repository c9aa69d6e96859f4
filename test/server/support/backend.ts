import { randomBytes, randomUUID } from 'node:crypto';

import { createScratchDatabase } from './scratch-database';
import { startServerProcess, type ServerProcess } from './server-process';
import { startSmtpInbox } from './smtp-inbox';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Provides a new database and an SMTP inbox, shared by the instances that it starts. */
export async function startBackend() {
  const database = await createScratchDatabase();
  const inbox = await startSmtpInbox();
  const instances: ServerProcess[] = [];
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Ebbline <no-reply@example.com>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
  };

  return {
    database,
    inbox,
    async startInstance(overrides: Record<string, string> = {}) {
      const instance = await startServerProcess({ ...environment, ...overrides });
      instances.push(instance);
      return instance;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      await inbox.close();
      await database.drop();
    },
  };
}
