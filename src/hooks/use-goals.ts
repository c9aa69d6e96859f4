import type { UseQueryResult } from '@tanstack/react-query';

import type { Goal } from '@/models/goals/goal';
import type { GoalProgress } from '@/models/goals/goal-progress';
import { listDueDoses } from '@/models/protocol/due-doses';
import { getWeekRange } from '@/models/time/local-date';
import { readAllGoalProgress } from '@/storage/goals/goal-progress-repository';
import { readGoals } from '@/storage/goals/goal-repository';

import { QUERY_KEYS } from './query-keys';
import { useProtocol } from './use-protocol';
import { useStoreQuery } from './store/use-store-query';
import { useToday } from './use-today';

export function useGoals(): UseQueryResult<Goal[]> {
  return useStoreQuery(QUERY_KEYS.goals, readGoals);
}

export function useGoalProgress(): UseQueryResult<GoalProgress[]> {
  return useStoreQuery(QUERY_KEYS.goalProgress, readAllGoalProgress, { isLowPriority: true });
}

export function useCurrentWeekDueCount(): number {
  return listDueDoses(useProtocol(), getWeekRange(useToday())).length;
}
