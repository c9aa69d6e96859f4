import type { UseQueryResult } from '@tanstack/react-query';

import type { CompoundLevels, LevelsOverview } from '@/models/levels/compound-levels';
import { getPreviewWindow } from '@/models/levels/level-window';
import type { Compound } from '@/models/protocol/compound';
import {
  readCompoundLevels,
  readLevelsOverview,
  type LevelsRequest,
} from '@/storage/views/levels-repository';

import { QUERY_KEYS } from './query-keys';
import { useStoreQuery } from './store/use-store-query';

export function useLevelsOverview(): UseQueryResult<LevelsOverview> {
  return useStoreQuery(QUERY_KEYS.levelsOverview, readLevelsOverview, { refetchEveryMinute: true });
}

/** One query per compound, so that a long half-life's lookback delays no other chart. */
export function useCompoundLevels(request: LevelsRequest): UseQueryResult<CompoundLevels> {
  return useStoreQuery(
    QUERY_KEYS.compoundLevels(request),
    (reader, clock) => readCompoundLevels(reader, request, clock),
    { refetchEveryMinute: true, keepPreviousResult: true },
  );
}

/** Reads the levels for a small curve. */
export function useLevelPreview({ id, halfLifeHours }: Compound): UseQueryResult<CompoundLevels> {
  return useCompoundLevels({
    compoundId: id,
    levelWindow: getPreviewWindow(halfLifeHours),
    showScheduled: false,
  });
}
