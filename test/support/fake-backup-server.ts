import axios, { type InternalAxiosRequestConfig } from 'axios';

import type { BackupDownload, BackupUpload } from '@/services/backup/backup-api';
import { createHttpBackupApi } from '@/services/backup/http-backup-api';

export type Fault =
  | 'offline'
  | 'unauthorized'
  | 'bodyTooLarge'
  | 'serverError'
  | 'htmlBody'
  /** The request is applied, and half of its response body arrives. */
  | 'truncatedBody'
  /** The request is applied, and no response arrives. */
  | 'lostResponse';

type FakeResponse = { status: number; data: string };

function createResponse(status: number, body?: unknown): FakeResponse {
  return { status, data: JSON.stringify(body) ?? '' };
}

/** An in-memory server behind an axios adapter, so that tests run the app's real API client. */
export class FakeBackupServer {
  readonly backupsByToken = new Map<string, BackupDownload>();
  readonly codesByEmail = new Map<string, string>();
  /** The method and path of each request, such as "PUT /backup". */
  readonly requestLog: string[] = [];
  fault: Fault | null = null;
  delayMs = 0;
  /** Runs while a request is in flight. */
  onRequest?: () => Promise<unknown>;

  readonly api = createHttpBackupApi(
    axios.create({
      adapter: async (config) => ({
        ...(await this.receiveRequest(config)),
        config,
        headers: {},
        statusText: '',
      }),
    }),
  );

  private async receiveRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.requestLog.push(route);
    await this.onRequest?.();
    if (this.delayMs > 0) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, this.delayMs);
        config.signal?.addEventListener?.('abort', () => reject(new Error('Request aborted.')));
      });
    }

    if (this.fault === 'offline') throw new Error('Network unreachable.');
    if (this.fault === 'unauthorized') return createResponse(401, { error: 'invalid_token' });
    if (this.fault === 'bodyTooLarge') return createResponse(413, { error: 'body_too_large' });
    if (this.fault === 'serverError') return createResponse(500, { error: 'internal_error' });
    if (this.fault === 'htmlBody') return { status: 200, data: '<html>Wi-Fi login</html>' };

    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const { status, data } = this.handleRequest(route, token, config.data);
    if (this.fault === 'lostResponse') throw new Error('Connection reset.');
    return { status, data: this.fault === 'truncatedBody' ? data.slice(0, data.length / 2) : data };
  }

  private handleRequest(route: string, token: string, body: string): FakeResponse {
    const backup = this.backupsByToken.get(token);
    switch (route) {
      case 'POST /auth/sign-in':
        return this.handleSignIn(JSON.parse(body));
      case 'POST /auth/sign-out':
        return createResponse(204);
      case 'PUT /backup':
        return this.handleUpload(token, JSON.parse(body));
      case 'GET /backup':
        return backup ? createResponse(200, backup) : createResponse(404, { error: 'no_backup' });
      case 'DELETE /account':
        this.backupsByToken.delete(token);
        return createResponse(204);
      default:
        return createResponse(404, { error: 'not_found' });
    }
  }

  private handleSignIn({ email, code }: { email: string; code?: string }): FakeResponse {
    if (code === undefined) {
      this.codesByEmail.set(email, String(this.requestLog.length).padStart(8, '0'));
      return createResponse(202, {});
    }
    return code === this.codesByEmail.get(email)
      ? createResponse(200, { token: `token-${email}` })
      : createResponse(401, { error: 'invalid_code' });
  }

  private handleUpload(token: string, { savedAt, baseRevision, snapshot }: BackupUpload) {
    const storedRevision = this.backupsByToken.get(token)?.revision ?? null;
    if (baseRevision !== storedRevision) return createResponse(409, { error: 'revision_conflict' });
    const revision = (storedRevision ?? 0) + 1;
    this.backupsByToken.set(token, { savedAt, revision, snapshot });
    return createResponse(200, { revision });
  }
}
