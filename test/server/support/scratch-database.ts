import { randomBytes } from 'node:crypto';

import { readEnvironment } from '../../../dev/server/environment';
import { createDatabase, getLocalDatabaseUrl, runQuery } from '../../../dev/server/postgres';

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`, or on the local one. */
export async function createScratchDatabase() {
  const adminUrl = readEnvironment().DATABASE_URL || getLocalDatabaseUrl('postgres');
  const name = `ebbline_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(adminUrl, name);
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;

  return {
    url: url.href,
    runQuery: (statement: string) => runQuery(url.href, statement),
    /** Closes the connections to this database and refuses new ones. */
    async startOutage() {
      await runQuery(adminUrl, `alter database ${name} allow_connections false`);
      await runQuery(
        adminUrl,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
    },
    endOutage: () => runQuery(adminUrl, `alter database ${name} allow_connections true`),
    drop: () => runQuery(adminUrl, `drop database ${name} with (force)`),
  };
}
