import type { DoseLog } from '../doses/dose-log';
import type { DoseSkip } from '../doses/dose-skip';
import type { Goal } from '../goals/goal';
import type { DailyNote } from '../health/daily-note';
import type { HealthEntry } from '../health/health-entry';
import type { Compound } from '../protocol/compound';
import type { Routine } from '../protocol/routine';
import type { Schedule } from '../protocol/schedule';
import type { Stack } from '../protocol/stack';
import type { Settings } from '../settings/settings';
import type { Vial } from '../vials/vial';

export const SNAPSHOT_FORMAT = 'ebbline';
export const SNAPSHOT_VERSION = 1;
export const MAX_SNAPSHOT_BYTES = 64 * 1024 * 1024;

/** The record type of each list in a snapshot. */
export type SnapshotRecords = {
  compounds: Compound;
  vials: Vial;
  schedules: Schedule;
  routines: Routine;
  stacks: Stack;
  doseLogs: DoseLog;
  doseSkips: DoseSkip;
  healthEntries: HealthEntry;
  goals: Goal;
  dailyNotes: DailyNote;
};
export type SnapshotListName = keyof SnapshotRecords;
export type SnapshotLists = { [Name in SnapshotListName]: readonly SnapshotRecords[Name][] };

/** What a user calls one record of each list. */
export const RECORD_LABELS: Record<SnapshotListName, string> = {
  compounds: 'compound',
  vials: 'vial',
  schedules: 'schedule',
  routines: 'routine',
  stacks: 'stack',
  doseLogs: 'dose log',
  doseSkips: 'skipped dose',
  healthEntries: 'health entry',
  goals: 'goal',
  dailyNotes: 'daily note',
};
export const SNAPSHOT_LIST_NAMES = Object.keys(RECORD_LABELS) as SnapshotListName[];

/** All of a user's data: the format of the JSON export and of the cloud backup. */
export type Snapshot = SnapshotLists & {
  format: typeof SNAPSHOT_FORMAT;
  version: typeof SNAPSHOT_VERSION;
  exportedAt: string;
  settings: Settings;
};

export function createSnapshot(
  lists: SnapshotLists,
  settings: Settings,
  exportedAt: Date,
): Snapshot {
  return {
    format: SNAPSHOT_FORMAT,
    version: SNAPSHOT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...lists,
    settings,
  };
}
