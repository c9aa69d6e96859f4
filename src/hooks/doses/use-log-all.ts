import { createContext } from 'react';

import type { LogAllRequest } from '@/models/doses/log-all';

import { useRequiredContext } from '../use-required-context';

type OpenLogAll = (request: LogAllRequest) => void;

export const LogAllContext = createContext<OpenLogAll | null>(null);

/** Returns the function that opens the "Log all" sheet. */
export function useLogAll(): OpenLogAll {
  return useRequiredContext(LogAllContext, 'LogAllContext');
}

/** Separate from LogAllContext, because its value changes with each opening. */
export const CloseLogAllContext = createContext<(() => void) | null>(null);

export function useCloseLogAll(): () => void {
  return useRequiredContext(CloseLogAllContext, 'CloseLogAllContext');
}
