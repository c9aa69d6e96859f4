import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { z } from 'zod';

import {
  BackupConflictError,
  BackupTooLargeError,
  InvalidCodeError,
  RateLimitedError,
  ServerUnavailableError,
  SessionExpiredError,
} from '@/models/backup/backup-errors';
import { instantSchema } from '@/models/field-schemas';

import type { BackupApi } from './backup-api';

export const REQUEST_TIMEOUT_MS = 20_000;

const tokenBodySchema = z.object({ token: z.string().min(1) });
const revisionBodySchema = z.object({ revision: z.number().int() });
const backupBodySchema = revisionBodySchema.extend({
  savedAt: instantSchema,
  snapshot: z.unknown(),
});
const noBackupBodySchema = z.object({ error: z.literal('no_backup') });

type ApiRequest = AxiosRequestConfig & { token?: string };

/** A captive portal responds with status 200 and HTML, so the body is validated too. */
function parseResponse<Body>(
  response: AxiosResponse,
  expectedStatus: number,
  bodySchema: z.ZodType<Body>,
): Body {
  const body = bodySchema.safeParse(response.data);
  if (response.status === expectedStatus && body.success) return body.data;
  throw new ServerUnavailableError({ cause: `Unexpected response, status ${response.status}.` });
}

/** `client` must have the address of the server as its `baseURL`. */
export function createHttpBackupApi(client: AxiosInstance): BackupApi {
  async function sendRequest({ token, headers, ...config }: ApiRequest): Promise<AxiosResponse> {
    // On iOS, the `timeout` option limits only idle time. A signal limits the whole call.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await client
      .request({
        ...config,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        signal: controller.signal,
        validateStatus: null,
      })
      .catch((error: Error) => {
        // The axios error holds the token and the body, so only its message is kept.
        throw new ServerUnavailableError({ cause: error.message });
      })
      .finally(() => clearTimeout(timer));
    if (token && response.status === 401) throw new SessionExpiredError();
    return response;
  }

  async function postSignIn(data: { email: string; code?: string }): Promise<AxiosResponse> {
    const response = await sendRequest({ method: 'POST', url: '/auth/sign-in', data });
    if (response.status === 429) throw new RateLimitedError();
    return response;
  }

  return {
    async requestCode(email) {
      parseResponse(await postSignIn({ email }), 202, z.unknown());
    },

    async verifyCode(email, code) {
      const response = await postSignIn({ email, code });
      if (response.status === 401) throw new InvalidCodeError();
      return parseResponse(response, 200, tokenBodySchema).token;
    },

    async revokeToken(token) {
      const response = await sendRequest({
        method: 'POST',
        url: '/auth/sign-out',
        token,
        data: {},
      });
      parseResponse(response, 204, z.unknown());
    },

    async putBackup(token, upload, onProgress) {
      const response = await sendRequest({
        method: 'PUT',
        url: '/backup',
        token,
        // This header makes React Native compress a text body natively, off the JavaScript thread.
        // Do not compress it here: Android removes the header from a request with a binary body.
        headers: { 'Content-Encoding': 'gzip' },
        data: upload,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      if (response.status === 409) throw new BackupConflictError();
      if (response.status === 413) throw new BackupTooLargeError();
      return parseResponse(response, 200, revisionBodySchema).revision;
    },

    async getBackup(token) {
      const response = await sendRequest({ method: 'GET', url: '/backup', token });
      if (noBackupBodySchema.safeParse(response.data).success) return null;
      return parseResponse(response, 200, backupBodySchema);
    },

    async deleteAccount(token) {
      const response = await sendRequest({ method: 'DELETE', url: '/account', token });
      parseResponse(response, 204, z.unknown());
    },
  };
}
