import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useCurrentWeekDueCount, useGoals } from '@/hooks/use-goals';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import type { GoalKind } from '@/models/goals/goal';
import { getDefaultGoalKind, getNewGoalValues, goalFormSchema } from '@/models/goals/goal-form';
import { FormQueryBoundary } from '@/providers/form-query-boundary';
import { createGoal } from '@/storage/goals/goal-repository';
import { FormCard, FormScreen, SegmentedField } from '@/ui/components/form';
import { GoalTargetField } from '@/ui/components/goals/goal-target-field';

const KIND_OPTIONS = [
  { value: 'doseAdherence', label: 'Doses' },
  { value: 'healthLogging', label: 'Health entries' },
] as const;

function closeForm(): void {
  navigateBack('/goals');
}

function NewGoalPage({ initialKind }: { initialKind: GoalKind }): ReactElement {
  const dueCount = useCurrentWeekDueCount();
  const mutation = useStoreMutation(createGoal, {
    errorDisplay: 'caller',
    getSuccessMessage: () => 'Goal added',
  });
  const form = useScreenForm({
    initialValues: getNewGoalValues(initialKind, dueCount),
    schema: goalFormSchema,
    onSave: (draft) => mutation.mutateAsync(draft),
    onSaved: closeForm,
  });

  function changeKind(kind: GoalKind): void {
    const prefilledTarget = getNewGoalValues(form.values.kind, dueCount).targetPerWeek;
    const isTargetEdited = form.values.targetPerWeek !== prefilledTarget;
    form.setValues(isTargetEdited ? { kind } : getNewGoalValues(kind, dueCount));
  }

  return (
    <FormScreen title="New goal" form={form} onBack={closeForm}>
      <FormCard>
        <SegmentedField
          label="What to count"
          options={KIND_OPTIONS}
          value={form.values.kind}
          onChange={changeKind}
        />
        <GoalTargetField fields={form} dueCount={dueCount} />
      </FormCard>
    </FormScreen>
  );
}

export default function NewGoalRoute(): ReactElement {
  return (
    <FormQueryBoundary query={useGoals()} onBack={closeForm}>
      {(goals) => <NewGoalPage initialKind={getDefaultGoalKind(goals)} />}
    </FormQueryBoundary>
  );
}
