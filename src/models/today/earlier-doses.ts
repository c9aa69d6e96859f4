import type { ClockReading } from '../change-context';
import { findPreviousDose } from '../protocol/adjacent-doses';
import { getCompoundStatus, listActiveCompounds } from '../protocol/compound-status';
import type { DueDose } from '../protocol/due-doses';
import type { Protocol } from '../protocol/protocol';
import { listDates, type LocalDate } from '../time/local-date';

/** A dose from before a pause or an off-phase does not come back when the compound resumes. */
function hasRunSince(
  protocol: Protocol,
  { compound, dueDate }: DueDose,
  today: LocalDate,
): boolean {
  return listDates({ from: dueDate, to: today }).every(
    (date) => getCompoundStatus(protocol, compound, date) === 'scheduled',
  );
}

/** Lists, answered or not, each active compound's last due dose if that fell before today. */
export function listEarlierDoses(protocol: Protocol, { now, today }: ClockReading): DueDose[] {
  return listActiveCompounds(protocol, today)
    .flatMap((compound) => findPreviousDose(protocol, compound.id, now) ?? [])
    .filter((dose) => dose.dueDate < today && hasRunSince(protocol, dose, today));
}
