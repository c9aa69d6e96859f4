import { useMemo, type ReactElement } from 'react';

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
  useLatestHandler,
  type FormFields,
} from '@/ui/components/form';

import { FrequencyFields } from './frequency-fields';

const CYCLE_OPTIONS = [
  { value: 'none', label: 'No cycle' },
  { value: 'weeks', label: 'In weeks' },
  { value: 'days', label: 'In days' },
] as const;

type FieldsProps = { fields: FormFields<ScheduleFormValues> };

type ScheduleDoseFieldsProps = FieldsProps & {
  doseUnit: DoseUnit;
  routines: readonly Routine[];
  prefilledDose?: string;
};

type SchedulePeriodFieldsProps = FieldsProps & { showStartDate?: boolean };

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
  const options = useMemo(
    () => [
      { value: null, label: 'None' },
      ...sortRoutines(routines).map(({ id, name }) => ({ value: id, label: name })),
    ],
    [routines],
  );
  return (
    <>
      <ChipField
        label="Routine"
        options={options}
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

/** The dose, its time, its routine and its frequency. */
export function ScheduleDoseFields({
  fields,
  doseUnit,
  routines,
  prefilledDose,
}: ScheduleDoseFieldsProps): ReactElement {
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
      {!fields.values.followsRoutine && <FrequencyFields fields={fields} />}
    </>
  );
}

/** The cycle, the dates and the reminder. */
export function SchedulePeriodFields({
  fields,
  showStartDate = true,
}: SchedulePeriodFieldsProps): ReactElement {
  const { values, setValues } = fields;
  const clearEndDate = useLatestHandler(() => setValues({ endDate: null }));
  return (
    <>
      <CycleFields fields={fields} />
      <FieldRow>
        {showStartDate && <DateField label="Start date" {...bindField(fields, 'startDate')} />}
        <DateField
          label="End date"
          minimumDate={values.startDate}
          defaultDate={values.startDate}
          onClear={clearEndDate}
          {...bindField(fields, 'endDate')}
        />
      </FieldRow>
      <SwitchField title="Reminder" {...bindField(fields, 'reminderOn')} />
    </>
  );
}
