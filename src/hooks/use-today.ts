import { createContext } from 'react';

import type { LocalDate } from '@/models/time/local-date';

import { useRequiredContext } from './use-required-context';

export const TodayContext = createContext<LocalDate | null>(null);

/** Returns the local date. The value updates when the day ends or the app resumes. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
