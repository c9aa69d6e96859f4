import type { Stack } from '@/models/protocol/stack';
import {
  applyStackChange,
  getStackEffects,
  type StackChange,
} from '@/models/protocol/stack-changes';
import { formatStackEffects } from '@/models/stacks/format-stack';

import { useDialog } from '../use-dialog';
import { useProtocol } from '../use-protocol';
import { useScheduleMutation, type ScheduleUpdate } from './use-schedule-mutation';
import { useStepResolution } from './use-step-resolution';
import { useToday } from '../use-today';

/** A promise of a boolean resolves to false if the user cancels a question. */
type StackActions = {
  /** Rejects if the write fails. */
  saveStack: (stack: Stack) => Promise<boolean>;
  setStackActive: (stack: Stack, active: boolean) => Promise<void>;
  requestDeletion: (stack: Stack) => Promise<boolean>;
};

export function useStackActions(): StackActions {
  const protocol = useProtocol();
  const today = useToday();
  const { requestConfirmation } = useDialog();
  const requestStepResolution = useStepResolution();
  const mutation = useScheduleMutation();
  const formMutation = useScheduleMutation('caller');

  function prepareUpdate(
    change: StackChange,
    successMessage: string,
  ): Promise<ScheduleUpdate | null> {
    return requestStepResolution(
      (currentProtocol, date) => applyStackChange(currentProtocol, change, date),
      successMessage,
    );
  }

  async function saveStack(stack: Stack): Promise<boolean> {
    const change = { kind: 'save', stack } as const;
    const message = formatStackEffects(getStackEffects(protocol, change, today));
    const isConfirmed =
      message === '' ||
      (await requestConfirmation({
        title: `Save ${stack.name}?`,
        message,
        confirmLabel: 'Save stack',
      }));
    const update = isConfirmed ? await prepareUpdate(change, `${stack.name} saved`) : null;
    if (update) await formMutation.mutateAsync(update);
    return update !== null;
  }

  async function setStackActive(stack: Stack, active: boolean): Promise<void> {
    const update = await prepareUpdate(
      { kind: 'save', stack: { ...stack, active } },
      `${stack.name} switched ${active ? 'on' : 'off'}`,
    );
    if (update) mutation.mutate(update);
  }

  async function requestDeletion(stack: Stack): Promise<boolean> {
    const change = { kind: 'delete', stack } as const;
    const effectsText = formatStackEffects(getStackEffects(protocol, change, today));
    const isConfirmed = await requestConfirmation({
      title: `Delete ${stack.name}?`,
      message: `Its compounds and their history stay.\n${effectsText}`.trim(),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const update = isConfirmed ? await prepareUpdate(change, `${stack.name} deleted`) : null;
    if (update) mutation.mutate(update);
    return update !== null;
  }

  return { saveStack, setStackActive, requestDeletion };
}
