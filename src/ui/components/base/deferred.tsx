import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the next frame, so they never delay it. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
