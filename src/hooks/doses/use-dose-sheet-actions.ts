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
import { useSingleCommit, type SheetControls } from '../store/use-single-commit';
import { useStoreCommit, type StoreChange } from '../store/use-store-commit';

type SecondaryAction = { label: string; onPress: () => void };

export type DoseSheetActions = {
  saveDose: (details: DoseFormResult, dueDose: DueDose | null) => Promise<void>;
  /** Deletes the log, removes the skip or skips the due dose, whichever applies. */
  secondaryAction: SecondaryAction | null;
  errorMessage: string | null;
};

export function useDoseSheetActions(data: DoseSheetData, sheet: SheetControls): DoseSheetActions {
  const { compound, dueDose, log, skip } = data;
  const saveWithConfirmation = useOverdrawConfirmation();
  const { runOnce, errorMessage } = useSingleCommit(sheet);
  const commitChange = useStoreCommit();

  function commitWithMessage<Input>(
    change: StoreChange<Input, unknown>,
    input: Input,
    message: string,
  ): Promise<unknown> {
    return commitChange(change, input, { getSuccessMessage: () => message });
  }

  function saveDose(details: DoseFormResult, answeredDose: DueDose | null): Promise<void> {
    return runOnce(() =>
      saveWithConfirmation((allowOverdraw) =>
        log
          ? commitWithMessage(editDoseLog, { ...details, log, allowOverdraw }, 'Log updated')
          : commitWithMessage(
              logDose,
              { ...details, compoundId: compound.id, dueDose: answeredDose, allowOverdraw },
              `Logged ${formatQuantity(details.amount, compound.doseUnit)}`,
            ),
      ),
    );
  }

  function createAction(label: string, runCommit: () => Promise<unknown>): SecondaryAction {
    return { label, onPress: () => runOnce(runCommit) };
  }

  function getSecondaryAction(): SecondaryAction | null {
    if (log)
      return createAction('Delete', () => commitWithMessage(deleteDoseLog, log, 'Log deleted'));
    if (skip)
      return createAction('Unskip', () => commitWithMessage(removeSkip, skip, 'Skip removed'));
    return (
      dueDose && createAction('Skip', () => commitWithMessage(skipDose, dueDose, 'Dose skipped'))
    );
  }

  return { saveDose, secondaryAction: getSecondaryAction(), errorMessage };
}
