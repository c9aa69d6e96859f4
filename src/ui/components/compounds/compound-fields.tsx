import type { ReactElement } from 'react';

import { DOSE_UNITS, type DoseUnit } from '@/models/amounts/dose-unit';
import type { CompoundFormValues } from '@/models/compounds/compound-form';
import { ROUTE_LABELS } from '@/models/compounds/format-compound';
import { ROUTES } from '@/models/protocol/compound';
import {
  bindField,
  ChipField,
  ColorPicker,
  FormCard,
  SegmentedField,
  TextField,
  type FormFields,
} from '@/ui/components/form';

export const ROUTE_OPTIONS = ROUTES.map((route) => ({ value: route, label: ROUTE_LABELS[route] }));

type FieldsProps = { fields: FormFields<CompoundFormValues> };

type CompoundUnitFieldsProps = FieldsProps & {
  units?: readonly DoseUnit[];
  unitHint?: string;
  onUnitChange: (doseUnit: DoseUnit) => void;
};

export function CompoundUnitFields({
  fields,
  units = DOSE_UNITS,
  unitHint,
  onUnitChange,
}: CompoundUnitFieldsProps): ReactElement {
  const { doseUnit } = fields.values;
  return (
    <>
      <SegmentedField label="Route" options={ROUTE_OPTIONS} {...bindField(fields, 'route')} />
      <ChipField
        label="Dose unit"
        hint={unitHint}
        options={units.map((unit) => ({ value: unit, label: unit }))}
        value={doseUnit}
        onChange={(unit) => {
          if (unit !== doseUnit) onUnitChange(unit);
        }}
      />
    </>
  );
}

export function CompoundColorCard({ fields }: FieldsProps): ReactElement {
  return (
    <FormCard>
      <ColorPicker label="Colour" {...bindField(fields, 'color')} />
      <TextField multiline label="Note" placeholder="Optional" {...bindField(fields, 'note')} />
    </FormCard>
  );
}
