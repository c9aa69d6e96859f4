import { concatLists } from '@/models/collections';
import type { DeviceState } from '@/models/settings/device-state';
import type { Settings } from '@/models/settings/settings';
import { addCounts, createZeroCounts, type DailyCounts } from '@/models/time/daily-counts';
import {
  countDaysBetween,
  isInRange,
  type DateRange,
  type LocalDate,
} from '@/models/time/local-date';

import type { PartLoader } from './part-loader';
import { countRecordsByDate, type Partition } from './partition';
import type { Root, UndoPoint } from './root';
import { TABLES, type TableName, type TableRecords } from './tables';

/** A consistent view of the store at one root. Returned records are shared: never mutate them. */
export class StoreReader {
  constructor(
    protected root: Root,
    protected readonly parts: PartLoader,
  ) {}

  get settings(): Settings {
    return this.root.settings;
  }

  get deviceState(): DeviceState {
    return this.root.deviceState;
  }

  get dataRevision(): number {
    return this.root.dataRevision;
  }

  get undoPoint(): UndoPoint | null {
    return this.root.undoPoint;
  }

  /** Lists a table's partitions, sorted by name, without reading their records. */
  listPartitions(tableName: TableName): Promise<readonly Partition[]> {
    return this.parts.loadManifest(this.root.manifests, tableName);
  }

  readPartition<Name extends TableName>(
    tableName: Name,
    partition: Partition,
  ): Promise<readonly TableRecords[Name][]> {
    return this.parts.loadRecords(tableName, partition);
  }

  /** Reads the records of the partitions that `isIncluded` accepts, by default all of them. */
  async readRecords<Name extends TableName>(
    tableName: Name,
    isIncluded: (partition: Partition) => boolean = () => true,
  ): Promise<TableRecords[Name][]> {
    const partitions = (await this.listPartitions(tableName)).filter(isIncluded);
    const recordLists = await Promise.all(
      partitions.map((partition) => this.readPartition(tableName, partition)),
    );
    return concatLists(recordLists);
  }

  /** Reads the records dated in `range`. A log is dated by `localDate` and by `dueDate`. */
  async readRange<Name extends 'doseLogs' | 'doseSkips' | 'healthEntries' | 'dailyNotes'>(
    tableName: Name,
    range: DateRange,
  ): Promise<TableRecords[Name][]> {
    const records = await this.readRecords(
      tableName,
      ({ dateRange }) =>
        dateRange !== null && dateRange.from <= range.to && dateRange.to >= range.from,
    );
    const { getDates } = TABLES[tableName];
    const isDateInRange = (date: LocalDate): boolean => isInRange(date, range);
    return records.filter((record) => getDates?.(record).some(isDateInRange));
  }

  /** Counts the records on each date of `range`. It reads only partitions without `dailyCounts`. */
  async readDailyCounts(
    tableName: 'doseLogs' | 'healthEntries',
    range: DateRange,
  ): Promise<DailyCounts> {
    const totals = createZeroCounts(range);
    for (const partition of await this.listPartitions(tableName)) {
      const { dateRange, dailyCounts } = partition;
      if (dateRange && dailyCounts) {
        addCounts(totals, dailyCounts, countDaysBetween(range.from, dateRange.from));
      } else {
        const records = await this.readPartition(tableName, partition);
        addCounts(totals, countRecordsByDate(tableName, records, range) ?? [], 0);
      }
    }
    return totals;
  }

  async countRecords(tableName: TableName): Promise<number> {
    const partitions = await this.listPartitions(tableName);
    return partitions.reduce((total, partition) => total + partition.recordCount, 0);
  }
}
