import type { ClockReading } from '@/models/change-context';
import { sortBy } from '@/models/collections';
import { indexAnswers } from '@/models/doses/dose-answers';
import {
  buildCompoundLevels,
  listScheduledDoses,
  sortDoses,
  type CompoundLevels,
  type LevelsOverview,
  type RecentDoses,
} from '@/models/levels/compound-levels';
import { getLookbackStart, type TimedDose } from '@/models/levels/level-curve';
import { getWindowSpan, type LevelWindow } from '@/models/levels/level-window';
import { addDays, getRangeFrom, getLocalDate, toLocalMonth } from '@/models/time/local-date';

import { readDoseHistory } from '../doses/dose-history-repository';
import type { Partition } from '../engine/partition';
import type { StoreReader } from '../engine/store-reader';
import { readCompoundSummaries } from '../doses/log-summary-repository';
import { readCompound, readProtocol } from '../protocol/protocol-repository';

export type LevelsRequest = {
  compoundId: string;
  levelWindow: LevelWindow;
  showScheduled: boolean;
};

/** The largest difference between the dates of one instant in two time zones. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;
const MONTHS_PER_BATCH = 12;

/**
 * The lookback of a long half-life spans more months than the engine caches, so their times and
 * amounts are kept here. A commit replaces the `Partition` objects that it changes.
 */
const dosesByPartition = new WeakMap<Partition, Map<string, TimedDose[]>>();

async function readPartitionDoses(
  reader: StoreReader,
  partition: Partition,
  compoundId: string,
): Promise<TimedDose[]> {
  const dosesByCompound = dosesByPartition.get(partition) ?? new Map<string, TimedDose[]>();
  dosesByPartition.set(partition, dosesByCompound);
  let doses = dosesByCompound.get(compoundId);
  if (!doses) {
    doses = (await reader.readPartition('doseLogs', partition))
      .filter((log) => log.compoundId === compoundId)
      .map(({ takenAt, amount }) => ({ time: Date.parse(takenAt), amount }));
    dosesByCompound.set(compoundId, doses);
  }
  return doses;
}

/** Reads batches of months, latest first, back to `fromTime` or to the compound's first log. */
async function readRecentDoses(
  reader: StoreReader,
  compoundId: string,
  fromTime: number,
): Promise<RecentDoses> {
  const logCount = (await readCompoundSummaries(reader)).get(compoundId)?.logCount ?? 0;
  const fromDate = addDays(getLocalDate(new Date(fromTime)), -MAX_ZONE_DIFFERENCE_DAYS);
  const partitions = (await reader.listPartitions('doseLogs')).filter(
    ({ name }) => name >= toLocalMonth(fromDate),
  );
  let doses: TimedDose[] = [];
  while (partitions.length > 0 && doses.length < logCount) {
    const batch = await Promise.all(
      partitions
        .splice(-MONTHS_PER_BATCH)
        .map((partition) => readPartitionDoses(reader, partition, compoundId)),
    );
    doses = batch.flat().concat(doses);
  }
  return { doses: sortDoses(doses), hasOlderDoses: doses.length < logCount };
}

async function readScheduledDoses(
  reader: StoreReader,
  compoundId: string,
  end: number,
  { now, today }: ClockReading,
): Promise<TimedDose[]> {
  const [protocol, history] = await Promise.all([
    readProtocol(reader),
    readDoseHistory(reader, getRangeFrom(today)),
  ]);
  const span = { start: now.getTime(), end };
  return listScheduledDoses(protocol, compoundId, indexAnswers(history), span);
}

export async function readCompoundLevels(
  reader: StoreReader,
  { compoundId, levelWindow, showScheduled }: LevelsRequest,
  clock: ClockReading,
): Promise<CompoundLevels> {
  const now = clock.now.getTime();
  const { start, end } = getWindowSpan(levelWindow, now);
  const compound = await readCompound(reader, compoundId);
  const [recentDoses, scheduledDoses] = await Promise.all([
    readRecentDoses(reader, compoundId, getLookbackStart(start, compound.halfLifeHours)),
    showScheduled ? readScheduledDoses(reader, compoundId, end, clock) : [],
  ]);
  return buildCompoundLevels({ ...recentDoses, compound, levelWindow, now, scheduledDoses });
}

/** Reads no logs: the summaries and the manifest hold what it needs. */
export async function readLevelsOverview(
  reader: StoreReader,
  { now }: ClockReading,
): Promise<LevelsOverview> {
  const [protocol, summaries, partitions] = await Promise.all([
    readProtocol(reader),
    readCompoundSummaries(reader),
    reader.listPartitions('doseLogs'),
  ]);
  const compounds = protocol.compounds.filter(
    ({ id, deletedAt }) => deletedAt === null && summaries.has(id),
  );
  return {
    now: now.getTime(),
    compounds: sortBy(compounds, ({ archivedAt }) => archivedAt ?? ''),
    firstLogDate: partitions[0]?.dateRange?.from ?? null,
  };
}
