import { Fragment, type ReactElement } from 'react';

import { formatUnit, listConvertibleUnits } from '@/models/amounts/dose-unit';
import { setTypedUnit, type TypedAmount } from '@/models/amounts/typed-amount';

import { SegmentedField } from './choice-field';
import { FieldRow, type FieldProps } from './field';
import { memoizeField } from './memoize-field';
import { NumberField } from './number-field';

type TypedAmountFieldProps = FieldProps & {
  value: TypedAmount;
  onChange: (value: TypedAmount) => void;
  /** Appended to the unit, such as "/mL". */
  unitSuffix?: string;
};

/** An amount field with a choice of unit, where the unit converts to others. */
export const TypedAmountField = memoizeField(function TypedAmountField({
  value,
  onChange,
  unitSuffix = '',
  ...fieldProps
}: TypedAmountFieldProps): ReactElement {
  const units = listConvertibleUnits(value.unit);
  // At half width, a unit with `unitSuffix` would clip the digits of an amount such as 10000.
  const Container = unitSuffix ? Fragment : FieldRow;
  return (
    <Container>
      <NumberField
        {...fieldProps}
        unit={`${formatUnit(value.unit)}${unitSuffix}`}
        value={value.text}
        prefilledText={value.prefilledText}
        onChange={(text) => onChange({ ...value, text })}
      />
      {units.length > 1 && (
        <SegmentedField
          label={`${fieldProps.label} in`}
          options={units.map((unit) => ({ value: unit, label: `${unit}${unitSuffix}` }))}
          value={value.unit}
          onChange={(unit) => onChange(setTypedUnit(value, unit))}
        />
      )}
    </Container>
  );
});
