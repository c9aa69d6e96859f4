import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from './use-database';
import { useServices } from './use-services';

type Account = {
  /** `null` for a guest. */
  email: string | null;
  /** Never rejects, and does not wait for the server. */
  signOut: () => Promise<void>;
};

export function useAccount(): Account {
  const { backupApi, sessionStore } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data: session } = useQuery({ queryKey: ['session'], queryFn: sessionStore.loadSession });

  async function signOut(): Promise<void> {
    if (!session) return;
    queryClient.setQueryData(['session'], null);
    backupApi?.revokeToken(session.token).catch(() => undefined);
    await Promise.allSettled([
      sessionStore.clearSession(),
      database.write((transaction) => {
        if (transaction.deviceState.backupLink) transaction.updateDeviceState({ backupLink: null });
      }),
    ]);
  }

  return { email: session?.email ?? null, signOut };
}
