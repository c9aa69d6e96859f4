import type { Transaction } from './engine/transaction';
import { requeueNoteRefresh } from './stored-note-repository';

/** Reverts the commit at `revision`. Reverting a restore also clears the backup link. */
export function undoCommit(transaction: Transaction, revision: number): void {
  const isRestore = transaction.undoPoint?.kind === 'restore';
  transaction.revertCommit(revision);
  requeueNoteRefresh(transaction);
  if (isRestore) transaction.updateDeviceState({ backupLink: null });
}
