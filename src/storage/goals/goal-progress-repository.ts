import type { ClockReading } from '@/models/change-context';
import type { Goal } from '@/models/goals/goal';
import {
  computeGoalProgress,
  RECENT_WEEK_COUNT,
  type GoalProgress,
} from '@/models/goals/goal-progress';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  listWeeks,
  type DateRange,
  type LocalDate,
} from '@/models/time/local-date';
import { yieldToEventLoop } from '@/services/yield-to-event-loop';

import { readDueCounts } from './due-count-repository';
import type { StoreReader } from '../engine/store-reader';
import { readGoals } from './goal-repository';

const GOAL_TABLE_NAMES = { doseAdherence: 'doseLogs', healthLogging: 'healthEntries' } as const;

/**
 * Lists the weeks from the goal's creation to `today`. It omits those that precede both the first
 * record and the recent weeks, which cannot affect the result.
 */
async function listGoalWeeks(
  reader: StoreReader,
  goal: Goal,
  today: LocalDate,
): Promise<DateRange[]> {
  const partitions = await reader.listPartitions(GOAL_TABLE_NAMES[goal.kind]);
  const firstRelevantDate = partitions
    .map(({ dateRange }) => dateRange?.from ?? today)
    .reduce(getEarlierDate, addDays(today, -RECENT_WEEK_COUNT * DAYS_PER_WEEK));
  // After westward travel, `createdAt` can be later than `today`.
  const startDate = getEarlierDate(goal.createdAt, today);
  return listWeeks({ from: getLaterDate(startDate, firstRelevantDate), to: today });
}

async function readGoalProgress(
  reader: StoreReader,
  goal: Goal,
  today: LocalDate,
): Promise<GoalProgress> {
  const weeks = await listGoalWeeks(reader, goal, today);
  const loggedCounts = await reader.readDailyCounts(GOAL_TABLE_NAMES[goal.kind], {
    from: weeks[0]!.from,
    to: weeks.at(-1)!.to,
  });
  const dueCounts = goal.kind === 'doseAdherence' ? await readDueCounts(reader, weeks) : [];
  const activities = weeks.map((range, index) => ({
    range,
    loggedCounts: loggedCounts.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
    dueCounts: dueCounts[index] ?? [],
  }));
  return computeGoalProgress(goal, activities);
}

/** Reads no logs or entries, and yields before each goal so that other queries render first. */
export async function readAllGoalProgress(
  reader: StoreReader,
  { today }: ClockReading,
): Promise<GoalProgress[]> {
  const results: GoalProgress[] = [];
  for (const goal of await readGoals(reader)) {
    await yieldToEventLoop();
    results.push(await readGoalProgress(reader, goal, today));
  }
  return results;
}
