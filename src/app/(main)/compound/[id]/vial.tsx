import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { returnToCompound } from '@/hooks/compounds/compound-routes';
import { useLatestVials } from '@/hooks/compounds/use-compound-queries';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { useToday } from '@/hooks/use-today';
import type { Compound } from '@/models/protocol/compound';
import { capitalizeText } from '@/models/text';
import { getVialNoun, type Vial } from '@/models/vials/vial';
import { createVial, editVial, type VialDetails } from '@/models/vials/vial-changes';
import {
  createVialFormSchema,
  getNextVialValues,
  getStoredVialValues,
  type VialFormValues,
} from '@/models/vials/vial-form';
import { CompoundBoundary } from '@/providers/compounds/compound-boundary';
import { FormQueryBoundary } from '@/providers/form-query-boundary';
import { VialBoundary } from '@/providers/compounds/vial-boundary';
import { addVial, updateVial } from '@/storage/protocol/vial-repository';
import { bindField, ChipField, FormCard, FormScreen } from '@/ui/components/form';
import { VialFields } from '@/ui/components/vials/vial-fields';

const USAGE_OPTIONS = [
  { value: 'inUse', label: 'Use it now' },
  { value: 'spare', label: 'Keep as a spare' },
] as const;

type VialFormProps = { compound: Compound; initialValues: VialFormValues; storedVial?: Vial };

function VialForm({ compound, initialValues, storedVial }: VialFormProps): ReactElement {
  const today = useToday();
  const noun = getVialNoun(compound.route);
  const closeForm = (): void => returnToCompound(compound.id);
  const mutation = useStoreMutation(
    (transaction, details: VialDetails, context) =>
      storedVial
        ? updateVial(transaction, storedVial.id, (vial) => editVial(vial, details))
        : addVial(transaction, createVial(compound.id, details, context)),
    { errorDisplay: 'caller', getSuccessMessage: () => `${capitalizeText(noun)} saved` },
  );
  const form = useScreenForm({
    initialValues,
    schema: createVialFormSchema(compound.doseUnit),
    onSave: (details) => mutation.mutateAsync(details),
    onSaved: closeForm,
  });
  return (
    <FormScreen
      title={`${storedVial ? 'Edit' : 'New'} ${noun}`}
      subtitle={compound.name}
      form={form}
      onBack={closeForm}
    >
      <FormCard>
        <VialFields
          fields={form}
          doseUnit={compound.doseUnit}
          today={today}
          isStored={storedVial !== undefined}
        />
      </FormCard>
      {!storedVial && (
        <FormCard>
          <ChipField
            label="In use or a spare?"
            hint={`Doses count down the ${noun} in use.`}
            options={USAGE_OPTIONS}
            {...bindField(form, 'usage')}
          />
        </FormCard>
      )}
    </FormScreen>
  );
}

function NewVialPage({ compound }: { compound: Compound }): ReactElement {
  const today = useToday();
  return (
    <FormQueryBoundary
      query={useLatestVials(compound.id)}
      onBack={() => returnToCompound(compound.id)}
    >
      {(vials) => (
        <VialForm
          compound={compound}
          initialValues={getNextVialValues(vials, compound.doseUnit, today)}
        />
      )}
    </FormQueryBoundary>
  );
}

export default function VialRoute(): ReactElement {
  const { vialId } = useLocalSearchParams<{ vialId?: string }>();
  if (vialId === undefined) {
    return <CompoundBoundary>{(compound) => <NewVialPage compound={compound} />}</CompoundBoundary>;
  }
  return (
    <VialBoundary>
      {(compound, vial) => (
        <VialForm
          compound={compound}
          storedVial={vial}
          initialValues={getStoredVialValues(vial, compound.doseUnit)}
        />
      )}
    </VialBoundary>
  );
}
