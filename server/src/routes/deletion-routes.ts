import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import { deleteAccountByEmail } from '../auth/accounts';
import { signInBodySchema } from '../auth/sign-in-body';
import { ApiError, reportError } from '../errors';
import { renderCodePage, renderDeletedPage, renderEmailPage } from './deletion-pages';
import type { RouteDependencies } from './route-dependencies';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

function sendPage(reply: FastifyReply, status: number, html: string): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .send(html);
}

/** Serves the HTML forms that delete an account without the app. */
export async function registerDeletionRoutes(
  app: FastifyInstance,
  { database, codeService }: RouteDependencies,
): Promise<void> {
  await app.register(formBody);

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, message } = reportError(error, request);
    return sendPage(reply, status, renderEmailPage(message));
  });

  app.get('/account/delete', (_request, reply) => sendPage(reply, 200, renderEmailPage()));

  app.post('/account/delete', async (request, reply) => {
    const body = signInBodySchema.safeParse(request.body);
    if (!body.success) return sendPage(reply, 400, renderEmailPage('Enter a valid email address.'));

    const { email, code } = body.data;
    if (code === undefined) {
      await codeService.sendCode(email, request.ip);
      return sendPage(reply, 200, renderCodePage(email));
    }
    const isValid = await codeService.redeemCode(email, code, request.ip);
    if (!isValid) {
      const { status, message } = new ApiError('invalid_code');
      return sendPage(reply, status, renderCodePage(email, message));
    }
    await deleteAccountByEmail(database, email);
    return sendPage(reply, 200, renderDeletedPage());
  });
}
