import { useLayoutEffect, useRef, useState } from 'react';

import { getUserMessage } from '@/models/errors';

import { useToast } from '../use-toast';

/** Resolves to false when the user cancels the change. */
type CommitChange = () => Promise<unknown>;

export type SheetControls = { isOpen: boolean; onClose: () => void };

type SingleCommit = {
  runOnce: (commitChange: CommitChange) => Promise<void>;
  errorMessage: string | null;
};

/** Lets an open sheet commit one change, then closes it. A failed or cancelled change can be retried. */
export function useSingleCommit({ isOpen, onClose }: SheetControls): SingleCommit {
  const { showToast } = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Stays set after success, because `isOpen` changes only on the next render.
  const isLockedRef = useRef(false);
  // A closing sheet keeps the handlers of its last open render, in which `isOpen` is stale.
  const isOpenRef = useRef(false);
  useLayoutEffect(() => {
    isOpenRef.current = isOpen;
    return () => {
      isOpenRef.current = false;
    };
  }, [isOpen]);

  // If the user closed this sheet during the commit, `onClose` could close the next one.
  function closeIfOpen(): void {
    if (isOpenRef.current) onClose();
  }

  function showError(message: string): void {
    if (isOpenRef.current) setErrorMessage(message);
    else showToast({ message });
  }

  async function runOnce(commitChange: CommitChange): Promise<void> {
    if (isLockedRef.current || !isOpenRef.current) return;
    isLockedRef.current = true;
    setErrorMessage(null);
    try {
      if ((await commitChange()) !== false) return closeIfOpen();
    } catch (error) {
      showError(getUserMessage(error));
    }
    isLockedRef.current = false;
  }

  return { runOnce, errorMessage };
}
