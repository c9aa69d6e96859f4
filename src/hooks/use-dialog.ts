import { createContext, type ReactNode } from 'react';

import type { ButtonVariant } from '@/ui/components/base';

import { useRequiredContext } from './use-required-context';

type DialogText = { title: string; message?: string; children?: ReactNode; cancelLabel?: string };
export type Choice<Value> = { value: Value; label: string; variant?: ButtonVariant };
export type ChoiceRequest<Value> = DialogText & { choices: readonly Choice<Value>[] };
export type ConfirmationRequest = DialogText & { confirmLabel: string; isDestructive?: boolean };

export type DialogApi = {
  /** Resolves to the chosen value, or to `null` if the user cancels. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
};

export const DialogContext = createContext<DialogApi | null>(null);

/** Returns the functions that ask the user a question in a modal dialog. */
export function useDialog(): DialogApi {
  return useRequiredContext(DialogContext, 'DialogContext');
}
