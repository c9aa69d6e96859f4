import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onEnter` each time the app enters `targetState`, but not for its state at mount. */
export function useAppStateChange(targetState: AppStateStatus, onEnter: () => void): void {
  const handleEnter = useEffectEvent(onEnter);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) handleEnter();
    });
    return () => subscription.remove();
  }, [targetState]);
}
