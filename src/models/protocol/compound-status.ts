import type { LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { isOnPhase } from './cycle';
import { isPausedOn } from './pause';
import { filterByCompound, type Protocol } from './protocol';
import { isScheduleInEffect } from './schedule';

export type CompoundStatus =
  'scheduled' | 'upcoming' | 'asNeeded' | 'offPhase' | 'ended' | 'paused' | 'archived' | 'deleted';

const ACTIVE_STATUSES: readonly CompoundStatus[] = ['scheduled', 'upcoming', 'asNeeded'];

export function getCompoundStatus(
  protocol: Protocol,
  compound: Compound,
  date: LocalDate,
): CompoundStatus {
  if (compound.deletedAt !== null) return 'deleted';
  if (compound.archivedAt !== null && compound.archivedAt <= date) return 'archived';
  if (isPausedOn(compound.pauses, date)) return 'paused';

  const { schedules } = filterByCompound(protocol, compound.id);
  if (schedules.length === 0) return 'asNeeded';
  const currentRows = schedules.filter((schedule) => isScheduleInEffect(schedule, date));
  if (currentRows.length === 0) {
    return schedules.some((schedule) => schedule.startDate > date) ? 'upcoming' : 'ended';
  }
  return currentRows.some((schedule) => isOnPhase(schedule, date)) ? 'scheduled' : 'offPhase';
}

/** Lists the compounds that are not off-phase, ended, paused, archived or deleted on `date`. */
export function listActiveCompounds(protocol: Protocol, date: LocalDate): Compound[] {
  return protocol.compounds.filter((compound) =>
    ACTIVE_STATUSES.includes(getCompoundStatus(protocol, compound, date)),
  );
}
