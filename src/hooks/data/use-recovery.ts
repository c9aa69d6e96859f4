import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getUserMessage } from '@/models/errors';
import { describeOmissions } from '@/models/snapshot/salvage-report';
import { pickSnapshotFile, shareSnapshotFile } from '@/services/snapshot-files';
import type { Database } from '@/storage/engine/database';
import { salvageStore } from '@/storage/recovery/salvage-store';
import { replaceWithSnapshot } from '@/storage/data/snapshot-repository';

import { readClock } from '../clock';
import { useConfirmReplacement } from './use-confirm-replacement';
import { useServices } from '../use-services';

type Recovery = {
  exportReadableData: () => void;
  restoreFromFile: () => void;
  omissions: string[] | null;
  errorMessage: string | null;
  isExporting: boolean;
  isRestoring: boolean;
  restoreProgress: number | null;
};

/** The actions on a damaged store. `openDatabase` is called only after the user confirms a restore. */
export function useRecovery(
  openDatabase: () => Promise<Database>,
  onRestored: () => void,
): Recovery {
  const { keyValueStore, files } = useServices();
  const confirmReplacement = useConfirmReplacement();
  const [restoreProgress, setRestoreProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const errorHandlers = {
    onMutate: () => setErrorMessage(null),
    onError: (error: Error) => setErrorMessage(getUserMessage(error)),
  };

  async function exportReadableData(): Promise<string[]> {
    const result = await salvageStore(keyValueStore, readClock().now);
    const content = { ...result.snapshot, orphanedRecords: result.orphanedRecords };
    await shareSnapshotFile(files, content, 'ebbline-recovered');
    return describeOmissions(result);
  }

  async function restoreFromFile(): Promise<void> {
    const snapshot = await pickSnapshotFile(files);
    if (!snapshot) return;
    if (!(await confirmReplacement({ snapshot, source: 'file', localSummary: null }))) return;
    setRestoreProgress(0);
    const database = await openDatabase();
    await replaceWithSnapshot(database, snapshot, setRestoreProgress);
    // Garbage collection must finish before `onRestored` opens another Database on the store.
    await database.waitUntilIdle();
    onRestored();
  }

  const salvage = useMutation({ mutationFn: exportReadableData, ...errorHandlers });
  const restore = useMutation({
    mutationFn: restoreFromFile,
    onSettled: () => setRestoreProgress(null),
    ...errorHandlers,
  });
  return {
    exportReadableData: salvage.mutate,
    restoreFromFile: restore.mutate,
    omissions: salvage.data ?? null,
    errorMessage,
    isExporting: salvage.isPending,
    isRestoring: restore.isPending,
    restoreProgress,
  };
}
