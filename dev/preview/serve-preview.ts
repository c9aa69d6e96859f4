import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dist/preview');

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves the built preview on a free loopback port. Unknown routes get `index.html`. */
export async function servePreview(): Promise<PreviewServer> {
  if (!existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} has no index.html. Run "npm run build:preview".`);
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
