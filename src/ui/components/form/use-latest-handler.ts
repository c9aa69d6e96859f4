import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler of a stable identity that calls the `handler` of the latest commit. */
export function useLatestHandler<Arguments extends unknown[]>(
  handler: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const handlerRef = useRef(handler);
  // A layout effect runs before the next input event.
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...args: Arguments) => handlerRef.current(...args), []);
}
