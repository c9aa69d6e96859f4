import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { pickSnapshotFile, shareSnapshotFile } from '@/services/snapshot-files';
import { readSnapshot } from '@/storage/snapshot-repository';

import { readClock } from './clock';
import { useDatabase } from './use-database';
import { useReplaceData } from './use-replace-data';
import { useServices } from './use-services';

/** The caller displays `error`. `progress` is a fraction while data moves, otherwise `null`. */
type FileTask<Result> = UseMutationResult<Result, Error, void> & { progress: number | null };

/** Shares all data as a JSON snapshot, then records `lastExportAt`. */
export function useExportSnapshot(): FileTask<void> {
  const database = useDatabase();
  const { files } = useServices();
  const [progress, setProgress] = useState(0);

  async function exportSnapshot(): Promise<void> {
    setProgress(0);
    const { now } = readClock();
    const snapshot = await database.read((reader) => readSnapshot(reader, now, setProgress));
    await shareSnapshotFile(files, snapshot, 'ebbline');
    await database.write((transaction) =>
      transaction.updateDeviceState({ lastExportAt: snapshot.exportedAt }),
    );
  }

  const mutation = useMutation({ mutationFn: exportSnapshot });
  return { ...mutation, progress: mutation.isPending ? progress : null };
}

/** Picks a snapshot file and replaces all data with it. The result is false if the user cancels. */
export function useRestoreFromFile(): FileTask<boolean> {
  const { files } = useServices();
  const { replaceData, progress } = useReplaceData();

  async function restoreFromFile(): Promise<boolean> {
    const snapshot = await pickSnapshotFile(files);
    return snapshot !== null && replaceData({ snapshot, source: 'file' });
  }

  return { ...useMutation({ mutationFn: restoreFromFile }), progress };
}
