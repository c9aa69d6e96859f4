import { countByDate } from '@/models/time/daily-counts';
import {
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  isInRange,
  type DateRange,
  type LocalDate,
} from '@/models/time/local-date';

import { createChunkKey } from './keys';
import { TABLES, type TableName, type TableRecords } from './tables';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB.
// Android cannot read back a value over about 2 MB.
const MAX_CHUNK_LENGTH = 300_000;
// Bounds the manifest's size when a log's `dueDate` is far from its month.
const MAX_DAILY_COUNTS_LENGTH = 366;

/** A manifest entry. It describes the records of one partition without holding them. */
export type Partition = {
  name: string;
  /** The revision that wrote the chunks. */
  revision: number;
  chunkCount: number;
  recordCount: number;
  dateRange: DateRange | null;
  /** The number of records on each date of `dateRange`. Absent or `null` if they are not counted. */
  dailyCounts?: number[] | null;
};
export type PartitionLocation = Pick<Partition, 'name' | 'revision' | 'chunkCount'>;

export type EncodedPartition = { partition: Partition; entries: [string, string][] };

function encodeChunks(records: readonly unknown[]): string[] {
  const text = JSON.stringify(records);
  if (text.length <= MAX_CHUNK_LENGTH || records.length === 1) return [text];
  const middleIndex = Math.floor(records.length / 2);
  return [
    ...encodeChunks(records.slice(0, middleIndex)),
    ...encodeChunks(records.slice(middleIndex)),
  ];
}

function getDateRange<Name extends TableName>(
  tableName: Name,
  records: readonly TableRecords[Name][],
): DateRange | null {
  const { getDates } = TABLES[tableName];
  if (!getDates) return null;
  const dates: LocalDate[] = [];
  for (const record of records) dates.push(...getDates(record));
  return { from: dates.reduce(getEarlierDate), to: dates.reduce(getLaterDate) };
}

/** Returns `null` for a table without `getCountedDate`. */
export function countRecordsByDate<Name extends TableName>(
  tableName: Name,
  records: readonly TableRecords[Name][],
  dateRange: DateRange,
): number[] | null {
  const { getCountedDate } = TABLES[tableName];
  if (!getCountedDate) return null;
  const dates = records.map(getCountedDate).filter((date) => isInRange(date, dateRange));
  return countByDate(dates, dateRange);
}

/** Serializes a non-empty list of records into key-value entries and their manifest entry. */
export function encodePartition<Name extends TableName>(
  tableName: Name,
  name: string,
  records: readonly TableRecords[Name][],
  revision: number,
): EncodedPartition {
  const chunks = encodeChunks(records);
  const dateRange = getDateRange(tableName, records);
  const isCounted =
    dateRange !== null && countDaysBetween(dateRange.from, dateRange.to) < MAX_DAILY_COUNTS_LENGTH;
  return {
    partition: {
      name,
      revision,
      chunkCount: chunks.length,
      recordCount: records.length,
      dateRange,
      dailyCounts: isCounted ? countRecordsByDate(tableName, records, dateRange) : null,
    },
    entries: chunks.map((chunk, index) => [
      createChunkKey(revision, tableName, name, index),
      chunk,
    ]),
  };
}

export function listChunkKeys(tableName: TableName, partition: PartitionLocation): string[] {
  return Array.from({ length: partition.chunkCount }, (_, index) =>
    createChunkKey(partition.revision, tableName, partition.name, index),
  );
}
