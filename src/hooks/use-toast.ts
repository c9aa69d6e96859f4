import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export type ToastRequest = { message: string; action?: { label: string; onPress: () => void } };
export type ToastApi = { showToast: (request: ToastRequest) => void; hideToast: () => void };

export const ToastContext = createContext<ToastApi | null>(null);

/** Returns the toast controls. `showToast` replaces the current toast, and opening a sheet hides it. */
export function useToast(): ToastApi {
  return useRequiredContext(ToastContext, 'ToastContext');
}
