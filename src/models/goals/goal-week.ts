import { sumCounts } from '../collections';
import type { DailyCounts } from '../time/daily-counts';
import type { DateRange } from '../time/local-date';
import { getWeeklyTarget, type Goal, type GoalKind } from './goal';

/** What happened from Monday to Sunday. */
export type WeekActivity = {
  range: DateRange;
  /** Dose logs or health entries. A log that answers a due dose counts on that dose's date. */
  loggedCounts: DailyCounts;
  /** Due doses. Empty for a health goal. */
  dueCounts: DailyCounts;
};

/** `met` and `metWithMissedDay` extend a streak, `notMet` ends it, and the others do neither. */
export type WeekStatus = 'met' | 'metWithMissedDay' | 'notMet' | 'nothingDue' | 'inProgress';

export type GoalWeek = {
  range: DateRange;
  status: WeekStatus;
  loggedCount: number;
  /** The goal's target in that week, capped at the number of due doses if there are any. */
  target: number;
};

/**
 * Lists what each missed day would have added. For a dose goal that is the day's due doses less its
 * logs. For a health goal, a day without entries would have added the mean of the other days.
 */
function listMissedDayCounts(kind: GoalKind, { loggedCounts, dueCounts }: WeekActivity): number[] {
  if (kind === 'doseAdherence') {
    return dueCounts
      .map((dueCount, dayIndex) => dueCount - loggedCounts[dayIndex]!)
      .filter((unloggedCount) => unloggedCount > 0);
  }
  const otherDaysMean = sumCounts(loggedCounts) / (loggedCounts.length - 1);
  return loggedCounts.filter((count) => count === 0).map(() => otherDaysMean);
}

export function evaluateWeek(goal: Goal, activity: WeekActivity, isFinished: boolean): GoalWeek {
  const { range } = activity;
  const loggedCount = sumCounts(activity.loggedCounts);
  const dueCount = sumCounts(activity.dueCounts);
  const uncappedTarget = getWeeklyTarget(goal, range.to);
  const target = dueCount > 0 ? Math.min(uncappedTarget, dueCount) : uncappedTarget;

  function getStatus(): WeekStatus {
    if (loggedCount >= target) return 'met';
    if (goal.kind === 'doseAdherence' && dueCount === 0) return 'nothingDue';
    if (!isFinished) return 'inProgress';
    const missedDayCounts = listMissedDayCounts(goal.kind, activity);
    const isOneDayShort =
      missedDayCounts.length === 1 && loggedCount + sumCounts(missedDayCounts) >= target;
    return loggedCount > 0 && isOneDayShort ? 'metWithMissedDay' : 'notMet';
  }

  return { range, status: getStatus(), loggedCount, target };
}
