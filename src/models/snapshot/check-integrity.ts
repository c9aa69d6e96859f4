import { groupBy, indexById, sortBy } from '../collections';
import { isOutsideScale } from '../health/health-entry';
import {
  SNAPSHOT_LIST_NAMES,
  type SnapshotListName,
  type SnapshotLists,
  type SnapshotRecords,
} from './snapshot';
import { createRecordError } from './snapshot-errors';

function checkRecords<Name extends SnapshotListName>(
  lists: SnapshotLists,
  listName: Name,
  reason: string,
  isValid: (record: SnapshotRecords[Name]) => boolean,
): void {
  const records: readonly SnapshotRecords[Name][] = lists[listName];
  const index = records.findIndex((record) => !isValid(record));
  if (index >= 0) throw createRecordError(listName, index, records[index], reason);
}

/** Returns a predicate that is true the first time it receives each key. */
export function createUniquenessCheck(): (key: string) => boolean {
  const seenKeys = new Set<string>();
  return (key) => {
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  };
}

function checkUniqueIds(lists: SnapshotLists): void {
  for (const listName of SNAPSHOT_LIST_NAMES) {
    const isUnique = createUniquenessCheck();
    checkRecords(lists, listName, 'has the same id as an earlier one', (record) =>
      isUnique('id' in record ? record.id : record.date),
    );
  }
}

function checkReferences(lists: SnapshotLists): void {
  const compounds = indexById(lists.compounds);
  const routines = indexById(lists.routines);
  const schedules = indexById(lists.schedules);
  const vials = indexById(lists.vials);

  for (const listName of ['vials', 'schedules', 'doseLogs', 'doseSkips'] as const) {
    checkRecords(lists, listName, 'refers to a missing compound', ({ compoundId }) =>
      compounds.has(compoundId),
    );
  }
  checkRecords(
    lists,
    'compounds',
    'has past schedules that don’t belong to it',
    ({ id, deletedAt, pastSchedules }) =>
      pastSchedules.every((row) => deletedAt !== null && row.compoundId === id),
  );
  checkRecords(lists, 'stacks', 'refers to a missing compound', ({ compoundIds }) =>
    compoundIds.every((compoundId) => compounds.has(compoundId)),
  );
  checkRecords(
    lists,
    'schedules',
    'refers to a missing routine',
    ({ routineId }) => routineId === null || routines.has(routineId),
  );
  checkRecords(
    lists,
    'doseLogs',
    'refers to a vial that its compound doesn’t have',
    ({ vialId, compoundId }) => vialId === null || vials.get(vialId)?.compoundId === compoundId,
  );
  checkRecords(
    lists,
    'doseLogs',
    'refers to a schedule that its compound doesn’t have',
    ({ scheduleId, compoundId }) =>
      scheduleId === null || schedules.get(scheduleId)?.compoundId === compoundId,
  );
}

function checkVials(lists: SnapshotLists): void {
  checkRecords(
    lists,
    'vials',
    'holds more than its total amount',
    (vial) => vial.remainingAmount <= vial.totalAmount,
  );
  const isUnique = createUniquenessCheck();
  checkRecords(
    lists,
    'vials',
    'is a second vial in use for its compound',
    (vial) => !vial.isInUse || isUnique(vial.compoundId),
  );
}

function checkSeries(lists: SnapshotLists): void {
  const conflictingIds = new Set<string>();
  const oldestFirst = sortBy(lists.schedules, (row) => row.startDate);
  for (const rows of groupBy(oldestFirst, (row) => row.seriesId).values()) {
    rows.forEach((row, index) => {
      const previousRow = rows[index - 1];
      if (!previousRow) return;
      const isOverlapping = previousRow.endDate === null || previousRow.endDate >= row.startDate;
      if (isOverlapping || previousRow.compoundId !== row.compoundId) conflictingIds.add(row.id);
    });
  }
  checkRecords(
    lists,
    'schedules',
    'conflicts with an earlier step of its series',
    ({ id }) => !conflictingIds.has(id),
  );
}

/** @throws InvalidSnapshotError for the first mood or severity that is outside its scale. */
export function checkRatings(lists: SnapshotLists): void {
  checkRecords(
    lists,
    'healthEntries',
    'isn’t a mood from 1 to 5 or a severity from 1 to 3',
    (entry) => !isOutsideScale(entry),
  );
}

/** @throws InvalidSnapshotError for the first record that breaks a rule spanning several records. */
export function checkIntegrity(lists: SnapshotLists): void {
  checkUniqueIds(lists);
  checkReferences(lists);
  checkVials(lists);
  checkSeries(lists);
}
