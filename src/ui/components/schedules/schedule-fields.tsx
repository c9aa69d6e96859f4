import type { ReactElement } from 'react';

import { formatUnit, type DoseUnit } from '@/models/amounts/dose-unit';
import type { ScheduleFormValues } from '@/models/compounds/schedule-form';
import { formatFrequency } from '@/models/protocol/format-schedule';
import { getFrequencyValues } from '@/models/protocol/frequency-form';
import { sortRoutines, type Routine } from '@/models/protocol/routine';
import {
  bindField,
  ChipField,
  DateField,
  FieldRow,
  NumberField,
  SegmentedField,
  SwitchField,
  TimeField,
  type FormFields,
} from '@/ui/components/form';

import { FrequencyFields } from './frequency-fields';

const CYCLE_OPTIONS = [
  { value: 'none', label: 'No cycle' },
  { value: 'weeks', label: 'In weeks' },
  { value: 'days', label: 'In days' },
] as const;

type FieldsProps = { fields: FormFields<ScheduleFormValues> };

type ScheduleFieldsProps = FieldsProps & {
  doseUnit: DoseUnit;
  routines: readonly Routine[];
  prefilledDose?: string;
  showStartDate?: boolean;
};

function CycleFields({ fields }: FieldsProps): ReactElement {
  const { cycleUnit } = fields.values;
  return (
    <>
      <SegmentedField
        label="On and off cycle"
        options={CYCLE_OPTIONS}
        {...bindField(fields, 'cycleUnit')}
      />
      {cycleUnit !== 'none' && (
        <FieldRow>
          <NumberField integer label="On for" unit={cycleUnit} {...bindField(fields, 'cycleOn')} />
          <NumberField
            integer
            label="Off for"
            unit={cycleUnit}
            {...bindField(fields, 'cycleOff')}
          />
        </FieldRow>
      )}
    </>
  );
}

function RoutineFields({
  fields,
  routines,
}: FieldsProps & { routines: readonly Routine[] }): ReactElement {
  const { values, setValues } = fields;
  const routine = routines.find(({ id }) => id === values.routineId);
  const options = sortRoutines(routines).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <ChipField
        label="Routine"
        options={[{ value: null, label: 'None' }, ...options]}
        value={values.routineId}
        onChange={(routineId) => setValues({ routineId, followsRoutine: false })}
      />
      {routine && (
        <SwitchField
          title="Follow the routine’s frequency"
          subtitle={formatFrequency(routine)}
          value={values.followsRoutine}
          onChange={(followsRoutine) =>
            setValues({ followsRoutine, ...getFrequencyValues(routine) })
          }
        />
      )}
    </>
  );
}

export function ScheduleFields({
  fields,
  doseUnit,
  routines,
  prefilledDose,
  showStartDate = true,
}: ScheduleFieldsProps): ReactElement {
  const { values, setValues } = fields;
  return (
    <>
      <FieldRow>
        <NumberField
          label="Dose"
          unit={formatUnit(doseUnit)}
          prefilledText={prefilledDose}
          {...bindField(fields, 'doseAmount')}
        />
        <TimeField label="Time" {...bindField(fields, 'timeOfDay')} />
      </FieldRow>
      {routines.length > 0 && <RoutineFields fields={fields} routines={routines} />}
      {!values.followsRoutine && <FrequencyFields fields={fields} />}
      <CycleFields fields={fields} />
      <FieldRow>
        {showStartDate && <DateField label="Start date" {...bindField(fields, 'startDate')} />}
        <DateField
          label="End date"
          minimumDate={values.startDate}
          defaultDate={values.startDate}
          onClear={() => setValues({ endDate: null })}
          {...bindField(fields, 'endDate')}
        />
      </FieldRow>
      <SwitchField title="Reminder" {...bindField(fields, 'reminderOn')} />
    </>
  );
}
