import type { ReactElement } from 'react';

import { returnToCompound } from '@/hooks/compounds/compound-routes';
import { useHasRecordedAmounts } from '@/hooks/compounds/use-compound-queries';
import { useProtocol } from '@/hooks/use-protocol';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { DOSE_UNITS, listConvertibleUnits } from '@/models/amounts/dose-unit';
import {
  createCompoundEditSchema,
  getCompoundEditValues,
  listDoseReplacements,
  type CompoundEdit,
} from '@/models/compounds/compound-form';
import { formatUnitHint } from '@/models/compounds/format-compound';
import { getLibraryLinkValues } from '@/models/library/library-prefill';
import type { Compound } from '@/models/protocol/compound';
import { CompoundBoundary } from '@/providers/compounds/compound-boundary';
import { editCompound } from '@/storage/protocol/compound-repository';
import { CompoundColorCard, CompoundUnitFields } from '@/ui/components/compounds/compound-fields';
import { CompoundNameFields } from '@/ui/components/compounds/compound-name-fields';
import { DoseReplacementSection } from '@/ui/components/compounds/dose-replacement-section';
import { FormCard, FormScreen } from '@/ui/components/form';

function EditCompoundPage({ compound }: { compound: Compound }): ReactElement {
  const protocol = useProtocol();
  const { data: hasRecordedAmounts = true } = useHasRecordedAmounts(compound.id);
  const closeForm = (): void => returnToCompound(compound.id);
  const mutation = useStoreMutation(
    (transaction, edit: CompoundEdit) => editCompound(transaction, compound.id, edit),
    { errorDisplay: 'caller', getSuccessMessage: ({ name }) => `${name} saved` },
  );
  const form = useScreenForm({
    initialValues: getCompoundEditValues(compound),
    schema: (values) => createCompoundEditSchema(values.prefilledHalfLife),
    onSave: (edit) => mutation.mutateAsync(edit),
    onSaved: closeForm,
  });
  return (
    <FormScreen title="Edit compound" form={form} onBack={closeForm}>
      <FormCard>
        <CompoundNameFields
          fields={form}
          onSelectEntry={(entry) => form.setValues(getLibraryLinkValues(entry))}
        />
        <CompoundUnitFields
          fields={form}
          units={hasRecordedAmounts ? listConvertibleUnits(compound.doseUnit) : DOSE_UNITS}
          unitHint={formatUnitHint(compound.doseUnit, form.values.doseUnit, hasRecordedAmounts)}
          onUnitChange={(doseUnit) =>
            form.setValues({
              doseUnit,
              doseReplacements: listDoseReplacements(protocol, compound, doseUnit),
            })
          }
        />
      </FormCard>
      <DoseReplacementSection fields={form} storedUnit={compound.doseUnit} />
      <CompoundColorCard fields={form} />
    </FormScreen>
  );
}

export default function EditCompoundRoute(): ReactElement {
  return (
    <CompoundBoundary>{(compound) => <EditCompoundPage compound={compound} />}</CompoundBoundary>
  );
}
