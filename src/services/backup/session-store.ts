import type { Session } from '@/models/backup/session';

/** Secure storage for the session, separate from the data and from the phone's own backup. */
export interface SessionStore {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  /** Rejects if the session is still stored. */
  clearSession(): Promise<void>;
}
