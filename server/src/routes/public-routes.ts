import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { createSession } from '../auth/accounts';
import { signInBodySchema } from '../auth/sign-in-body';
import { ApiError } from '../errors';
import { parseInput } from '../parse-input';
import type { RouteDependencies } from './route-dependencies';

export async function registerPublicRoutes(
  app: FastifyInstance,
  { database, codeService }: RouteDependencies,
): Promise<void> {
  app.get('/health', async () => {
    await database.execute(sql`select 1`).catch((cause) => {
      throw new ApiError('database_unavailable', { cause });
    });
    return { status: 'ok' };
  });

  app.post('/auth/sign-in', async (request, reply) => {
    const { email, code } = parseInput(signInBodySchema, request.body);
    if (code === undefined) {
      await codeService.sendCode(email, request.ip);
      return reply.code(202).send({});
    }
    const isValid = await codeService.redeemCode(email, code, request.ip);
    if (!isValid) throw new ApiError('invalid_code');
    return { token: await createSession(database, email) };
  });
}
