import { sortBy } from '@/models/collections';
import type {
  CompoundListView,
  CompoundLogs,
  CompoundView,
} from '@/models/compounds/compound-view';
import { indexAnswers } from '@/models/doses/dose-answers';
import { getRangeFrom, type LocalDate } from '@/models/time/local-date';
import { findVialInUse, listSpareVials, type Vial } from '@/models/vials/vial';
import { forecastVial } from '@/models/vials/vial-forecast';

import { readDoseHistory } from '../doses/dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import type { TableRecords } from '../engine/tables';
import { readCompoundSummaries, readLatestCompoundLogs } from '../doses/log-summary-repository';
import { readCompound, readProtocol } from './protocol-repository';
import { readCurrentVials } from './vial-repository';

const RECENT_LOG_COUNT = 5;

/** Scans a whole table, so it is for changes that affect all of a compound's history. */
export async function readCompoundRecords<
  Name extends 'schedules' | 'vials' | 'doseLogs' | 'doseSkips',
>(reader: StoreReader, tableName: Name, compoundId: string): Promise<TableRecords[Name][]> {
  return (await reader.readRecords(tableName)).filter((record) => record.compoundId === compoundId);
}

/** Reads the compound's current vials or, if it has none, its latest finished ones. Oldest first. */
export async function readLatestVials(reader: StoreReader, compoundId: string): Promise<Vial[]> {
  for (const partition of [...(await reader.listPartitions('vials'))].reverse()) {
    const vials = await reader.readPartition('vials', partition);
    const ownVials = vials.filter((vial) => vial.compoundId === compoundId);
    if (ownVials.length > 0) return sortBy(ownVials, (vial) => vial.openedAt);
  }
  return [];
}

/** Returns true if the compound has any log or vial. */
export async function hasRecordedAmounts(
  reader: StoreReader,
  compoundId: string,
): Promise<boolean> {
  if ((await readCompoundSummaries(reader)).has(compoundId)) return true;
  return (await readLatestVials(reader, compoundId)).length > 0;
}

/** Reads only the months that span the compound's latest `limit` logs. */
export async function readCompoundLogs(
  reader: StoreReader,
  compoundId: string,
  limit: number,
): Promise<CompoundLogs> {
  const compound = await readCompound(reader, compoundId);
  return { compound, ...(await readLatestCompoundLogs(reader, compoundId, limit)) };
}

export async function readCompoundListView(reader: StoreReader): Promise<CompoundListView> {
  const [protocol, currentVials] = await Promise.all([
    readProtocol(reader),
    readCurrentVials(reader),
  ]);
  return { protocol, currentVials };
}

export async function readCompoundView(
  reader: StoreReader,
  compoundId: string,
  today: LocalDate,
): Promise<CompoundView> {
  const [protocol, currentVials, history, recentLogs] = await Promise.all([
    readProtocol(reader),
    readCurrentVials(reader),
    readDoseHistory(reader, getRangeFrom(today)),
    readCompoundLogs(reader, compoundId, RECENT_LOG_COUNT),
  ]);
  const vialInUse = findVialInUse(currentVials, compoundId) ?? null;
  return {
    ...recentLogs,
    vialInUse,
    forecast: vialInUse && forecastVial(vialInUse, protocol, indexAnswers(history), today),
    spareVials: listSpareVials(currentVials, compoundId),
  };
}
