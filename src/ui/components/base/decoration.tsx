import type { ReactNode } from 'react';

import { useIsLargeText } from '@/ui/use-is-large-text';

/** Wraps a mark or drawing beside text, and omits it when large text needs the width. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useIsLargeText() ? null : children;
}
