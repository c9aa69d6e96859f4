import { sortBy } from '@/models/collections';
import type { ReportData } from '@/models/report/report-data';
import {
  getEarlierDate,
  isInRange,
  type DateRange,
  type LocalDate,
} from '@/models/time/local-date';

import type { StoreReader } from '../engine/store-reader';
import type { TableRecords } from '../engine/tables';
import type { ProgressListener } from '../engine/write-entries';
import { readProtocol } from '../protocol/protocol-repository';

/** Finds the date of the first log or health entry from the manifests; `today` without any. */
export async function readFirstEntryDate(
  reader: StoreReader,
  today: LocalDate,
): Promise<LocalDate> {
  const partitions = [
    ...(await reader.listPartitions('doseLogs')),
    ...(await reader.listPartitions('healthEntries')),
  ];
  return partitions.flatMap(({ dateRange }) => dateRange?.from ?? []).reduce(getEarlierDate, today);
}

/** Reads the partitions that overlap `range` one at a time, so that the UI runs between them. */
async function readOverlappingPartitions<Name extends 'doseLogs' | 'healthEntries'>(
  reader: StoreReader,
  tableName: Name,
  { from, to }: DateRange,
  onProgress: ProgressListener,
): Promise<TableRecords[Name][]> {
  const partitions = (await reader.listPartitions(tableName)).filter(
    ({ dateRange }) => dateRange !== null && dateRange.from <= to && dateRange.to >= from,
  );
  const recordLists: (readonly TableRecords[Name][])[] = [];
  for (const partition of partitions) {
    recordLists.push(await reader.readPartition(tableName, partition));
    onProgress(recordLists.length / partitions.length);
  }
  return recordLists.flatMap((records) => records);
}

export async function readReportData(
  reader: StoreReader,
  range: DateRange,
  today: LocalDate,
  onProgress?: ProgressListener,
): Promise<ReportData> {
  const protocol = await readProtocol(reader);
  const logs = await readOverlappingPartitions(reader, 'doseLogs', range, (fraction) =>
    onProgress?.(fraction / 2),
  );
  const entries = await readOverlappingPartitions(reader, 'healthEntries', range, (fraction) =>
    onProgress?.((1 + fraction) / 2),
  );
  return {
    range,
    today,
    units: reader.settings.units,
    protocol,
    logs: sortBy(
      logs.filter(({ localDate }) => isInRange(localDate, range)),
      ({ localDate, takenAt }) => localDate + takenAt,
    ),
    healthEntries: sortBy(
      entries.filter(({ date }) => isInRange(date, range)),
      ({ date }) => date,
    ),
  };
}
