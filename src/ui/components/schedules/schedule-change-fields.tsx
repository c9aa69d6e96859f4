import type { ReactElement } from 'react';

import { formatUnit, type DoseUnit } from '@/models/amounts/dose-unit';
import {
  getChangeDateLimits,
  getPrefilledDose,
  listAffectedSteps,
  setChangeDate,
  type ScheduleChangeSource,
  type ScheduleChangeValues,
} from '@/models/compounds/schedule-change-form';
import { getCycleLength } from '@/models/protocol/cycle';
import { formatDoseStep } from '@/models/protocol/format-schedule';
import type { Routine } from '@/models/protocol/routine';
import { AppText, Section } from '@/ui/components/base';
import {
  bindField,
  ChipField,
  DateField,
  FormCard,
  NumberField,
  selectFields,
  SwitchField,
  type FormFields,
} from '@/ui/components/form';

import { ScheduleDoseFields, SchedulePeriodFields } from './schedule-fields';

const STEP_ACTION_OPTIONS = [
  { value: 'keep', label: 'Keep' },
  { value: 'shift', label: 'Shift' },
  { value: 'drop', label: 'Drop' },
] as const;

const STEP_ACTION_HINTS = {
  keep: 'They stay on these dates.',
  shift: 'They move later, and so does the end date if there is one.',
  drop: 'They are removed, and the new dose continues.',
};

type ScheduleChangeFieldsProps = {
  fields: FormFields<ScheduleChangeValues>;
  source: ScheduleChangeSource;
  doseUnit: DoseUnit;
  routines: readonly Routine[];
};

function LaterStepsSection({
  fields,
  source,
  doseUnit,
}: ScheduleChangeFieldsProps): ReactElement | null {
  const steps = listAffectedSteps(source, fields.values);
  if (steps.length === 0) return null;
  const stepFields = selectFields(fields, 'laterSteps', fields.values.laterSteps, (laterSteps) =>
    fields.setValues({ laterSteps }),
  );
  const { action } = stepFields.values;
  return (
    <Section title="Later steps">
      <FormCard>
        <AppText tabular>
          {steps.map((step) => formatDoseStep(step, doseUnit, source.today)).join('\n')}
        </AppText>
        <ChipField
          label="What happens to them?"
          hint={action ? STEP_ACTION_HINTS[action] : undefined}
          options={STEP_ACTION_OPTIONS}
          {...bindField(stepFields, 'action')}
        />
        {action === 'shift' && (
          <NumberField
            integer
            label="Shift by"
            unit="days"
            {...bindField(stepFields, 'dayCount')}
          />
        )}
      </FormCard>
    </Section>
  );
}

function RestartFields({
  fields,
  source: { row },
}: ScheduleChangeFieldsProps): ReactElement | null {
  const { cycleUnit, frequency, followsRoutine } = fields.values;
  const keepsCycle = getCycleLength(row) !== null && cycleUnit !== 'none';
  const keepsInterval =
    row.frequency === 'everyNDays' && frequency === 'everyNDays' && !followsRoutine;
  if (!keepsCycle && !keepsInterval) return null;
  return (
    <FormCard>
      {keepsCycle && (
        <SwitchField
          title="Restart the cycle"
          subtitle="The day of the change becomes day 1. Otherwise the count carries on."
          {...bindField(fields, 'restartsCycle')}
        />
      )}
      {keepsInterval && (
        <SwitchField
          title="Restart the rhythm"
          subtitle="A dose falls on the day of the change. Otherwise the rhythm carries on."
          {...bindField(fields, 'restartsInterval')}
        />
      )}
    </FormCard>
  );
}

export function ScheduleChangeFields(props: ScheduleChangeFieldsProps): ReactElement {
  const { fields, source, doseUnit, routines } = props;
  const isNewStep = source.mode === 'addStep';
  return (
    <>
      <FormCard>
        <DateField
          label="Applies from"
          hint={
            source.mode === 'editStep'
              ? 'Choose another day to move this step.'
              : 'Earlier days stay as they are.'
          }
          {...getChangeDateLimits(source)}
          {...bindField(fields, 'startDate')}
          onChange={(date) => fields.setValues(setChangeDate(source, fields.values, date))}
        />
        {isNewStep ? (
          <NumberField
            label="Dose"
            unit={formatUnit(doseUnit)}
            {...bindField(fields, 'doseAmount')}
          />
        ) : (
          <>
            <ScheduleDoseFields
              fields={fields}
              doseUnit={doseUnit}
              routines={routines}
              prefilledDose={getPrefilledDose(source)}
            />
            <SchedulePeriodFields fields={fields} showStartDate={false} />
          </>
        )}
      </FormCard>
      {!isNewStep && <RestartFields {...props} />}
      <LaterStepsSection {...props} />
    </>
  );
}
