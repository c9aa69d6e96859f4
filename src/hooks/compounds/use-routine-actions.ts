import { AccessibilityInfo } from 'react-native';

import { NO_ROUTINE_NAME, type Routine } from '@/models/protocol/routine';
import { assignSchedule, deleteRoutine, moveRoutine } from '@/models/protocol/routine-changes';
import type { CurrentSchedule } from '@/models/routines/current-schedules';
import { updateProtocol } from '@/storage/protocol/protocol-repository';

import { useDialog } from '../use-dialog';
import { useScheduleMutation } from './use-schedule-mutation';
import { useStoreMutation } from '../store/use-store-mutation';

type RoutineActions = {
  reorderRoutine: (routine: Routine, toIndex: number) => void;
  /** `routine` is `null` for no routine. */
  moveSchedule: (schedule: CurrentSchedule, routine: Routine | null) => void;
  /** Resolves to false if the user cancels. */
  requestDeletion: (routine: Routine) => Promise<boolean>;
};

export function useRoutineActions(): RoutineActions {
  const { requestConfirmation } = useDialog();
  const mutation = useScheduleMutation();
  const reorderMutation = useStoreMutation(updateProtocol);

  function reorderRoutine({ id, name }: Routine, toIndex: number): void {
    reorderMutation.mutate((protocol) => moveRoutine(protocol, id, toIndex), {
      onSuccess: () =>
        AccessibilityInfo.announceForAccessibility(`${name} moved to position ${toIndex + 1}`),
    });
  }

  function moveSchedule({ compound, row }: CurrentSchedule, routine: Routine | null): void {
    const routineId = routine?.id ?? null;
    if (routineId === row.routineId) return;
    const assignment = { seriesId: row.seriesId, routineId, followsRoutine: false };
    mutation.mutate({
      changeProtocol: (protocol, context) => assignSchedule(protocol, assignment, context),
      successMessage: `${compound.name} moved to ${routine?.name ?? NO_ROUTINE_NAME}`,
    });
  }

  async function requestDeletion({ id, name }: Routine): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `Its schedules stay as they are, under “${NO_ROUTINE_NAME}”.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate({
        changeProtocol: (protocol) => deleteRoutine(protocol, id),
        successMessage: `${name} deleted`,
      });
    }
    return isConfirmed;
  }

  return { reorderRoutine, moveSchedule, requestDeletion };
}
