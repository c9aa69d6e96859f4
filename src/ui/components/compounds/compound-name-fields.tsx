import type { ReactElement } from 'react';

import type { CompoundFormValues } from '@/models/compounds/compound-form';
import {
  bindField,
  FieldRow,
  NumberField,
  SegmentedField,
  TextField,
  type FormFields,
} from '@/ui/components/form';

export const HALF_LIFE_UNIT_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'days', label: 'Days' },
] as const;

export function CompoundNameFields({
  fields,
}: {
  fields: FormFields<CompoundFormValues>;
}): ReactElement {
  const { halfLifeUnit, prefilledHalfLife } = fields.values;
  return (
    <>
      <TextField
        label="Name"
        autoCorrect={false}
        autoCapitalize="words"
        {...bindField(fields, 'name')}
      />
      <FieldRow>
        <NumberField
          label="Half-life"
          unit={halfLifeUnit}
          prefilledText={prefilledHalfLife}
          {...bindField(fields, 'halfLife')}
        />
        <SegmentedField
          label="Half-life in"
          options={HALF_LIFE_UNIT_OPTIONS}
          {...bindField(fields, 'halfLifeUnit')}
        />
      </FieldRow>
    </>
  );
}
