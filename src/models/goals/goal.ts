import { z } from 'zod';

import { idSchema, localDateSchema } from '../field-schemas';
import { addDays, getWeekRange, type LocalDate } from '../time/local-date';

export const weeklyTargetSchema = z
  .number()
  .int('Enter a whole number.')
  .min(1, 'Enter 1 or more.')
  .max(1000, 'Enter 1000 or fewer.');

export const goalSchema = z.object({
  id: idSchema,
  kind: z.enum(['doseAdherence', 'healthLogging']),
  targetPerWeek: weeklyTargetSchema,
  createdAt: localDateSchema,
  /** Earlier targets, oldest first. Each applies to the weeks that end on or before `to`. */
  pastTargets: z
    .array(z.object({ to: localDateSchema, targetPerWeek: weeklyTargetSchema }))
    .default([]),
});
export type Goal = z.infer<typeof goalSchema>;
export type GoalKind = Goal['kind'];

/** Returns the target that applies to the week that ends on `weekEnd`. */
export function getWeeklyTarget(goal: Goal, weekEnd: LocalDate): number {
  return (goal.pastTargets.find(({ to }) => weekEnd <= to) ?? goal).targetPerWeek;
}

/** Applies `targetPerWeek` from the week of `today`. Finished weeks keep their targets. */
export function changeGoalTarget(goal: Goal, targetPerWeek: number, today: LocalDate): Goal {
  if (targetPerWeek === goal.targetPerWeek) return goal;
  const lastSunday = addDays(getWeekRange(today).from, -1);
  const isTargetFromThisWeek =
    goal.createdAt > lastSunday || goal.pastTargets.some(({ to }) => to >= lastSunday);
  const pastTargets = isTargetFromThisWeek
    ? goal.pastTargets
    : [...goal.pastTargets, { to: lastSunday, targetPerWeek: goal.targetPerWeek }];
  return { ...goal, targetPerWeek, pastTargets };
}
