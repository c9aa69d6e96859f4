import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import {
  createDoseFormSchema,
  getInitialDoseValues,
  type DoseFormValues,
} from '@/models/doses/dose-form';
import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { toInstant } from '@/models/time/local-date';
import { readNearestOpenDose } from '@/storage/dose-sheet-repository';
import type { DoseFormState } from '@/ui/components/doses/dose-form';

import { QUERY_KEYS } from './query-keys';
import type { DoseSheetActions } from './use-dose-sheet-actions';
import { useStoreQuery } from './use-store-query';

type DoseFormApi = DoseFormState & { hasTypedText: boolean; submitForm: () => void };

export function useDoseForm(
  data: DoseSheetData,
  saveDose: DoseSheetActions['saveDose'],
): DoseFormApi {
  const initialValues = getInitialDoseValues(data);
  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic: ({ formApi }) =>
        formApi.parseValuesWithSchema(createDoseFormSchema(data, new Date())),
    },
    onSubmit: ({ value }): Promise<void> => submitValues(value),
  });
  const values = useStore(form.store, (state) => state.values);
  const issues = useStore(form.store, (state) => state.errorMap.onDynamic);

  const isOffSchedule = data.dueDose === null && data.log === null;
  const { data: nearestOpenDose = null } = useStoreQuery(
    QUERY_KEYS.nearestOpenDose(data.compound.id, `${values.date}T${values.time}`),
    (reader) => readNearestOpenDose(reader, data.compound.id, toInstant(values.date, values.time)),
    { enabled: isOffSchedule, keepPreviousResult: true },
  );

  function submitValues(submittedValues: DoseFormValues): Promise<void> {
    const details = createDoseFormSchema(data, new Date()).parse(submittedValues);
    const chosenDose =
      nearestOpenDose?.key === submittedValues.answeredKey ? nearestOpenDose : null;
    return saveDose(details, data.dueDose ?? chosenDose);
  }

  return {
    values,
    initialValues,
    nearestOpenDose: isOffSchedule ? nearestOpenDose : null,
    hasTypedText: values.amount !== initialValues.amount || values.note !== initialValues.note,
    getError: (name) => issues?.[name]?.[0]?.message,
    setValue: (name, value) => form.setFieldValue<keyof DoseFormValues>(name, value),
    submitForm: () => void form.handleSubmit(),
  };
}
