import {
  revalidateLogic,
  useForm,
  useStore,
  type DeepKeys,
  type DeepValue,
} from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { getUserMessage } from '@/models/errors';
import type { FormFields, FormSubmission } from '@/ui/components/form';

export type SchemaFormOptions<Values, Output> = {
  /** Read on the first render only. */
  initialValues: Values;
  schema: z.ZodType<Output> | ((values: Values) => z.ZodType<Output>);
  /** A rejection keeps the values and sets `submitError`. */
  onSubmit: (output: Output) => Promise<void>;
};

export type SchemaForm<Values> = FormFields<Values> & FormSubmission & { hasChanges: boolean };

/** Validates on submission, and on every change after that. Submissions never run concurrently. */
export function useSchemaForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const [defaultValues] = useState(initialValues);
  const [failure, setFailure] = useState({ count: 0, message: null as string | null });

  function getSchema(currentValues: Values): z.ZodType<Output> {
    return typeof schema === 'function' ? schema(currentValues) : schema;
  }

  function recordFailure(message: string | null): void {
    setFailure(({ count }) => ({ count: count + 1, message }));
  }

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: { onDynamic: ({ value }) => getSchema(value).safeParse(value).error },
    onSubmitInvalid: () => recordFailure(null),
    onSubmit: ({ value }) =>
      onSubmit(getSchema(value).parse(value)).catch((error) =>
        recordFailure(getUserMessage(error)),
      ),
  });
  const values = useStore(form.store, (state) => state.values);
  const validationError = useStore(form.store, (state) => state.errorMap.onDynamic);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  return {
    values,
    isSubmitting,
    hasChanges: JSON.stringify(values) !== JSON.stringify(defaultValues),
    failureCount: failure.count,
    submitError: failure.message,
    getError: (path) =>
      validationError?.issues.find((issue) => issue.path.join('.') === path)?.message,
    setValues: (changes) => {
      for (const [name, value] of Object.entries(changes)) {
        form.setFieldValue<DeepKeys<Values>>(name, value as DeepValue<Values, DeepKeys<Values>>, {
          dontValidate: form.state.submissionAttempts === 0,
        });
      }
    },
    submitForm: () => {
      Keyboard.dismiss();
      if (!form.state.isSubmitting) void form.handleSubmit();
    },
  };
}
