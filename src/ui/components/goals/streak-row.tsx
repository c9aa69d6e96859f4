import type { ReactElement } from 'react';

import { formatWeekProgress, GOAL_NAMES } from '@/models/goals/format-goal';
import type { GoalProgress } from '@/models/goals/goal-progress';
import { ListRow, markSizes, ProgressRing } from '@/ui/components/base';
import { Icon } from '@/ui/icons';

import { GOAL_ICONS } from './goal-icons';

type StreakRowProps = { progress: GoalProgress; onPress: () => void };

export function StreakRow({ progress, onPress }: StreakRowProps): ReactElement {
  const { goal, currentStreak, currentWeek } = progress;
  const hasStreak = currentStreak > 0;
  return (
    <ListRow
      leading={
        <ProgressRing
          value={currentWeek.loggedCount / currentWeek.target}
          size={markSizes.medium}
          strokeWidth={3}
        >
          <Icon name={GOAL_ICONS[goal.kind]} color="accent" />
        </ProgressRing>
      }
      title={hasStreak ? `${currentStreak}-week streak` : GOAL_NAMES[goal.kind]}
      subtitle={`${formatWeekProgress(goal.kind, currentWeek)} this week`}
      onPress={onPress}
    />
  );
}
