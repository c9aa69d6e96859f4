import { sortCompounds } from '../compounds/compound-groups';
import type { Compound } from '../protocol/compound';
import { getCompoundStatus, type CompoundStatus } from '../protocol/compound-status';
import { getCycleLength, getCyclePosition, isOnPhase, type CyclePosition } from '../protocol/cycle';
import { isCompoundRunning } from '../protocol/due-doses';
import { MAX_PERIOD_DAYS } from '../protocol/frequency';
import { filterByCompound, type Protocol } from '../protocol/protocol';
import { isScheduleInEffect, type Schedule } from '../protocol/schedule';
import { endsBefore } from '../protocol/series';
import { addDays, getEarlierDate, type LocalDate } from '../time/local-date';

export type Phase = CyclePosition['phase'];

/** `date` is the first day of `phase`, which is `null` when the schedules have ended. */
export type PhaseChange = { date: LocalDate; phase: Phase | null };

export type CycleSummary = {
  compound: Compound;
  status: CompoundStatus;
  phase: Phase | null;
  /** `null` unless a cycling row accounts for `phase`. */
  position: CyclePosition | null;
  nextChange: PhaseChange | null;
};

/**
 * A compound is on while any of its `rows` is. It has no phase while it is paused or archived, or
 * while no row is in effect.
 */
export function getCompoundPhase(
  compound: Compound,
  rows: readonly Schedule[],
  date: LocalDate,
): Phase | null {
  const currentRows = rows.filter((row) => isScheduleInEffect(row, date));
  if (currentRows.length === 0 || !isCompoundRunning(compound, date)) return null;
  return currentRows.some((row) => isOnPhase(row, date)) ? 'on' : 'off';
}

/** Lists the next dates after `date` on which `row` starts, flips or is no longer in effect. */
function listRowBoundaries(row: Schedule, date: LocalDate): LocalDate[] {
  if (endsBefore(row, date)) return [];
  if (row.startDate > date) return [row.startDate];
  const dayAfterEnd = row.endDate === null ? undefined : addDays(row.endDate, 1);
  return [getCyclePosition(row, date)?.flipDate, dayAfterEnd].filter((day) => day !== undefined);
}

/** Finds the first change of phase after `from`, across all `rows`, within `MAX_PERIOD_DAYS`. */
export function findNextPhaseChange(
  compound: Compound,
  rows: readonly Schedule[],
  from: LocalDate,
): PhaseChange | null {
  const initialPhase = getCompoundPhase(compound, rows, from);
  const lastDate = addDays(from, MAX_PERIOD_DAYS);
  let date = from;
  while (date < lastDate) {
    const boundaries = rows.flatMap((row) => listRowBoundaries(row, date));
    if (boundaries.length === 0) return null;
    date = boundaries.reduce(getEarlierDate);
    const phase = getCompoundPhase(compound, rows, date);
    if (phase !== initialPhase) return { date, phase };
  }
  return null;
}

/** Summarizes each unarchived compound that has a current or planned cycle. */
export function listCycleSummaries(protocol: Protocol, today: LocalDate): CycleSummary[] {
  return sortCompounds(protocol.compounds).flatMap((compound) => {
    const { schedules } = filterByCompound(protocol, compound.id);
    const rows = schedules.filter((row) => !endsBefore(row, today));
    if (compound.archivedAt !== null || !rows.some(getCycleLength)) return [];

    const phase = getCompoundPhase(compound, rows, today);
    const positions = rows
      .filter((row) => isScheduleInEffect(row, today))
      .map((row) => getCyclePosition(row, today));
    return {
      compound,
      status: getCompoundStatus(protocol, compound, today),
      phase,
      position: positions.find((position) => position?.phase === phase) ?? null,
      nextChange: findNextPhaseChange(compound, rows, today),
    };
  });
}
