import { useQueryClient } from '@tanstack/react-query';

import type { ChangeContext } from '@/models/change-context';
import { getUserMessage } from '@/models/errors';
import type { Transaction } from '@/storage/engine/transaction';
import type { ProgressListener } from '@/storage/engine/write-entries';
import { undoCommit } from '@/storage/undo-repository';

import { readClock } from '../clock';
import { QUERY_KEYS } from '../query-keys';
import { useServices } from '../use-services';
import { useToast } from '../use-toast';
import { useDatabase } from './use-database';

export type StoreChange<Input, Result> = (
  transaction: Transaction,
  input: Input,
  context: ChangeContext,
) => Result | Promise<Result>;

export type CommitOptions<Input, Result> = {
  /** Confirms the commit with a haptic and a toast, which offers Undo if records changed. */
  getSuccessMessage?: (input: Input, result: Result) => string;
  onProgress?: ProgressListener;
};

type CommitChange = <Input, Result>(
  change: StoreChange<Input, Result>,
  input: Input,
  options: CommitOptions<Input, Result>,
) => Promise<Result>;

/** Returns a function that commits atomically. It settles with `useProtocol` up to date. */
export function useStoreCommit(): CommitChange {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { createId, haptics } = useServices();
  const { showToast } = useToast();

  function undoRevision(revision: number): void {
    database
      .write((transaction) => undoCommit(transaction, revision))
      .then(
        () => showToast({ message: 'Undone' }),
        (error: unknown) => showToast({ message: getUserMessage(error) }),
      );
  }

  return async (change, input, { getSuccessMessage, onProgress }) => {
    const { result, revision } = await database.write(
      async (transaction) => ({
        result: await change(transaction, input, { ...readClock(), createId }),
        revision: transaction.revision,
      }),
      onProgress,
    );
    await queryClient.refetchQueries(
      { queryKey: QUERY_KEYS.protocol, stale: true },
      { cancelRefetch: false },
    );
    if (getSuccessMessage) {
      const canUndo = await database.read((reader) => reader.undoPoint?.revision === revision);
      haptics.playSuccess();
      showToast({
        message: getSuccessMessage(input, result),
        action: canUndo ? { label: 'Undo', onPress: () => undoRevision(revision) } : undefined,
      });
    }
    return result;
  };
}
