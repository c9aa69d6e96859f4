import { useDialog, type ConfirmationRequest } from '../use-dialog';

const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here isn’t saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a function that calls `closeForm`, after a confirmation if `hasDraft` is true. */
export function useGuardedClose(): (hasDraft: boolean, closeForm: () => void) => Promise<void> {
  const { requestConfirmation } = useDialog();
  return async (hasDraft, closeForm) => {
    if (!hasDraft || (await requestConfirmation(DISCARD_CONFIRMATION))) closeForm();
  };
}
