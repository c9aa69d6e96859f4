import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { PlatformControls } from '@/services/platform-controls';

const PlatformControlsContext = createContext<PlatformControls | null>(null);

type PlatformControlsProviderProps = { value: PlatformControls; children: ReactNode };

export function PlatformControlsProvider({
  value,
  children,
}: PlatformControlsProviderProps): ReactElement {
  return <PlatformControlsContext value={value}>{children}</PlatformControlsContext>;
}

export function usePlatformControls(): PlatformControls {
  const controls = useContext(PlatformControlsContext);
  if (!controls) throw new Error('usePlatformControls requires a PlatformControlsProvider.');
  return controls;
}
