import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getUserMessage } from '@/models/errors';

import { useToast } from '../use-toast';
import { useStoreCommit, type CommitOptions, type StoreChange } from './use-store-commit';

type StoreMutationOptions<Input, Result> = CommitOptions<Input, Result> & {
  /** A failure shows as a toast unless the caller displays `error` itself, as a form does. */
  errorDisplay?: 'toast' | 'caller';
};

/** Commits `change` through `useStoreCommit`, and tracks its pending and error states. */
export function useStoreMutation<Input = void, Result = void>(
  change: StoreChange<Input, Result>,
  { errorDisplay = 'toast', ...commitOptions }: StoreMutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const commitChange = useStoreCommit();
  const { showToast } = useToast();

  function showError(error: Error): void {
    showToast({ message: getUserMessage(error) });
  }

  return useMutation({
    mutationFn: (input: Input) => commitChange(change, input, commitOptions),
    onError: errorDisplay === 'toast' ? showError : undefined,
  });
}
