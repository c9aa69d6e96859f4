import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialog, type ConfirmationRequest } from '../use-dialog';

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here isn’t saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is left while `hasDraft` is true, by button, gesture or link. Call
 * `allowNavigation` before leaving with a saved draft.
 */
export function useDiscardGuard(hasDraft: boolean): { allowNavigation: () => void } {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const isAllowedRef = useRef(false);

  usePreventRemove(hasDraft, async ({ data }) => {
    const canLeave = isAllowedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowNavigation: () => {
      isAllowedRef.current = true;
    },
  };
}
