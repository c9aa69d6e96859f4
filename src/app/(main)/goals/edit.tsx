import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useDialog } from '@/hooks/use-dialog';
import { useCurrentWeekDueCount, useGoals } from '@/hooks/use-goals';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { GOAL_NAMES } from '@/models/goals/format-goal';
import type { Goal } from '@/models/goals/goal';
import { goalFormSchema } from '@/models/goals/goal-form';
import { MissingRecordScreen } from '@/providers/compounds/compound-boundary';
import { FormQueryBoundary } from '@/providers/form-query-boundary';
import { deleteGoal, updateGoalTarget } from '@/storage/goals/goal-repository';
import { AppText, Button } from '@/ui/components/base';
import { FormCard, FormScreen } from '@/ui/components/form';
import { GoalTargetField } from '@/ui/components/goals/goal-target-field';

function closeForm(): void {
  navigateBack('/goals');
}

function EditGoalForm({ goal }: { goal: Goal }): ReactElement {
  const dueCount = useCurrentWeekDueCount();
  const { requestConfirmation } = useDialog();
  const updateMutation = useStoreMutation(updateGoalTarget, {
    errorDisplay: 'caller',
    getSuccessMessage: () => 'Goal saved',
  });
  const deleteMutation = useStoreMutation(deleteGoal, { getSuccessMessage: () => 'Goal deleted' });
  const form = useScreenForm({
    initialValues: { kind: goal.kind, targetPerWeek: String(goal.targetPerWeek) },
    schema: goalFormSchema,
    onSave: ({ targetPerWeek }) => updateMutation.mutateAsync({ id: goal.id, targetPerWeek }),
    onSaved: closeForm,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this goal?',
      message: 'Its streak goes with it. Everything you logged stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(goal.id, {
      onSuccess: () => {
        form.allowNavigation();
        closeForm();
      },
    });
  }

  return (
    <FormScreen title={GOAL_NAMES[goal.kind]} form={form} onBack={closeForm}>
      <FormCard>
        <AppText color="textMuted">
          A new target applies from this week. Earlier weeks keep the one they had.
        </AppText>
        <GoalTargetField fields={form} dueCount={dueCount} />
      </FormCard>
      <Button
        variant="danger"
        icon="delete"
        label="Delete goal"
        loading={deleteMutation.isPending}
        onPress={confirmDeletion}
      />
    </FormScreen>
  );
}

function EditGoalPage({ goals }: { goals: Goal[] }): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Resolved once, so that the form stays mounted between a deletion and its navigation.
  const [goal] = useState(() => goals.find((candidate) => candidate.id === id));
  if (goal) return <EditGoalForm goal={goal} />;
  return (
    <MissingRecordScreen
      title="Goal not found"
      message="It may have been deleted."
      parent={{ name: 'Goals', href: '/goals' }}
    />
  );
}

export default function EditGoalRoute(): ReactElement {
  return (
    <FormQueryBoundary query={useGoals()} onBack={closeForm}>
      {(goals) => <EditGoalPage goals={goals} />}
    </FormQueryBoundary>
  );
}
