import type { ChangeContext } from '@/models/change-context';
import { UserFacingError } from '@/models/errors';
import { changeGoalTarget, type Goal } from '@/models/goals/goal';
import type { GoalDraft } from '@/models/goals/goal-form';

import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';

export function readGoals(reader: StoreReader): Promise<Goal[]> {
  return reader.readRecords('goals');
}

async function readGoal(reader: StoreReader, goalId: string): Promise<Goal> {
  const goal = (await readGoals(reader)).find(({ id }) => id === goalId);
  if (!goal) throw new UserFacingError('This goal no longer exists.');
  return goal;
}

export function createGoal(
  transaction: Transaction,
  draft: GoalDraft,
  { createId, today }: ChangeContext,
): Promise<void> {
  const goal = { ...draft, id: createId(), createdAt: today, pastTargets: [] };
  return transaction.changeRecords('goals', { put: [goal] });
}

export async function updateGoalTarget(
  transaction: Transaction,
  { id, targetPerWeek }: Pick<Goal, 'id' | 'targetPerWeek'>,
  { today }: ChangeContext,
): Promise<void> {
  const goal = changeGoalTarget(await readGoal(transaction, id), targetPerWeek, today);
  await transaction.changeRecords('goals', { put: [goal] });
}

export async function deleteGoal(transaction: Transaction, goalId: string): Promise<void> {
  await transaction.changeRecords('goals', { remove: [await readGoal(transaction, goalId)] });
}
