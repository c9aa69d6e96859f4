import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import type { ClockReading } from '@/models/change-context';
import type { StoreReader } from '@/storage/engine/store-reader';

import { getMsUntilNextMinute, readClock } from '../clock';
import { useDatabase } from './use-database';

type StoreQueryOptions = {
  enabled?: boolean;
  /** For a result that depends on the time of day. */
  refetchEveryMinute?: boolean;
  /** Keeps the last result on screen while a changed key loads, for example when paging. */
  keepPreviousResult?: boolean;
  /** Rereads only when idle, so that a slow read never delays the result of a commit. */
  isLowPriority?: boolean;
};

/** Reads from the store, and again after each commit and change of date. */
export function useStoreQuery<Result>(
  queryKey: QueryKey,
  readResult: (reader: StoreReader, clock: ClockReading) => Result | Promise<Result>,
  {
    enabled = true,
    refetchEveryMinute = false,
    keepPreviousResult = false,
    isLowPriority = false,
  }: StoreQueryOptions = {},
): UseQueryResult<Result> {
  const database = useDatabase();
  const navigation = useNavigation();
  return useQuery({
    queryKey,
    queryFn: () => database.read((reader) => readResult(reader, readClock())),
    enabled,
    meta: { isUrgent: () => !isLowPriority && navigation.isFocused() },
    refetchInterval: refetchEveryMinute ? () => getMsUntilNextMinute() : false,
    // A screen that mounts in a later minute must not wait for the interval.
    staleTime: refetchEveryMinute
      ? ({ state }) => getMsUntilNextMinute(state.dataUpdatedAt)
      : Infinity,
    placeholderData: keepPreviousResult ? keepPreviousData : undefined,
  });
}
