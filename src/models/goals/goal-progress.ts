import type { Goal } from './goal';
import { evaluateWeek, type GoalWeek, type WeekActivity } from './goal-week';

export const RECENT_WEEK_COUNT = 8;

export type GoalProgress = {
  goal: Goal;
  /** In weeks. */
  currentStreak: number;
  bestStreak: number;
  currentWeek: GoalWeek;
  /** At most `RECENT_WEEK_COUNT` weeks, oldest first. The last is `currentWeek`. */
  recentWeeks: GoalWeek[];
};

/** `activities` holds consecutive weeks, oldest first, and ends with the running week. */
export function computeGoalProgress(goal: Goal, activities: readonly WeekActivity[]): GoalProgress {
  const weeks = activities.map((activity, index) =>
    evaluateWeek(goal, activity, index < activities.length - 1),
  );
  let currentStreak = 0;
  let bestStreak = 0;
  for (const { status } of weeks) {
    if (status === 'met' || status === 'metWithMissedDay') currentStreak += 1;
    if (status === 'notMet') currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return {
    goal,
    currentStreak,
    bestStreak,
    currentWeek: weeks.at(-1)!,
    recentWeeks: weeks.slice(-RECENT_WEEK_COUNT),
  };
}
