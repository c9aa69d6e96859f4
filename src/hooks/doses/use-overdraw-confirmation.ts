import { OverdrawError } from '@/models/vials/overdraw-error';

import { useDialog } from '../use-dialog';

/** Resolves to true if the doses were saved, and to false if the user declined the overdraw. */
type SaveWithConfirmation = (
  saveDoses: (allowOverdraw: boolean) => Promise<unknown>,
) => Promise<boolean>;

/** Returns a function that saves doses and, on `OverdrawError`, asks the user and saves again. */
export function useOverdrawConfirmation(): SaveWithConfirmation {
  const { requestConfirmation } = useDialog();
  return async (saveDoses) => {
    try {
      await saveDoses(false);
      return true;
    } catch (error) {
      if (!(error instanceof OverdrawError)) throw error;
      const isConfirmed = await requestConfirmation({
        title: 'More than what’s left',
        message: error.message,
        confirmLabel: 'Log anyway',
      });
      if (isConfirmed) await saveDoses(true);
      return isConfirmed;
    }
  };
}
