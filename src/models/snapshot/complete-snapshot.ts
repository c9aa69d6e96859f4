import { groupBy, indexById, sortBy } from '../collections';
import type { DoseLog } from '../doses/dose-log';
import { COMPOUND_COLORS, type Compound } from '../protocol/compound';
import { syncStackPause } from '../protocol/stack';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getLocalDate,
  type LocalDate,
} from '../time/local-date';
import type { Vial } from '../vials/vial';
import type { Snapshot } from './snapshot';
import type { SnapshotInput } from './snapshot-input';

function completeDoseLogs({ doseLogs, schedules }: SnapshotInput): DoseLog[] {
  const schedulesById = indexById(schedules);
  return doseLogs.map((log) => {
    const schedule = log.scheduleId === null ? undefined : schedulesById.get(log.scheduleId);
    const {
      localDate = getLocalDate(new Date(log.takenAt)),
      seriesId = schedule?.seriesId ?? null,
      dueDate = schedule ? localDate : null,
      drawnAmount = log.vialId === null ? 0 : log.amount,
    } = log;
    return { ...log, localDate, seriesId, dueDate, drawnAmount };
  });
}

/** Without a stated vial in use, it is the oldest active vial, or else the newest empty one. */
function completeVials({ vials }: SnapshotInput): Vial[] {
  const defaultVialIds = new Set<string>();
  const oldestFirst = sortBy(vials, (vial) => vial.openedAt);
  for (const ownVials of groupBy(oldestFirst, (vial) => vial.compoundId).values()) {
    if (ownVials.some((vial) => vial.isInUse)) continue;
    const defaultVial =
      ownVials.find((vial) => vial.status === 'active') ??
      ownVials.findLast((vial) => vial.status === 'empty');
    if (defaultVial) defaultVialIds.add(defaultVial.id);
  }
  return vials.map((vial) => ({ ...vial, isInUse: vial.isInUse ?? defaultVialIds.has(vial.id) }));
}

/** An inactive stack without a recorded pause stops its compounds from the day after their last log. */
function completeCompounds(input: SnapshotInput, doseLogs: readonly DoseLog[]): Compound[] {
  const exportDate = getLocalDate(new Date(input.exportedAt));
  const lastLogDates = new Map<string, LocalDate>();
  for (const { compoundId, localDate } of doseLogs) {
    lastLogDates.set(
      compoundId,
      getLaterDate(localDate, lastLogDates.get(compoundId) ?? localDate),
    );
  }
  return input.compounds.map((compound, index) => {
    const color = compound.color ?? COMPOUND_COLORS[index % COMPOUND_COLORS.length]!;
    const lastLogDate = lastLogDates.get(compound.id) ?? exportDate;
    const pauseDate = getEarlierDate(addDays(lastLogDate, 1), exportDate);
    return syncStackPause({ ...compound, color }, input.stacks, pauseDate);
  });
}

/** Fills in the fields whose defaults depend on other records. */
export function completeSnapshot(input: SnapshotInput): Snapshot {
  const doseLogs = completeDoseLogs(input);
  return {
    ...input,
    compounds: completeCompounds(input, doseLogs),
    vials: completeVials(input),
    doseLogs,
  };
}
