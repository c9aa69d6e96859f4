import type { Transaction } from './engine/transaction';

/** Reverts the commit at `revision`. Reverting a restore also clears the backup link. */
export function undoCommit(transaction: Transaction, revision: number): void {
  const isRestore = transaction.undoPoint?.kind === 'restore';
  transaction.revertCommit(revision);
  if (isRestore) transaction.updateDeviceState({ backupLink: null });
}
