import type { ReactElement } from 'react';

import { formatQuantity, formatUnit, type DoseUnit } from '@/models/amounts/dose-unit';
import type { CompoundEditValues } from '@/models/compounds/compound-form';
import { Section } from '@/ui/components/base';
import { FormCard, NumberField, type FormFields } from '@/ui/components/form';

type DoseReplacementSectionProps = { fields: FormFields<CompoundEditValues>; storedUnit: DoseUnit };

export function DoseReplacementSection({
  fields,
  storedUnit,
}: DoseReplacementSectionProps): ReactElement | null {
  const { doseReplacements, doseUnit } = fields.values;
  if (doseReplacements.length === 0) return null;

  function setReplacement(oldAmount: number, newAmount: string): void {
    fields.setValues({
      doseReplacements: doseReplacements.map((entry) =>
        entry.oldAmount === oldAmount ? { oldAmount, newAmount } : entry,
      ),
    });
  }

  return (
    <Section
      title="Scheduled doses"
      description={`Amounts in ${formatUnit(storedUnit)} don’t convert to ${formatUnit(doseUnit)}, so enter each dose again.`}
    >
      <FormCard>
        {doseReplacements.map(({ oldAmount, newAmount }, index) => (
          <NumberField
            key={oldAmount}
            label={`In place of ${formatQuantity(oldAmount, storedUnit)}`}
            unit={formatUnit(doseUnit)}
            value={newAmount}
            error={fields.getError(`doseReplacements.${index}.newAmount`)}
            onChange={(text) => setReplacement(oldAmount, text)}
          />
        ))}
      </FormCard>
    </Section>
  );
}
