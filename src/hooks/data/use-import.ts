import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { formatImportCounts, type ImportRecords } from '@/models/import/import-review';
import { checkFileSize } from '@/models/import/limits';
import { planImport, type ImportBaseline } from '@/models/import/plan-import';
import { readTable } from '@/models/import/read-table';
import type { ImportOptions, ImportPlan, ImportTable } from '@/models/import/types';
import { runTask } from '@/services/run-task';
import { importRecords, readImportBaseline } from '@/storage/data/import-repository';

import { readClock } from '../clock';
import { QUERY_KEYS } from '../query-keys';
import { useDatabase } from '../store/use-database';
import { splitProgress, useFileTask, type FileTask } from './use-file-task';
import { useServices } from '../use-services';
import { useStoreMutation } from '../store/use-store-mutation';

export type ImportFile = { id: string; name: string; table: ImportTable; baseline: ImportBaseline };

type ImportPlanState = {
  /** While `isPlanning`, this is the plan of the previous options. */
  plan: ImportPlan | undefined;
  isPlanning: boolean;
  /** `null` unless planning takes long enough to be noticed. */
  progress: number | null;
  error: Error | null;
};

/** Picks and parses a CSV file. The result is `null` if the user cancels. */
export function useOpenImportFile(): FileTask<ImportFile | null> {
  const database = useDatabase();
  const { files, createId } = useServices();
  return useFileTask(async (onProgress) => {
    const file = await files.pickFile();
    if (!file) return null;
    checkFileSize(file.byteCount);
    const table = readTable(await file.readBytes());
    const baseline = await database.read((reader) =>
      readImportBaseline(reader, readClock().now, onProgress),
    );
    return { id: createId(), name: file.name, table, baseline };
  });
}

/** Plans the import, and again whenever `options` change, which aborts a running computation. */
export function useImportPlan(
  { id, table, baseline }: ImportFile,
  options: ImportOptions,
): ImportPlanState {
  const { createId } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const { data, error, isFetching } = useQuery({
    queryKey: QUERY_KEYS.importPlan(id, options),
    queryFn: ({ signal }) => {
      setProgress(null);
      const task = planImport(table, options, baseline, { ...readClock(), createId });
      return runTask(task, { onProgress: setProgress, signal });
    },
    placeholderData: keepPreviousData,
    // A plan can hold 100,000 rows, so it is neither compared nor cached.
    structuralSharing: false,
    gcTime: 0,
  });
  return { plan: data, isPlanning: isFetching, progress: isFetching ? progress : null, error };
}

export function useCommitImport({ baseline }: ImportFile): FileTask<void, ImportRecords> {
  const [progress, setProgress] = useState(0);
  const [onStageProgress, onWriteProgress] = splitProgress(setProgress);
  const mutation = useStoreMutation(
    (transaction, records: ImportRecords) =>
      importRecords(transaction, records, baseline.dataRevision, onStageProgress),
    {
      getSuccessMessage: ({ doseLogs, healthEntries }) =>
        `Imported ${formatImportCounts(doseLogs.length, healthEntries.length)}`,
      errorDisplay: 'caller',
      onProgress: onWriteProgress,
    },
  );
  return { ...mutation, progress: mutation.isPending ? progress : null };
}
