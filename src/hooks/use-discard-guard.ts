import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialog } from './use-dialog';

/**
 * Asks before the screen is left while `hasDraft` is true, by button, gesture or link. Call
 * `allowNavigation` before leaving with a saved draft.
 */
export function useDiscardGuard(hasDraft: boolean): { allowNavigation: () => void } {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const isAllowedRef = useRef(false);

  usePreventRemove(hasDraft, async ({ data }) => {
    const canLeave =
      isAllowedRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here isn’t saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowNavigation: () => {
      isAllowedRef.current = true;
    },
  };
}
