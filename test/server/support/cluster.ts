import { startBackend, type Backend } from './backend';
import type { ServerProcess } from './server-process';

/** Starts two instances concurrently on one empty database, for the tests of the calling file. */
export function setUpCluster(environment: Record<string, string> = {}) {
  const cluster = {} as { backend: Backend; first: ServerProcess; second: ServerProcess };
  beforeAll(async () => {
    cluster.backend = await startBackend();
    [cluster.first, cluster.second] = await Promise.all([
      cluster.backend.startInstance(environment),
      cluster.backend.startInstance(environment),
    ]);
  });
  afterAll(() => cluster.backend?.close());
  return cluster;
}
