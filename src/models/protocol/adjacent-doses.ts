import { findFirst } from '../collections';
import { getLocalDate } from '../time/local-date';
import { getDueInstant, iteratePastDoses, iterateUpcomingDoses, type DueDose } from './due-doses';
import { filterByCompound, type Protocol } from './protocol';

/** Finds the compound's last dose due at or before `instant`, answered or not. */
export function findPreviousDose(
  protocol: Protocol,
  compoundId: string,
  instant: Date,
): DueDose | undefined {
  const doses = iteratePastDoses(filterByCompound(protocol, compoundId), getLocalDate(instant));
  return findFirst(doses, (dose) => getDueInstant(dose) <= instant);
}

/** Finds the compound's first dose due after `instant`, answered or not. */
export function findNextDose(
  protocol: Protocol,
  compoundId: string,
  instant: Date,
): DueDose | undefined {
  const doses = iterateUpcomingDoses(filterByCompound(protocol, compoundId), getLocalDate(instant));
  return findFirst(doses, (dose) => getDueInstant(dose) > instant);
}
