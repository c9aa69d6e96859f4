import { createContext } from 'react';

import type { LocalDate } from '@/models/time/local-date';

import { useRequiredContext } from './use-required-context';

export const TodayContext = createContext<LocalDate | null>(null);

/** Returns the local date. It changes at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
