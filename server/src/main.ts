import { existsSync } from 'node:fs';

import { parseConfig } from './config';
import { createSmtpMailer } from './mailer';
import { startServer } from './server';

/** Longer than the app's request timeout of 20 seconds. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const config = parseConfig(process.env);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const app = await startServer({ config, mailer, logLevel: 'info' });

  await waitForShutdownSignal();
  const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await app.close();
  clearTimeout(timer);
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
