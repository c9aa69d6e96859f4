import type { ReactElement } from 'react';

import { formatTargetHint, type GoalFormValues } from '@/models/goals/goal-form';
import { bindField, NumberField, type FormFields } from '@/ui/components/form';

type GoalTargetFieldProps = {
  fields: FormFields<GoalFormValues>;
  /** The number of doses due this week. */
  dueCount: number;
};

export function GoalTargetField({ fields, dueCount }: GoalTargetFieldProps): ReactElement {
  const { kind } = fields.values;
  return (
    <NumberField
      integer
      label="Weekly target"
      unit={kind === 'doseAdherence' ? 'doses' : 'entries'}
      hint={formatTargetHint(kind, dueCount)}
      {...bindField(fields, 'targetPerWeek')}
    />
  );
}
