import type { ReactElement } from 'react';

import type { CompoundColor } from '@/models/protocol/compound';
import type { IconName } from '@/ui/icons';

import { Chip, ChipRow } from './chip';

export type ChipOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  compoundColor?: CompoundColor;
  disabled?: boolean;
  'aria-label'?: string;
};

type GroupProps<Value> = {
  /** The accessible name of the group. It is not drawn. */
  label: string;
  options: readonly ChipOption<Value>[];
  scroll?: boolean;
};

type ChipGroupProps<Value> = GroupProps<Value> & {
  value: Value | null;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" {...rowProps}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}

type MultiChipGroupProps<Value> = GroupProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function MultiChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  ...rowProps
}: MultiChipGroupProps<Value>): ReactElement {
  return (
    <ChipRow {...rowProps}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() => onChange(toggleValue(values, value))}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}
