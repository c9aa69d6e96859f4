import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useDialog } from '@/hooks/use-dialog';
import { useProtocol } from '@/hooks/use-protocol';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { usePermissionPrompt } from '@/hooks/reminders/use-permission-prompt';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { useToday } from '@/hooks/use-today';
import { formatUnit, type DoseUnit } from '@/models/amounts/dose-unit';
import { canConvertUnit } from '@/models/compounds/compound-form';
import {
  changeDraftUnit,
  createNewCompoundSchema,
  getNewCompoundValues,
  isUnitChangeAmbiguous,
} from '@/models/compounds/new-compound-form';
import { findLibraryEntry } from '@/models/library/library';
import { prefillFromLibrary } from '@/models/library/library-prefill';
import { createCompound } from '@/storage/protocol/compound-repository';
import { Deferred } from '@/ui/components/base';
import { CompoundColorCard, CompoundUnitFields } from '@/ui/components/compounds/compound-fields';
import { CompoundNameFields } from '@/ui/components/compounds/compound-name-fields';
import { FormCard, FormScreen } from '@/ui/components/form';
import { ScheduleListSection } from '@/ui/components/schedules/schedule-list-section';
import { FirstVialSection } from '@/ui/components/vials/first-vial-section';

const CONVERT_CHOICE = { value: 'convert', label: 'Convert the amounts' } as const;
const CLEAR_CHOICE = { value: 'clear', label: 'Type them again', variant: 'secondary' } as const;

function closeForm(): void {
  navigateBack('/compounds');
}

export default function NewCompoundRoute(): ReactElement {
  const { name, libraryId } = useLocalSearchParams<{ name?: string; libraryId?: string }>();
  const protocol = useProtocol();
  const today = useToday();
  const { requestChoice } = useDialog();
  const mutation = useStoreMutation(createCompound, {
    errorDisplay: 'caller',
    getSuccessMessage: (compound) => `${compound.name} added`,
  });
  const blankValues = getNewCompoundValues(protocol, name);
  const initialEntry = findLibraryEntry(libraryId);
  const form = useScreenForm({
    initialValues: initialEntry ? prefillFromLibrary(blankValues, initialEntry) : blankValues,
    schema: (values) => createNewCompoundSchema(protocol.routines, values.prefilledHalfLife),
    onSave: (compound) => mutation.mutateAsync(compound),
    onSaved: closeForm,
  });
  usePermissionPrompt(form.values.schedules.some(({ reminderOn }) => reminderOn));

  async function changeUnit(doseUnit: DoseUnit): Promise<void> {
    const { values } = form;
    const doseAction = isUnitChangeAmbiguous(values, doseUnit)
      ? await requestChoice<'convert' | 'clear'>({
          title: `Change the unit to ${formatUnit(doseUnit)}?`,
          message: `You already typed amounts in ${formatUnit(values.doseUnit)}.`,
          choices: canConvertUnit(values.doseUnit, doseUnit)
            ? [CONVERT_CHOICE, CLEAR_CHOICE]
            : [CLEAR_CHOICE],
        })
      : 'clear';
    if (doseAction) form.setValues(changeDraftUnit(values, doseUnit, doseAction));
  }

  return (
    <FormScreen title="New compound" form={form} onBack={closeForm}>
      <FormCard>
        <CompoundNameFields
          fields={form}
          onSelectEntry={(entry) => form.setValues(prefillFromLibrary(form.values, entry))}
        />
        <CompoundUnitFields fields={form} onUnitChange={changeUnit} />
      </FormCard>
      <ScheduleListSection fields={form} routines={protocol.routines} today={today} />
      <FirstVialSection fields={form} today={today} />
      <Deferred>
        <CompoundColorCard fields={form} />
      </Deferred>
    </FormScreen>
  );
}
