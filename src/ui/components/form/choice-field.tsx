import type { ReactElement } from 'react';

import { ChipGroup, SegmentedControl, type ChipOption } from '@/ui/components/base';

import { Field, type FieldProps } from './field';
import { memoizeField } from './memoize-field';

type ChoiceFieldProps<Value> = FieldProps & {
  options: readonly ChipOption<NoInfer<Value>>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const ChipField = memoizeField(function ChipField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
});

export const SegmentedField = memoizeField(function SegmentedField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
});
