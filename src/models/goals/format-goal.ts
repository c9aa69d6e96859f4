import { formatCount } from '../text';
import type { GoalKind } from './goal';
import type { GoalWeek, WeekStatus } from './goal-week';

export const GOAL_NAMES: Record<GoalKind, string> = {
  doseAdherence: 'Dose goal',
  healthLogging: 'Health goal',
};

export const WEEK_STATUS_LABELS: Record<WeekStatus, string> = {
  met: 'Target met',
  metWithMissedDay: 'One day short',
  notMet: 'Under target',
  nothingDue: 'Nothing due',
  inProgress: 'In progress',
};

/** "7 doses" or "7 health entries" */
export function formatGoalCount(kind: GoalKind, count: number): string {
  return kind === 'doseAdherence'
    ? formatCount(count, 'dose')
    : formatCount(count, 'health entry', 'health entries');
}

/** "3 of 7 doses". A week with nothing due omits its target, which would ask for extra doses. */
export function formatWeekProgress(
  kind: GoalKind,
  { status, loggedCount, target }: GoalWeek,
): string {
  if (status === 'nothingDue' && loggedCount === 0) return 'No doses due';
  if (status === 'nothingDue' || loggedCount > target) return formatGoalCount(kind, loggedCount);
  return `${loggedCount} of ${formatGoalCount(kind, target)}`;
}
