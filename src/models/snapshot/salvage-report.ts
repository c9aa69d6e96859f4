import { formatCount } from '../text';
import { formatMonthYear } from '../time/format-date';
import type { LocalMonth } from '../time/local-date';
import type { Snapshot, SnapshotListName } from './snapshot';

/** A part of a list that could not be read. */
export type SalvageGap = {
  listName: SnapshotListName;
  /** `null` if the gap is not limited to one month. */
  month: LocalMonth | null;
  /** Whether a copy from an earlier commit was read instead. */
  hasEarlierCopy: boolean;
};

export type SalvageResult = {
  snapshot: Snapshot;
  orphanedRecords: unknown[];
  gaps: SalvageGap[];
  hasSettings: boolean;
};

const LIST_TITLES: Record<SnapshotListName, string> = {
  compounds: 'Compounds',
  vials: 'Vials',
  schedules: 'Schedules',
  routines: 'Routines',
  stacks: 'Stacks',
  doseLogs: 'Dose logs',
  doseSkips: 'Skipped doses',
  healthEntries: 'Health entries',
  goals: 'Goals',
  dailyNotes: 'Daily notes',
};

function describeGap({ listName, month, hasEarlierCopy }: SalvageGap): string {
  const period = month === null ? '' : ` of ${formatMonthYear(month)}`;
  const outcome = hasEarlierCopy ? 'an earlier copy, without the latest change' : 'left out';
  return `${LIST_TITLES[listName]}${period}: ${outcome}.`;
}

/** Lists, in the user's words, what the salvaged snapshot lacks. */
export function describeOmissions({ gaps, orphanedRecords, hasSettings }: SalvageResult): string[] {
  const omissions = gaps.map(describeGap);
  if (orphanedRecords.length > 0) {
    const countText = formatCount(orphanedRecords.length, 'record');
    omissions.push(`${countText} of unreadable compounds: in the file to read, but not restored.`);
  }
  if (!hasSettings) omissions.push('Settings: left out.');
  return omissions;
}
