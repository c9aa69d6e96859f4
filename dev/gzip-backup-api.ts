import axios from 'axios';

import type { BackupApi } from '@/services/backup/backup-api';
import { createHttpBackupApi } from '@/services/backup/http-backup-api';

function gzipText(text: string): Promise<ArrayBuffer> {
  const stream = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
  return new Response(stream).arrayBuffer();
}

/**
 * The app's API client for a browser or Node. Its interceptor stands in for React Native's network
 * layer, which compresses the body of a request that has `Content-Encoding: gzip`.
 */
export function createGzipBackupApi(baseUrl: string): BackupApi {
  const client = axios.create({ baseURL: baseUrl, proxy: false });
  client.interceptors.request.use(async (request) => {
    if (request.headers.get('Content-Encoding') !== 'gzip') return request;
    return { ...request, data: await gzipText(JSON.stringify(request.data)) };
  });
  return createHttpBackupApi(client);
}
