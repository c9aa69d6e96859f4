import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { DialogContext, type ChoiceRequest, type DialogApi } from '@/hooks/use-dialog';
import { Dialog, type DialogAction } from '@/ui/components/overlay';

type OpenDialog = { title: string; message?: string; actions: DialogAction[]; onClose: () => void };

function createDialogApi(setDialog: (dialog: OpenDialog | null) => void): DialogApi {
  let cancelOpenDialog: (() => void) | undefined;

  function requestChoice<Value>({
    choices,
    cancelLabel = 'Cancel',
    ...text
  }: ChoiceRequest<Value>): Promise<Value | null> {
    cancelOpenDialog?.();
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        cancelOpenDialog = undefined;
        resolve(value);
        // iOS does not present a modal while another is being dismissed, so a follow-up question
        // replaces the content of the open one.
        setTimeout(() => {
          if (!cancelOpenDialog) setDialog(null);
        });
      }
      const onClose = (): void => closeDialog(null);
      const actions: DialogAction[] = [
        ...choices.map(({ value, ...button }) => ({
          ...button,
          onPress: () => closeDialog(value),
        })),
        { label: cancelLabel, onPress: onClose },
      ];
      cancelOpenDialog = onClose;
      setDialog({ ...text, actions, onClose });
    });
  }

  return {
    requestChoice,
    requestConfirmation: async ({ confirmLabel, isDestructive, ...text }) => {
      const variant = isDestructive ? 'danger' : 'primary';
      const choice = await requestChoice({
        ...text,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return choice === true;
    },
  };
}

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const api = useMemo(() => createDialogApi(setDialog), []);
  return (
    <DialogContext value={api}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}
