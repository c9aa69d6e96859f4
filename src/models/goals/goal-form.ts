import { z } from 'zod';

import { createNumberTextSchema } from '../amounts/number-text-schema';
import { formatCount } from '../text';
import { goalSchema, weeklyTargetSchema, type Goal, type GoalKind } from './goal';

const DEFAULT_HEALTH_TARGET = 7;

export const goalFormSchema = z.object({
  kind: goalSchema.shape.kind,
  targetPerWeek: createNumberTextSchema(weeklyTargetSchema),
});
export type GoalFormValues = z.input<typeof goalFormSchema>;
export type GoalDraft = z.output<typeof goalFormSchema>;

/** A dose target starts at `dueCount`, the doses that the user's own schedules make due this week. */
export function getNewGoalValues(kind: GoalKind, dueCount: number): GoalFormValues {
  const target = kind === 'doseAdherence' ? dueCount : DEFAULT_HEALTH_TARGET;
  return { kind, targetPerWeek: target > 0 ? String(target) : '' };
}

export function getDefaultGoalKind(goals: readonly Goal[]): GoalKind {
  return goals.some(({ kind }) => kind === 'doseAdherence') ? 'healthLogging' : 'doseAdherence';
}

export function formatTargetHint(kind: GoalKind, dueCount: number): string {
  if (kind === 'healthLogging') {
    return 'Each weight, water, sleep, mood, workout, side effect or nutrition entry counts as one.';
  }
  const dueText = dueCount > 0 ? formatCount(dueCount, 'dose') : 'no doses';
  return `You have ${dueText} due this week. A streak never needs more doses than are due.`;
}
