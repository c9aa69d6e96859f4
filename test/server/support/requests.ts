import { once } from 'node:events';
import http from 'node:http';

import { createUniqueEmail, type Backend } from './backend';
import type { ServerProcess } from './server-process';

type RequestOptions = { token?: string; body?: unknown; headers?: Record<string, string> };

/** `route` is a method and a path, such as "GET /backup". A Buffer body is sent unchanged. */
export async function sendRequest(
  instance: ServerProcess,
  route: string,
  { token, body, headers }: RequestOptions = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${instance.url}${path}`, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

export function postSignIn(instance: ServerProcess, email: string, code?: string) {
  return sendRequest(instance, 'POST /auth/sign-in', { body: { email, code } });
}

/** Resolves to a token. */
export async function signIn(
  backend: Backend,
  instance: ServerProcess,
  email = createUniqueEmail(),
) {
  await postSignIn(instance, email);
  const response = await postSignIn(instance, email, backend.inbox.readCode(email));
  return response.body.token as string;
}

export function makeUpload(note: string, baseRevision: number | null = null) {
  return {
    savedAt: '2027-01-07T09:00:00.000Z',
    baseRevision,
    snapshot: { format: 'ebbline', version: 1, note },
  };
}

/**
 * Sends the headers of `PUT /backup` and waits until the server has received them. `status`
 * resolves to `null` if the connection closes without a response.
 */
export async function openUpload(instance: ServerProcess, token: string, contentLength: number) {
  const request = http.request(`${instance.url}/backup`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Content-Length': contentLength,
      Expect: '100-continue',
    },
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode as number,
    () => null,
  );
  await once(request, 'continue');
  return { request, status };
}
