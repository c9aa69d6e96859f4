import { sessionSchema } from '@/models/backup/session';
import type { BackupApi } from '@/services/backup/backup-api';
import type { SessionStore } from '@/services/backup/session-store';

import { createGzipBackupApi } from '../gzip-backup-api';

const SESSION_KEY = 'ebbline-preview.session';
const API_URL_KEY = 'ebbline-preview.api-url';

/** Stands in for the keychain. */
export const browserSessionStore: SessionStore = {
  loadSession: async () =>
    sessionSchema.nullable().parse(JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null')),
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

/** `?api=<URL>` overrides `EXPO_PUBLIC_API_URL` until `?api=` resets it, without a rebuild. */
export function createBrowserBackupApi(): BackupApi | null {
  const requestedUrl = new URLSearchParams(location.search).get('api');
  if (requestedUrl !== null && requestedUrl !== localStorage.getItem(API_URL_KEY)) {
    // A token must reach only the server that issued it.
    localStorage.removeItem(SESSION_KEY);
    localStorage.setItem(API_URL_KEY, requestedUrl);
  }
  const apiUrl = localStorage.getItem(API_URL_KEY) || process.env.EXPO_PUBLIC_API_URL;
  return apiUrl ? createGzipBackupApi(apiUrl) : null;
}
