import { useQuery, useQueryClient } from '@tanstack/react-query';

import { SignOutError } from '@/models/backup/backup-errors';
import type { Session } from '@/models/backup/session';
import { removeBackupLink } from '@/storage/backup/backup-link-repository';

import { QUERY_KEYS } from '../query-keys';
import { useDatabase } from '../store/use-database';
import { useServices } from '../use-services';

type Account = {
  /** True until the keychain has been read. */
  isLoading: boolean;
  /** `null` for a guest. */
  session: Session | null;
  email: string | null;
  startSession: (session: Session) => Promise<void>;
  /** Does not wait for the server. Rejects with `SignOutError` if the token is still stored. */
  signOut: () => Promise<void>;
};

export function useAccount(): Account {
  const { backupApi, sessionStore } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data: session = null, isLoading } = useQuery({
    queryKey: QUERY_KEYS.session,
    queryFn: () => sessionStore.loadSession(),
  });

  async function startSession(newSession: Session): Promise<void> {
    // Data that the operating system restored from another phone can still hold that phone's link.
    await database.write(removeBackupLink);
    await sessionStore.saveSession(newSession);
    queryClient.setQueryData(QUERY_KEYS.session, newSession);
  }

  async function signOut(): Promise<void> {
    if (!session) return;
    // If the request fails, the unused token expires on the server.
    backupApi?.revokeToken(session.token).catch(() => undefined);
    // If the write fails, the link is unused without a session, and `startSession` removes it.
    await database.write(removeBackupLink).catch(() => undefined);
    try {
      await sessionStore.clearSession();
    } catch (error) {
      throw new SignOutError({ cause: error });
    }
    queryClient.setQueryData(QUERY_KEYS.session, null);
  }

  return { isLoading, session, email: session?.email ?? null, startSession, signOut };
}
