import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { CompoundLevels, LevelsOverview } from '@/models/levels/compound-levels';
import { getPreviewWindow, type WindowSize } from '@/models/levels/level-window';
import type { Compound } from '@/models/protocol/compound';
import {
  readCompoundLevels,
  readLevelsOverview,
  type LevelsRequest,
} from '@/storage/views/levels-repository';

import { QUERY_KEYS } from './query-keys';
import { runWhenIdle } from './run-when-idle';
import { useStoreQuery } from './store/use-store-query';
import { useSettings, useUpdateSettings } from './use-settings';

export function useLevelsOverview(): UseQueryResult<LevelsOverview> {
  return useStoreQuery(QUERY_KEYS.levelsOverview, readLevelsOverview, { refetchEveryMinute: true });
}

/** A new size applies at once and is stored when idle, so that the commit never delays the charts. */
export function useLevelWindowSize(): [WindowSize, (size: WindowSize) => void] {
  const queryClient = useQueryClient();
  const { levelsWindow } = useSettings();
  const updateSettings = useUpdateSettings();
  const [pendingSize, setPendingSize] = useState<WindowSize>();
  const cancelWriteRef = useRef<() => void>(undefined);
  // Once stored, the setting applies again, because a restore can change it.
  if (pendingSize === levelsWindow) setPendingSize(undefined);

  function selectSize(size: WindowSize): void {
    setPendingSize(size);
    cancelWriteRef.current?.();
    cancelWriteRef.current = runWhenIdle(queryClient, () => updateSettings({ levelsWindow: size }));
  }

  return [pendingSize ?? levelsWindow, selectSize];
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
