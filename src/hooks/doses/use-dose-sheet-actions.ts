import { formatQuantity } from '@/models/amounts/dose-unit';
import type { DoseFormResult } from '@/models/doses/dose-form';
import type { DoseSheetData } from '@/models/doses/dose-sheet';
import type { DueDose } from '@/models/protocol/due-doses';
import {
  deleteDoseLog,
  editDoseLog,
  logDose,
  removeSkip,
  skipDose,
} from '@/storage/doses/dose-log-repository';

import { useOverdrawConfirmation } from './use-overdraw-confirmation';
import { useSingleCommit } from '../store/use-single-commit';
import { useStoreMutation } from '../store/use-store-mutation';

export type DoseSheetActions = {
  saveDose: (details: DoseFormResult, dueDose: DueDose | null) => Promise<void>;
  /** Deletes the log, removes the skip or skips the due dose, whichever applies. */
  secondaryAction: { label: string; onPress: () => void } | null;
  errorMessage: string | null;
};

export function useDoseSheetActions(data: DoseSheetData, onDone: () => void): DoseSheetActions {
  const { compound, dueDose, log, skip } = data;
  const saveWithConfirmation = useOverdrawConfirmation();
  const { runOnce, errorMessage } = useSingleCommit(onDone);

  const logMutation = useStoreMutation(logDose, {
    errorDisplay: 'caller',
    getSuccessMessage: ({ amount }) => `Logged ${formatQuantity(amount, compound.doseUnit)}`,
  });
  const editMutation = useStoreMutation(editDoseLog, {
    errorDisplay: 'caller',
    getSuccessMessage: () => 'Log updated',
  });
  const deleteMutation = useStoreMutation(deleteDoseLog, {
    errorDisplay: 'caller',
    getSuccessMessage: () => 'Log deleted',
  });
  const skipMutation = useStoreMutation(skipDose, {
    errorDisplay: 'caller',
    getSuccessMessage: () => 'Dose skipped',
  });
  const removeSkipMutation = useStoreMutation(removeSkip, {
    errorDisplay: 'caller',
    getSuccessMessage: () => 'Skip removed',
  });

  function saveDose(details: DoseFormResult, answeredDose: DueDose | null): Promise<void> {
    return runOnce(() =>
      saveWithConfirmation((allowOverdraw) =>
        log
          ? editMutation.mutateAsync({ ...details, log, allowOverdraw })
          : logMutation.mutateAsync({
              ...details,
              compoundId: compound.id,
              dueDose: answeredDose,
              allowOverdraw,
            }),
      ),
    );
  }

  function getSecondaryChange(): { label: string; commitChange: () => Promise<void> } | null {
    if (log) return { label: 'Delete', commitChange: () => deleteMutation.mutateAsync(log) };
    if (skip) return { label: 'Unskip', commitChange: () => removeSkipMutation.mutateAsync(skip) };
    if (dueDose) return { label: 'Skip', commitChange: () => skipMutation.mutateAsync(dueDose) };
    return null;
  }

  const change = getSecondaryChange();
  const secondaryAction = change && {
    label: change.label,
    onPress: () => runOnce(change.commitChange),
  };
  return { saveDose, secondaryAction, errorMessage };
}
