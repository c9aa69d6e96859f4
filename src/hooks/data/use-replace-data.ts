import { useState } from 'react';

import type { ChangeContext } from '@/models/change-context';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { readDataSummary } from '@/storage/data/data-summary-repository';
import type { Transaction } from '@/storage/engine/transaction';
import { restoreSnapshot } from '@/storage/data/snapshot-repository';

import { useConfirmReplacement, type SnapshotSource } from './use-confirm-replacement';
import { useDatabase } from '../store/use-database';
import { useStoreMutation } from '../store/use-store-mutation';

export type ReplacementRequest = {
  /** A snapshot that `parseSnapshot` has validated. */
  snapshot: Snapshot;
  source: SnapshotSource;
  /** Stages further changes in the same commit, whose `dataRevision` is `transaction.revision`. */
  extendTransaction?: (transaction: Transaction, context: ChangeContext) => void | Promise<void>;
};

type DataReplacement = {
  /** Resolves to false if the user cancels. Rejects, with the data unchanged, if the write fails. */
  replaceData: (request: ReplacementRequest) => Promise<boolean>;
  /** Replaces the data without a question, for a caller that has already asked. */
  commitReplacement: (request: ReplacementRequest) => Promise<void>;
  /** The written fraction while the commit runs, otherwise `null`. */
  progress: number | null;
};

/** Replaces all data with a snapshot: it asks first, commits once, and offers Undo in a toast. */
export function useReplaceData(): DataReplacement {
  const database = useDatabase();
  const confirmReplacement = useConfirmReplacement();
  const [progress, setProgress] = useState(0);
  const restore = useStoreMutation(
    async (transaction, { snapshot, extendTransaction }: ReplacementRequest, context) => {
      await restoreSnapshot(transaction, snapshot);
      await extendTransaction?.(transaction, context);
    },
    { getSuccessMessage: () => 'Data restored', errorDisplay: 'caller', onProgress: setProgress },
  );

  async function commitReplacement(request: ReplacementRequest): Promise<void> {
    setProgress(0);
    await restore.mutateAsync(request);
  }

  async function replaceData(request: ReplacementRequest): Promise<boolean> {
    // Damaged local data must not block the restore that repairs it.
    const localSummary = await database.read(readDataSummary).catch(() => null);
    if (!(await confirmReplacement({ ...request, localSummary }))) return false;
    await commitReplacement(request);
    return true;
  }

  return { replaceData, commitReplacement, progress: restore.isPending ? progress : null };
}
