import cors from '@fastify/cors';
import fastify, { type FastifyError, type FastifyInstance, type LogLevel } from 'fastify';

import { SignInCodeService } from './auth/sign-in-codes';
import type { Config } from './config';
import { migrateDatabase, openDatabase, type Database } from './database/connection';
import { deleteExpiredRows } from './database/expiry';
import { ApiError, describeError, reportError } from './errors';
import type { Mailer } from './mailer';
import { registerAuthenticatedRoutes } from './routes/authenticated-routes';
import { registerDeletionRoutes } from './routes/deletion-routes';
import { registerPublicRoutes } from './routes/public-routes';

const DEFAULT_BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 60_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export type ServerOptions = {
  config: Omit<Config, 'SMTP_URL' | 'MAIL_FROM'>;
  mailer: Mailer;
  logLevel: LogLevel;
};

function createApp({ config, logLevel }: ServerOptions): FastifyInstance {
  const app = fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    logger: {
      level: logLevel,
      // The default serializers log the client address, the URL and error messages.
      serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions.url }),
        err: (error) => ({ type: error.name, message: describeError(error), stack: '' }),
      },
    },
  });

  app.addHook('onSend', async (_request, reply) => {
    // Android caches responses on disk unless they forbid it.
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    // A connection that stays alive after its last response would delay the shutdown.
    if (!app.server.listening) reply.header('Connection', 'close');
  });
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, code, message } = reportError(error, request);
    return reply.code(status).send({ error: code, message });
  });
  return app;
}

function scheduleCleanup(app: FastifyInstance, database: Database): void {
  const runCleanup = (): Promise<void> =>
    deleteExpiredRows(database).catch((error) => app.log.error({ err: error }, 'cleanup failed'));
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  app.addHook('onReady', async () => runCleanup());
  app.addHook('onClose', async () => clearInterval(timer));
}

/** Migrates the database and listens. `close()` waits for active requests and then disconnects. */
export async function startServer(options: ServerOptions): Promise<FastifyInstance> {
  const { config, mailer } = options;
  await migrateDatabase(config.DATABASE_URL);

  const app = createApp(options);
  const database = openDatabase(config.DATABASE_URL);
  const codeService = new SignInCodeService(database, mailer, config.AUTH_SECRET);
  app.addHook('onClose', () => database.$client.end());
  scheduleCleanup(app, database);

  // Any origin is safe, because requests are authorized by a bearer token and never by a cookie.
  app.register(cors, { origin: '*', methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  app.register(registerPublicRoutes, { database, codeService });
  app.register(registerAuthenticatedRoutes, { database, codeService });
  app.register(registerDeletionRoutes, { database, codeService });

  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
