import { listDueDoses } from '@/models/protocol/due-doses';
import { includePastSchedules } from '@/models/protocol/protocol';
import { countByDate, type DailyCounts } from '@/models/time/daily-counts';
import type { DateRange, LocalDate } from '@/models/time/local-date';
import { yieldToEventLoop } from '@/services/yield-to-event-loop';

import type { Partition } from '../engine/partition';
import type { StoreReader } from '../engine/store-reader';
import { readProtocol } from '../protocol/protocol-repository';

const WEEKS_PER_TASK = 13;

type Manifest = readonly Partition[];
type CountsByMonday = Map<LocalDate, DailyCounts>;

/**
 * Due doses depend only on the schedules and the compounds. A manifest object is immutable, so its
 * identity implies the table's content. Its revision does not: revisions restart after a deletion.
 */
const cachesByScheduleManifest = new WeakMap<
  Manifest,
  { compoundManifest: Manifest; counts: CountsByMonday }
>();

async function getCachedCounts(reader: StoreReader): Promise<CountsByMonday> {
  const scheduleManifest = await reader.listPartitions('schedules');
  const compoundManifest = await reader.listPartitions('compounds');
  let cache = cachesByScheduleManifest.get(scheduleManifest);
  if (cache?.compoundManifest !== compoundManifest) {
    cache = { compoundManifest, counts: new Map() };
    cachesByScheduleManifest.set(scheduleManifest, cache);
  }
  return cache.counts;
}

/** Returns the number of doses due on each day of each of the Monday-to-Sunday `weeks`. */
export async function readDueCounts(
  reader: StoreReader,
  weeks: readonly DateRange[],
): Promise<DailyCounts[]> {
  const protocol = includePastSchedules(await readProtocol(reader));
  const counts = await getCachedCounts(reader);
  const uncachedWeeks = weeks.filter((week) => !counts.has(week.from));
  for (const [index, week] of uncachedWeeks.entries()) {
    if (index % WEEKS_PER_TASK === 0) await yieldToEventLoop();
    const dueDates = listDueDoses(protocol, week).map((dose) => dose.dueDate);
    counts.set(week.from, countByDate(dueDates, week));
  }
  return weeks.map((week) => counts.get(week.from)!);
}
