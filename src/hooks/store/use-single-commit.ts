import { useRef, useState } from 'react';

import { getUserMessage } from '@/models/errors';

/** Resolves to false when the user cancels the change. */
type CommitChange = () => Promise<unknown>;

type SingleCommit = {
  runOnce: (commitChange: CommitChange) => Promise<void>;
  errorMessage: string | null;
};

/** Lets a sheet commit one change, then calls `onDone`. A failed or cancelled change can be retried. */
export function useSingleCommit(onDone: () => void): SingleCommit {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Stays set after success, so a second tap during the closing animation does nothing.
  const isLocked = useRef(false);

  async function runOnce(commitChange: CommitChange): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setErrorMessage(null);
    try {
      if ((await commitChange()) !== false) return onDone();
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
    isLocked.current = false;
  }

  return { runOnce, errorMessage };
}
