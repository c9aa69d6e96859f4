import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CalendarMonth } from '@/models/calendar/calendar-month';
import { shiftMonth, type LocalMonth } from '@/models/time/local-date';
import { readCalendarMonth } from '@/storage/views/calendar-repository';

import { readClock } from '../clock';
import { QUERY_KEYS } from '../query-keys';
import { useDatabase } from '../store/use-database';
import { useStoreQuery } from '../store/use-store-query';

/** Lets the visible month paint before the adjacent ones are read. */
const PREFETCH_DELAY_MS = 150;

/** Reads `month`, then prefetches the adjacent months, so that turning a month only renders. */
export function useCalendarMonth(month: LocalMonth): UseQueryResult<CalendarMonth> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const query = useStoreQuery(
    QUERY_KEYS.calendarMonth(month),
    (reader, { today }) => readCalendarMonth(reader, month, today),
    { keepPreviousResult: true },
  );
  const isLoaded = query.data?.month === month;

  // `dataUpdatedAt` repeats the prefetch after a commit has invalidated the adjacent months.
  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => {
      for (const adjacentMonth of [shiftMonth(month, -1), shiftMonth(month, 1)]) {
        void queryClient.prefetchQuery({
          queryKey: QUERY_KEYS.calendarMonth(adjacentMonth),
          queryFn: () =>
            database.read((reader) => readCalendarMonth(reader, adjacentMonth, readClock().today)),
        });
      }
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, queryClient, month, isLoaded, query.dataUpdatedAt]);

  return query;
}
