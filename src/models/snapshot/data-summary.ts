import { getLaterDate, type LocalDate } from '../time/local-date';
import type { SnapshotLists } from './snapshot';

/** The figures by which a user compares two sets of data before one replaces the other. */
export type DataSummary = {
  compoundCount: number;
  doseLogCount: number;
  healthEntryCount: number;
  /** The date of the latest dose log or health entry. */
  lastEntryDate: LocalDate | null;
};

export function countCompounds(compounds: SnapshotLists['compounds']): number {
  return compounds.filter((compound) => compound.deletedAt === null).length;
}

export function findLatestDate(dates: readonly LocalDate[]): LocalDate | null {
  return dates.length === 0 ? null : dates.reduce(getLaterDate);
}

export function summarizeSnapshot({
  compounds,
  doseLogs,
  healthEntries,
}: SnapshotLists): DataSummary {
  return {
    compoundCount: countCompounds(compounds),
    doseLogCount: doseLogs.length,
    healthEntryCount: healthEntries.length,
    lastEntryDate: findLatestDate([
      ...doseLogs.map((log) => log.localDate),
      ...healthEntries.map((entry) => entry.date),
    ]),
  };
}
