import { z } from 'zod';

import { doseLogSchema } from '@/models/doses/dose-log';
import { doseSkipSchema } from '@/models/doses/dose-skip';
import { goalSchema } from '@/models/goals/goal';
import { dailyNoteSchema } from '@/models/health/daily-note';
import { healthEntrySchema } from '@/models/health/health-entry';
import { compoundSchema } from '@/models/protocol/compound';
import { routineSchema } from '@/models/protocol/routine';
import { scheduleRowSchema } from '@/models/protocol/schedule';
import { stackSchema } from '@/models/protocol/stack';
import type { SnapshotRecords } from '@/models/snapshot/snapshot';
import { toLocalMonth, type LocalDate } from '@/models/time/local-date';
import { vialSchema } from '@/models/vials/vial';

/** The count and the latest of the logs of one compound or one site. Derived from `doseLogs`. */
const logSummarySchema = z.object({
  id: z.string(),
  logCount: z.number().int().positive(),
  lastLog: doseLogSchema,
});
export type LogSummary = z.infer<typeof logSummarySchema>;

export type TableRecords = SnapshotRecords & { logSummaries: LogSummary };
export type TableName = keyof TableRecords;

export type TableDefinition<StoredRecord> = {
  schema: z.ZodType<StoredRecord[]>;
  getId: (record: StoredRecord) => string;
  getPartitionName: (record: StoredRecord) => string;
  /** The dates under which `readRange` finds the record. */
  getDates?: (record: StoredRecord) => LocalDate[];
  /** The date under which `readDailyCounts` counts the record. It must be one of `getDates`. */
  getCountedDate?: (record: StoredRecord) => LocalDate;
  /** The date under which daily notes use the record. Changing it queues their refresh. */
  getNoteDate?: (record: StoredRecord) => LocalDate;
};

/** Holds the vials in use and the spares. Finished vials are partitioned by the month opened. */
export const CURRENT_VIALS_PARTITION = 'current';

function defineTable<StoredRecord extends { id: string }>(
  schema: z.ZodType<StoredRecord>,
  partitioning?: Omit<TableDefinition<StoredRecord>, 'schema' | 'getId'>,
): TableDefinition<StoredRecord> {
  return {
    schema: z.array(schema),
    getId: (record) => record.id,
    getPartitionName: () => 'all',
    ...partitioning,
  };
}

export const TABLES: { [Name in TableName]: TableDefinition<TableRecords[Name]> } = {
  compounds: defineTable(compoundSchema),
  schedules: defineTable(scheduleRowSchema),
  routines: defineTable(routineSchema),
  stacks: defineTable(stackSchema),
  goals: defineTable(goalSchema),
  logSummaries: defineTable(logSummarySchema),
  vials: defineTable(vialSchema, {
    getPartitionName: (vial) =>
      vial.status === 'active' || vial.isInUse
        ? CURRENT_VIALS_PARTITION
        : toLocalMonth(vial.openedAt),
  }),
  doseLogs: defineTable(doseLogSchema, {
    getPartitionName: (log) => toLocalMonth(log.localDate),
    getDates: (log) => [log.localDate, log.dueDate ?? log.localDate],
    getCountedDate: (log) => log.dueDate ?? log.localDate,
    getNoteDate: (log) => log.localDate,
  }),
  doseSkips: defineTable(doseSkipSchema, {
    getPartitionName: (skip) => toLocalMonth(skip.dueDate),
    getDates: (skip) => [skip.dueDate],
  }),
  healthEntries: defineTable(healthEntrySchema, {
    getPartitionName: (entry) => toLocalMonth(entry.date),
    getDates: (entry) => [entry.date],
    getCountedDate: (entry) => entry.date,
    getNoteDate: (entry) => entry.date,
  }),
  dailyNotes: {
    schema: z.array(dailyNoteSchema),
    getId: (note) => note.date,
    getPartitionName: (note) => toLocalMonth(note.date),
    getDates: (note) => [note.date],
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
