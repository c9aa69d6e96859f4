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

type ChipGroupProps<Value> = {
  /** The accessible name of the group. It is not drawn. */
  label: string;
  options: readonly ChipOption<Value>[];
  scroll?: boolean;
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

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
