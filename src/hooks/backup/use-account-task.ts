import { useMutation, type MutationKey, type UseMutationResult } from '@tanstack/react-query';

import { SessionExpiredError } from '@/models/backup/backup-errors';
import type { AccountContext } from '@/storage/backup/backup-upload';

import { MUTATION_KEYS } from '../query-keys';
import { useAccount } from './use-account';
import { useDatabase } from '../store/use-database';
import { useServices } from '../use-services';
import { useToast } from '../use-toast';

type AccountTaskOptions = {
  mutationKey?: MutationKey;
  /** Replaces the default toast for a rejected token. */
  signedOutMessage?: string;
};

/** Runs `task` for the signed-in account, and never for a guest. A rejected token signs out. */
export function useAccountTask(
  task: (context: AccountContext) => Promise<void>,
  { mutationKey = MUTATION_KEYS.accountTask, signedOutMessage }: AccountTaskOptions = {},
): UseMutationResult<void, Error, void> {
  const { backupApi } = useServices();
  const database = useDatabase();
  const { session, signOut } = useAccount();
  const { showToast } = useToast();

  async function runTask(): Promise<void> {
    if (!backupApi || !session) return;
    try {
      await task({ database, api: backupApi, session });
    } catch (error) {
      if (!(error instanceof SessionExpiredError)) throw error;
      await signOut();
      showToast({ message: signedOutMessage ?? error.message });
    }
  }

  return useMutation({ mutationKey, mutationFn: runTask });
}
