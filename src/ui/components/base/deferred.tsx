import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after its parent, so they never delay its paint. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
