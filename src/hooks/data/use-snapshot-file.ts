import { useMutation } from '@tanstack/react-query';

import { pickSnapshotFile, shareSnapshotFile } from '@/services/snapshot-files';
import { readSnapshot } from '@/storage/data/snapshot-repository';

import { readClock } from '../clock';
import { useDatabase } from '../store/use-database';
import { useFileTask, type FileTask } from './use-file-task';
import { useReplaceData } from './use-replace-data';
import { useServices } from '../use-services';

/** Shares all data as a JSON snapshot, then records `lastExportAt`. */
export function useExportSnapshot(): FileTask<void> {
  const database = useDatabase();
  const { files } = useServices();
  return useFileTask(async (onProgress) => {
    const { now } = readClock();
    const snapshot = await database.read((reader) => readSnapshot(reader, now, onProgress));
    await shareSnapshotFile(files, snapshot, 'ebbline');
    await database.write((transaction) =>
      transaction.updateDeviceState({ lastExportAt: snapshot.exportedAt }),
    );
  });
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
