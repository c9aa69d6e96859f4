import { createGunzip } from 'node:zlib';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import fastq from 'fastq';

import { deleteAccountById, deleteSession, renewSession, type Session } from '../auth/accounts';
import { readGzipBody, saveBackup } from '../backup/backup-repository';
import { MAX_UPLOAD_BYTES, prepareBackup } from '../backup/prepare-backup';
import { ApiError } from '../errors';
import type { RouteDependencies } from './route-dependencies';

/** A parsed snapshot is many times its compressed size, so other uploads wait while compressed. */
const UPLOAD_CONCURRENCY = 1;

function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}

function acceptsGzip(request: FastifyRequest): boolean {
  const encodings = String(request.headers['accept-encoding']).split(',');
  return encodings.some((encoding) => encoding.trim() === 'gzip');
}

export async function registerAuthenticatedRoutes(
  app: FastifyInstance,
  { database }: RouteDependencies,
): Promise<void> {
  const uploadQueue = fastq.promise(prepareBackup, UPLOAD_CONCURRENCY);

  // `onRequest` runs before Fastify reads the body.
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token ? await renewSession(database, token) : null;
    if (!session) throw new ApiError('invalid_token');
    request.setDecorator('session', session);
  });

  // These routes receive raw bytes. `prepareBackup` decompresses and parses them.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put<{ Body?: Buffer }>('/backup', { bodyLimit: MAX_UPLOAD_BYTES }, async (request) => {
    const backup = await uploadQueue.push({
      body: request.body ?? Buffer.alloc(0),
      contentEncoding: request.headers['content-encoding']?.toLowerCase() ?? 'identity',
    });
    return { revision: await saveBackup(database, getSession(request).accountId, backup) };
  });

  app.get('/backup', async (request, reply) => {
    const gzipBody = await readGzipBody(database, getSession(request).accountId);
    if (!gzipBody) throw new ApiError('no_backup');
    reply.type('application/json; charset=utf-8');
    if (acceptsGzip(request)) return reply.header('Content-Encoding', 'gzip').send(gzipBody);
    return reply.send(createGunzip().end(gzipBody));
  });

  app.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(database, getSession(request));
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await deleteAccountById(database, getSession(request).accountId);
    return reply.code(204).send();
  });
}
