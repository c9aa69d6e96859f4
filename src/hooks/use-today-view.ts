import type { UseQueryResult } from '@tanstack/react-query';

import type { TodayView } from '@/models/today/today-view';
import { readTodayView } from '@/storage/views/today-repository';

import { QUERY_KEYS } from './query-keys';
import { useStoreQuery } from './store/use-store-query';

export function useTodayView(): UseQueryResult<TodayView> {
  return useStoreQuery(QUERY_KEYS.today, readTodayView, { refetchEveryMinute: true });
}
