import {
  createDoseFormSchema,
  getInitialDoseValues,
  type DoseFormResult,
} from '@/models/doses/dose-form';
import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { toInstant } from '@/models/time/local-date';
import { readNearestOpenDose } from '@/storage/dose-sheet-repository';
import type { DoseFormState } from '@/ui/components/doses/dose-form';

import { QUERY_KEYS } from './query-keys';
import type { DoseSheetActions } from './use-dose-sheet-actions';
import { useSchemaForm } from './use-schema-form';
import { useStoreQuery } from './use-store-query';

type DoseFormApi = DoseFormState & { hasTypedText: boolean; submitForm: () => void };

export function useDoseForm(
  data: DoseSheetData,
  saveDose: DoseSheetActions['saveDose'],
): DoseFormApi {
  const initialValues = getInitialDoseValues(data);
  const { values, setValues, getError, submitForm } = useSchemaForm({
    initialValues,
    schema: () => createDoseFormSchema(data, new Date()),
    onSubmit: submitDose,
  });

  const isOffSchedule = data.dueDose === null && data.log === null;
  const { data: nearestOpenDose = null } = useStoreQuery(
    QUERY_KEYS.nearestOpenDose(data.compound.id, `${values.date}T${values.time}`),
    (reader) => readNearestOpenDose(reader, data.compound.id, toInstant(values.date, values.time)),
    { enabled: isOffSchedule, keepPreviousResult: true },
  );

  function submitDose(details: DoseFormResult): Promise<void> {
    const chosenDose = nearestOpenDose?.key === values.answeredKey ? nearestOpenDose : null;
    return saveDose(details, data.dueDose ?? chosenDose);
  }

  return {
    values,
    setValues,
    getError,
    submitForm,
    initialValues,
    nearestOpenDose: isOffSchedule ? nearestOpenDose : null,
    hasTypedText: values.amount !== initialValues.amount || values.note !== initialValues.note,
  };
}
