import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useGoalProgress } from '@/hooks/use-goals';
import { useToday } from '@/hooks/use-today';
import type { GoalProgress } from '@/models/goals/goal-progress';
import { QueryBoundary } from '@/providers/query-boundary';
import { EmptyState, IconButton, Screen } from '@/ui/components/base';
import { GoalCard } from '@/ui/components/goals/goal-card';
import { StreakLegend } from '@/ui/components/goals/streak-legend';

const ADD_GOAL_ACTION = {
  label: 'Add goal',
  icon: 'add',
  onPress: () => router.push('/goals/new'),
} as const;

function GoalList({ progressList }: { progressList: GoalProgress[] }): ReactElement {
  const today = useToday();
  if (progressList.length === 0) {
    return (
      <EmptyState
        illustration="goals"
        title="No goals yet"
        message="Set a weekly logging target. One missed day won’t break your streak."
        action={ADD_GOAL_ACTION}
      />
    );
  }
  return (
    <>
      {progressList.map((progress) => (
        <GoalCard
          key={progress.goal.id}
          progress={progress}
          today={today}
          onEdit={() => router.push({ pathname: '/goals/edit', params: { id: progress.goal.id } })}
        />
      ))}
      <StreakLegend />
    </>
  );
}

export default function GoalsRoute(): ReactElement {
  const query = useGoalProgress();
  const hasGoals = Boolean(query.data?.length);
  return (
    <Screen
      title="Goals"
      onBack={() => navigateBack()}
      actions={hasGoals && <IconButton variant="surface" {...ADD_GOAL_ACTION} />}
    >
      <QueryBoundary query={query}>
        {(progressList) => <GoalList progressList={progressList} />}
      </QueryBoundary>
    </Screen>
  );
}
