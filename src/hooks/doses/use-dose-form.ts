import {
  createDoseFormSchema,
  getInitialDoseValues,
  isOfferAccepted,
  type DoseFormResult,
} from '@/models/doses/dose-form';
import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { toInstant } from '@/models/time/local-date';
import { readOpenDoseOffer } from '@/storage/doses/dose-sheet-repository';
import type { DoseFormState } from '@/ui/components/doses/dose-form';

import { QUERY_KEYS } from '../query-keys';
import type { DoseSheetActions } from './use-dose-sheet-actions';
import { useSchemaForm } from '../forms/use-schema-form';
import { useStoreQuery } from '../store/use-store-query';

type DoseFormApi = { form: DoseFormState; hasTypedText: boolean; submitForm: () => void };

export function useDoseForm(
  data: DoseSheetData,
  saveDose: DoseSheetActions['saveDose'],
): DoseFormApi {
  const { initialOffer } = data;
  const initialValues = getInitialDoseValues(data);
  const { values, setValues, getError, submitForm } = useSchemaForm({
    initialValues,
    schema: () => createDoseFormSchema(data, new Date()),
    onSubmit: submitDose,
  });

  const isOffSchedule = data.dueDose === null && data.log === null;
  const isTimeEdited = values.date !== initialValues.date || values.time !== initialValues.time;
  const { data: editedTimeOffer = initialOffer } = useStoreQuery(
    QUERY_KEYS.openDoseOffer(data.compound.id, `${values.date}T${values.time}`),
    (reader) => readOpenDoseOffer(reader, data.compound.id, toInstant(values.date, values.time)),
    { enabled: isOffSchedule && isTimeEdited, keepPreviousResult: true },
  );
  const offer = isOffSchedule && isTimeEdited ? editedTimeOffer : initialOffer;

  function submitDose(details: DoseFormResult): Promise<void> {
    return saveDose(details, offer && isOfferAccepted(offer, values) ? offer.dose : data.dueDose);
  }

  return {
    form: { values, setValues, getError, initialValues, offer },
    submitForm,
    hasTypedText: values.amount !== initialValues.amount || values.note !== initialValues.note,
  };
}
