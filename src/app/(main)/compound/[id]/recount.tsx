import type { ReactElement } from 'react';

import { returnToCompound } from '@/hooks/compounds/compound-routes';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { formatQuantity } from '@/models/amounts/dose-unit';
import { createTypedAmount } from '@/models/amounts/typed-amount';
import type { Compound } from '@/models/protocol/compound';
import { recountVial, type Vial } from '@/models/vials/vial';
import { createRecountFormSchema } from '@/models/vials/vial-form';
import { VialBoundary } from '@/providers/compounds/vial-boundary';
import { updateVial } from '@/storage/protocol/vial-repository';
import { AppText } from '@/ui/components/base';
import { bindField, FormCard, FormScreen, TypedAmountField } from '@/ui/components/form';

function RecountPage({ compound, vial }: { compound: Compound; vial: Vial }): ReactElement {
  const { doseUnit } = compound;
  const closeForm = (): void => returnToCompound(compound.id);
  const mutation = useStoreMutation(
    (transaction, amount: number, { now }) =>
      updateVial(transaction, vial.id, (storedVial) => recountVial(storedVial, amount, now)),
    {
      errorDisplay: 'caller',
      getSuccessMessage: (amount) => `Recounted to ${formatQuantity(amount, doseUnit)}`,
    },
  );
  const form = useScreenForm({
    initialValues: { countedAmount: createTypedAmount(doseUnit) },
    schema: createRecountFormSchema(doseUnit),
    onSave: ({ countedAmount }) => mutation.mutateAsync(countedAmount),
    onSaved: closeForm,
  });
  return (
    <FormScreen title="Recount" subtitle={compound.name} form={form} onBack={closeForm}>
      <FormCard>
        <AppText color="textMuted">
          The count is at {formatQuantity(vial.remainingAmount, doseUnit)}. Enter what is really
          left. Changing earlier logs won’t affect the new count.
        </AppText>
        <TypedAmountField label="Amount left" {...bindField(form, 'countedAmount')} />
      </FormCard>
    </FormScreen>
  );
}

export default function RecountRoute(): ReactElement {
  return (
    <VialBoundary>
      {(compound, vial) => <RecountPage compound={compound} vial={vial} />}
    </VialBoundary>
  );
}
