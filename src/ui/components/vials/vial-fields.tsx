import type { ReactElement } from 'react';

import type { DoseUnit } from '@/models/amounts/dose-unit';
import type { LocalDate } from '@/models/time/local-date';
import { formatConcentration } from '@/models/vials/dose-volume';
import {
  getDraftConcentration,
  setDraftTotal,
  supportsConcentration,
  type VialFormValues,
} from '@/models/vials/vial-form';
import {
  bindField,
  DateField,
  FieldRow,
  NumberField,
  SegmentedField,
  SwitchField,
  TextField,
  TypedAmountField,
  type FormFields,
} from '@/ui/components/form';

const CONCENTRATION_OPTIONS = [
  { value: 'none', label: 'Not set' },
  { value: 'liquid', label: 'I add liquid' },
  { value: 'typed', label: 'I know it' },
] as const;

type VialFieldsProps = {
  fields: FormFields<VialFormValues>;
  doseUnit: DoseUnit;
  today: LocalDate;
  /** True when editing a stored vial, whose remainder changes only by a recount. */
  isStored?: boolean;
};

export function VialFields({
  fields,
  doseUnit,
  today,
  isStored = false,
}: VialFieldsProps): ReactElement {
  const { values, setValues } = fields;
  const concentration = getDraftConcentration(values);
  return (
    <>
      <TypedAmountField
        label="Total amount"
        {...bindField(fields, 'totalAmount')}
        onChange={(totalAmount) => setValues(setDraftTotal(values, totalAmount))}
      />
      {supportsConcentration(doseUnit) && (
        <SegmentedField
          label="Concentration"
          hint={
            isStored && values.concentrationSource !== 'none'
              ? 'If you change the total, enter this again.'
              : undefined
          }
          options={CONCENTRATION_OPTIONS}
          {...bindField(fields, 'concentrationSource')}
        />
      )}
      {values.concentrationSource === 'liquid' && (
        <NumberField
          label="Liquid added"
          unit="mL"
          hint={
            concentration === null
              ? undefined
              : `That makes ${formatConcentration(concentration, values.totalAmount.unit)}.`
          }
          {...bindField(fields, 'liquidMl')}
        />
      )}
      {values.concentrationSource === 'typed' && (
        <TypedAmountField
          label="Amount per mL"
          unitSuffix="/mL"
          {...bindField(fields, 'concentration')}
        />
      )}
      <FieldRow>
        <DateField label="Opened" maximumDate={today} {...bindField(fields, 'openedAt')} />
        <TextField label="Label" placeholder="Optional" {...bindField(fields, 'label')} />
      </FieldRow>
      {!isStored && <SwitchField title="Already part-used" {...bindField(fields, 'isPartUsed')} />}
      {values.isPartUsed && (
        <TypedAmountField label="Amount left" {...bindField(fields, 'remainingAmount')} />
      )}
    </>
  );
}
