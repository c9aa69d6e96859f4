import { sortBy } from '@/models/collections';
import { indexAnswers, type DoseAnswers, type DoseHistory } from '@/models/doses/dose-answers';
import type { DoseLog } from '@/models/doses/dose-log';
import type { DateRange, LocalDate, LocalMonth } from '@/models/time/local-date';

import type { StoreReader } from '../engine/store-reader';

export type LogPage = {
  /** Latest first. */
  logs: DoseLog[];
  /** The `beforeMonth` of the next page, or `null` on the last page. */
  nextCursor: LocalMonth | null;
};

export type LogPageRequest = {
  isMatch: (log: DoseLog) => boolean;
  minimumCount: number;
  beforeMonth?: LocalMonth | null;
};

/** Reads the logs taken or due in `range`, oldest first, and the skips due in it. */
export async function readDoseHistory(reader: StoreReader, range: DateRange): Promise<DoseHistory> {
  const [logs, skips] = await Promise.all([
    reader.readRange('doseLogs', range),
    reader.readRange('doseSkips', range),
  ]);
  return { logs: sortBy(logs, (log) => log.takenAt), skips };
}

export async function readAnswersOn(reader: StoreReader, dueDate: LocalDate): Promise<DoseAnswers> {
  return indexAnswers(await readDoseHistory(reader, { from: dueDate, to: dueDate }));
}

/** Reads whole months, latest first, until `minimumCount` logs match. */
export async function readLogPage(
  reader: StoreReader,
  { isMatch, minimumCount, beforeMonth }: LogPageRequest,
): Promise<LogPage> {
  const partitions = (await reader.listPartitions('doseLogs')).filter(
    ({ name }) => !beforeMonth || name < beforeMonth,
  );
  let logs: DoseLog[] = [];
  let nextCursor: LocalMonth | null = null;
  while (logs.length < minimumCount) {
    const partition = partitions.pop();
    if (!partition) break;
    logs = (await reader.readPartition('doseLogs', partition)).filter(isMatch).concat(logs);
    nextCursor = partitions.length > 0 ? partition.name : null;
  }
  return { logs: sortBy(logs, (log) => log.takenAt).reverse(), nextCursor };
}
