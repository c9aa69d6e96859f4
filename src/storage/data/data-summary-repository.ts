import { countCompounds, findLatestDate, type DataSummary } from '@/models/snapshot/data-summary';

import type { StoreReader } from '../engine/store-reader';

/** Summarizes the stored data from manifests and log summaries, without reading history. */
export async function readDataSummary(reader: StoreReader): Promise<DataSummary> {
  const [compounds, logSummaries, healthPartitions, doseLogCount, healthEntryCount] =
    await Promise.all([
      reader.readRecords('compounds'),
      reader.readRecords('logSummaries'),
      reader.listPartitions('healthEntries'),
      reader.countRecords('doseLogs'),
      reader.countRecords('healthEntries'),
    ]);
  return {
    compoundCount: countCompounds(compounds),
    doseLogCount,
    healthEntryCount,
    lastEntryDate: findLatestDate([
      ...logSummaries.map(({ lastLog }) => lastLog.localDate),
      ...healthPartitions.flatMap(({ dateRange }) => dateRange?.to ?? []),
    ]),
  };
}
