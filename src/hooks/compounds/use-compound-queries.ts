import type { UseQueryResult } from '@tanstack/react-query';

import type {
  CompoundListView,
  CompoundLogs,
  CompoundView,
} from '@/models/compounds/compound-view';
import type { Vial } from '@/models/vials/vial';
import {
  hasRecordedAmounts,
  readCompoundListView,
  readCompoundLogs,
  readCompoundView,
  readLatestVials,
} from '@/storage/protocol/compound-view-repository';

import { QUERY_KEYS } from '../query-keys';
import { useStoreQuery } from '../store/use-store-query';

export function useCompoundView(compoundId: string): UseQueryResult<CompoundView> {
  return useStoreQuery(QUERY_KEYS.compoundView(compoundId), (reader, { today }) =>
    readCompoundView(reader, compoundId, today),
  );
}

export function useCompoundLogs(compoundId: string, limit: number): UseQueryResult<CompoundLogs> {
  return useStoreQuery(
    QUERY_KEYS.compoundLogs(compoundId, limit),
    (reader) => readCompoundLogs(reader, compoundId, limit),
    { keepPreviousResult: true },
  );
}

export function useCompoundListView(): UseQueryResult<CompoundListView> {
  return useStoreQuery(QUERY_KEYS.compoundList, readCompoundListView);
}

export function useLatestVials(compoundId: string): UseQueryResult<Vial[]> {
  return useStoreQuery(QUERY_KEYS.latestVials(compoundId), (reader) =>
    readLatestVials(reader, compoundId),
  );
}

export function useHasRecordedAmounts(compoundId: string): UseQueryResult<boolean> {
  return useStoreQuery(QUERY_KEYS.hasRecordedAmounts(compoundId), (reader) =>
    hasRecordedAmounts(reader, compoundId),
  );
}
