import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useGuardedClose } from './use-guarded-close';

/**
 * Asks before the screen is left while `hasDraft` is true, by button, gesture or link. Call
 * `allowNavigation` before leaving with a saved draft.
 */
export function useDiscardGuard(hasDraft: boolean): { allowNavigation: () => void } {
  const navigation = useNavigation();
  const requestClose = useGuardedClose();
  const isAllowedRef = useRef(false);

  usePreventRemove(hasDraft, ({ data }) =>
    requestClose(!isAllowedRef.current, () => navigation.dispatch(data.action)),
  );

  return {
    allowNavigation: () => {
      isAllowedRef.current = true;
    },
  };
}
