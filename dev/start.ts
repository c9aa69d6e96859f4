/** Usage: `npm run dev -- [expo start options]`. Starts the backup server, then Expo. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { readEnvironment } from './server/environment';
import { startDevServer } from './server/start-dev-server';

/** Resolves to the exit code of Expo, which takes over the terminal. */
async function runExpo(apiUrl: string | undefined): Promise<number> {
  const expoArguments = ['start', __dirname, '--offline', ...process.argv.slice(2)];
  const expo = spawn('expo', expoArguments, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

async function runDevelopment(): Promise<void> {
  const server = await startDevServer().catch((error: Error) => {
    console.warn(`The backup server is off, so the app runs as a guest. ${error.message}`);
    return null;
  });
  if (server) console.log(`Backup server: ${server.url}. Sign-in codes are printed here.`);
  try {
    process.exitCode = await runExpo(readEnvironment().EXPO_PUBLIC_API_URL || server?.url);
  } finally {
    await server?.close();
  }
}

void runDevelopment();
