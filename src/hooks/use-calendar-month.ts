import type { UseQueryResult } from '@tanstack/react-query';

import type { CalendarMonth } from '@/models/calendar/calendar-month';
import type { LocalMonth } from '@/models/time/local-date';
import { readCalendarMonth } from '@/storage/calendar-repository';

import { QUERY_KEYS } from './query-keys';
import { useStoreQuery } from './use-store-query';

export function useCalendarMonth(month: LocalMonth): UseQueryResult<CalendarMonth> {
  return useStoreQuery(
    QUERY_KEYS.calendarMonth(month),
    (reader, { today }) => readCalendarMonth(reader, month, today),
    { keepPreviousResult: true },
  );
}
