import { indexById } from '../collections';
import type { DoseLog } from '../doses/dose-log';
import type { Vial } from '../vials/vial';
import { createUniquenessCheck } from './check-integrity';
import type { SnapshotLists } from './snapshot';

export type RepairedLists = {
  lists: SnapshotLists;
  /** Records whose compound is lost. Their unit is unknown, so they cannot be restored. */
  orphanedRecords: unknown[];
};

/** Keeps the first record of each vial, and the first vial in use of each compound. */
function repairVials(vials: readonly Vial[]): Vial[] {
  const isFirstWithId = createUniquenessCheck();
  const isFirstInUse = createUniquenessCheck();
  return vials
    .filter((vial) => isFirstWithId(vial.id))
    .map((vial) => ({ ...vial, isInUse: vial.isInUse && isFirstInUse(vial.compoundId) }));
}

function repairDoseLogs({ doseLogs, vials, schedules }: SnapshotLists): DoseLog[] {
  const isFirstWithId = createUniquenessCheck();
  const vialsById = indexById(vials);
  return detachMissingSchedules({ doseLogs, schedules })
    .filter((log) => isFirstWithId(log.id))
    .map((log) =>
      log.vialId === null || vialsById.has(log.vialId)
        ? log
        : { ...log, vialId: null, drawnAmount: 0 },
    );
}

/** Clears the `scheduleId` of each log whose schedule row is not in `schedules`. */
export function detachMissingSchedules({
  doseLogs,
  schedules,
}: Pick<SnapshotLists, 'doseLogs' | 'schedules'>): DoseLog[] {
  const schedulesById = indexById(schedules);
  return doseLogs.map((log) =>
    log.scheduleId === null || schedulesById.has(log.scheduleId)
      ? log
      : { ...log, scheduleId: null },
  );
}

/**
 * Makes lists that were read from a damaged store pass `checkIntegrity`. Of two records with one
 * id, the first is kept.
 */
export function repairLists(lists: SnapshotLists): RepairedLists {
  const compoundsById = indexById(lists.compounds);
  const routinesById = indexById(lists.routines);
  const isFirstHealthEntryWithId = createUniquenessCheck();
  const hasCompound = ({ compoundId }: { compoundId: string }): boolean =>
    compoundsById.has(compoundId);
  const { vials, schedules, doseLogs, doseSkips } = lists;
  return {
    lists: {
      ...lists,
      vials: repairVials(vials).filter(hasCompound),
      schedules: schedules
        .filter(hasCompound)
        .map((row) =>
          row.routineId === null || routinesById.has(row.routineId)
            ? row
            : { ...row, routineId: null, followsRoutine: false },
        ),
      stacks: lists.stacks.map((stack) => ({
        ...stack,
        compoundIds: stack.compoundIds.filter((compoundId) => compoundsById.has(compoundId)),
      })),
      doseLogs: repairDoseLogs(lists).filter(hasCompound),
      doseSkips: doseSkips.filter(hasCompound),
      healthEntries: lists.healthEntries.filter((entry) => isFirstHealthEntryWithId(entry.id)),
    },
    orphanedRecords: [...vials, ...schedules, ...doseLogs, ...doseSkips].filter(
      (record) => !hasCompound(record),
    ),
  };
}
