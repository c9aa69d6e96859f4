import { useEffect, useRef } from 'react';

import { useToast } from '../use-toast';
import { useDiscardGuard } from './use-discard-guard';
import { useSchemaForm, type SchemaForm, type SchemaFormOptions } from './use-schema-form';

type ScreenFormOptions<Values, Output, Result> = Omit<
  SchemaFormOptions<Values, Output>,
  'onSubmit'
> & {
  /** A result of `false` means that the user cancelled, and keeps the form open. */
  onSave: (output: Output) => Promise<Result>;
  /** Must navigate away: the form saves only once. */
  onSaved: (result: Result) => void;
};

type ScreenForm<Values> = SchemaForm<Values> & {
  /** Disables the discard question, for example after the edited record is deleted. */
  allowNavigation: () => void;
};

/** The state of a FormScreen. It saves once, and asks before unsaved changes are lost. */
export function useScreenForm<Values extends object, Output, Result>({
  onSave,
  onSaved,
  ...options
}: ScreenFormOptions<Values, Output, Result>): ScreenForm<Values> {
  // Save can still be pressed during the transition that follows a successful write.
  const isSavedRef = useRef(false);
  const form = useSchemaForm({ ...options, onSubmit: saveOutput });
  const { allowNavigation } = useDiscardGuard(form.hasChanges);
  const { hideToast } = useToast();

  // A toast from the previous screen would cover a field.
  useEffect(() => hideToast(), [hideToast]);

  async function saveOutput(output: Output): Promise<void> {
    if (isSavedRef.current) return;
    const result = await onSave(output);
    if (result === false) return;
    isSavedRef.current = true;
    allowNavigation();
    onSaved(result);
  }

  return { ...form, allowNavigation };
}
