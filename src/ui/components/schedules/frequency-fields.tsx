import type { ReactElement } from 'react';

import type { FrequencyFormValues } from '@/models/protocol/frequency-form';
import {
  bindField,
  NumberField,
  SegmentedField,
  WeekdayPicker,
  type FormFields,
} from '@/ui/components/form';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Set days' },
  { value: 'everyNDays', label: 'Every few days' },
] as const;

export function FrequencyFields({
  fields,
}: {
  fields: FormFields<FrequencyFormValues>;
}): ReactElement {
  const { frequency } = fields.values;
  return (
    <>
      <SegmentedField
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        {...bindField(fields, 'frequency')}
      />
      {frequency === 'weekdays' && (
        <WeekdayPicker label="Days" {...bindField(fields, 'weekdays')} />
      )}
      {frequency === 'everyNDays' && (
        <NumberField integer label="Every" unit="days" {...bindField(fields, 'intervalDays')} />
      )}
    </>
  );
}
