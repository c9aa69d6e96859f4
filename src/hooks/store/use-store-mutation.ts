import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { ChangeContext } from '@/models/change-context';
import { getUserMessage } from '@/models/errors';
import type { Transaction } from '@/storage/engine/transaction';
import type { ProgressListener } from '@/storage/engine/write-entries';
import { undoCommit } from '@/storage/undo-repository';

import { readClock } from '../clock';
import { QUERY_KEYS } from '../query-keys';
import { useDatabase } from './use-database';
import { useServices } from '../use-services';
import { useToast } from '../use-toast';

type StoreMutationOptions<Input, Result> = {
  /** Confirms the commit with a haptic and a toast, which offers Undo if records changed. */
  getSuccessMessage?: (input: Input, result: Result) => string;
  /** A failure shows as a toast unless the caller displays `error` itself, as a form does. */
  errorDisplay?: 'toast' | 'caller';
  onProgress?: ProgressListener;
};

/** Runs `change` as one atomic commit. It settles after the write, with `useProtocol` up to date. */
export function useStoreMutation<Input = void, Result = void>(
  change: (
    transaction: Transaction,
    input: Input,
    context: ChangeContext,
  ) => Result | Promise<Result>,
  {
    getSuccessMessage,
    errorDisplay = 'toast',
    onProgress,
  }: StoreMutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { createId, haptics } = useServices();
  const { showToast } = useToast();

  function showError(error: Error): void {
    showToast({ message: getUserMessage(error) });
  }

  function undoRevision(revision: number): void {
    database
      .write((transaction) => undoCommit(transaction, revision))
      .then(() => showToast({ message: 'Undone' }), showError);
  }

  async function commitChange(input: Input): Promise<Result> {
    const { result, revision } = await database.write(
      async (transaction) => ({
        result: await change(transaction, input, { ...readClock(), createId }),
        revision: transaction.revision,
      }),
      onProgress,
    );
    await queryClient.refetchQueries({ queryKey: QUERY_KEYS.protocol }, { cancelRefetch: false });
    if (getSuccessMessage) {
      const canUndo = await database.read((reader) => reader.undoPoint?.revision === revision);
      haptics.playSuccess();
      showToast({
        message: getSuccessMessage(input, result),
        action: canUndo ? { label: 'Undo', onPress: () => undoRevision(revision) } : undefined,
      });
    }
    return result;
  }

  return useMutation({
    mutationFn: commitChange,
    onError: errorDisplay === 'toast' ? showError : undefined,
  });
}
