import { REQUIRED_QUALIFYING_DAY_COUNT, type NoteContent } from '@/models/health/note-content';
import { findPatterns, getPatternWindow, listTrackedDates } from '@/models/health/patterns';
import { toLocalMonth, type LocalDate } from '@/models/time/local-date';

import type { StoreReader } from '../engine/store-reader';

/**
 * Counts the qualifying days up to `lastDate`. It reads only months that have dose logs and health
 * entries, latest first, and stops once the count reaches `REQUIRED_QUALIFYING_DAY_COUNT`.
 */
async function countQualifyingDays(reader: StoreReader, lastDate: LocalDate): Promise<number> {
  const [logPartitions, entryPartitions] = await Promise.all([
    reader.listPartitions('doseLogs'),
    reader.listPartitions('healthEntries'),
  ]);
  const logPartitionsByMonth = new Map(logPartitions.map((item) => [item.name, item]));
  const qualifyingDates = new Set<LocalDate>();
  for (const entryPartition of [...entryPartitions].reverse()) {
    const logPartition = logPartitionsByMonth.get(entryPartition.name);
    if (!logPartition || entryPartition.name > toLocalMonth(lastDate)) continue;
    const [logs, entries] = await Promise.all([
      reader.readPartition('doseLogs', logPartition),
      reader.readPartition('healthEntries', entryPartition),
    ]);
    const logDates = new Set(logs.map((log) => log.localDate));
    for (const { date } of entries) {
      if (date <= lastDate && logDates.has(date)) qualifyingDates.add(date);
    }
    if (qualifyingDates.size >= REQUIRED_QUALIFYING_DAY_COUNT) break;
  }
  return qualifyingDates.size;
}

/** Computes the note of `date` from the current logs and entries. It ignores stored notes. */
export async function readNoteContent(reader: StoreReader, date: LocalDate): Promise<NoteContent> {
  const qualifyingDayCount = await countQualifyingDays(reader, date);
  if (qualifyingDayCount < REQUIRED_QUALIFYING_DAY_COUNT) {
    return { status: 'insufficientData', qualifyingDayCount };
  }
  const range = getPatternWindow(date);
  const [compounds, logs, entries] = await Promise.all([
    reader.readRecords('compounds'),
    reader.readRange('doseLogs', range),
    reader.readRange('healthEntries', range),
  ]);
  const source = { compounds, logs, entries };
  return {
    status: 'ready',
    trackedDayCount: listTrackedDates(source, date).length,
    patterns: findPatterns(source, date),
  };
}
