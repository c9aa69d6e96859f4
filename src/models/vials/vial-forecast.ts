import { subtractAmounts } from '../amounts/amount';
import { isAnswered, type DoseAnswers } from '../doses/dose-answers';
import { iterateUpcomingDoses } from '../protocol/due-doses';
import { filterByCompound, type Protocol } from '../protocol/protocol';
import type { LocalDate } from '../time/local-date';
import type { Vial } from './vial';

export type VialForecast = {
  /** The number of scheduled doses that the vial still covers in full. */
  doseCount: number;
  /** The date of the last of them, or `null` when `doseCount` is 0. */
  lastDoseDate: LocalDate | null;
  /** True when the schedule ends, or the ten-year horizon passes, before the vial runs out. */
  coversAllDoses: boolean;
};

/**
 * Iterates the compound's unanswered doses from `today` until the vial cannot cover one. `answers`
 * must cover `today` and later. Returns `null` when no dose is scheduled.
 */
export function forecastVial(
  vial: Vial,
  protocol: Protocol,
  answers: DoseAnswers,
  today: LocalDate,
): VialForecast | null {
  let remainingAmount = vial.remainingAmount;
  let doseCount = 0;
  let lastDoseDate: LocalDate | null = null;
  for (const dose of iterateUpcomingDoses(filterByCompound(protocol, vial.compoundId), today)) {
    if (isAnswered(answers, dose)) continue;
    if (dose.schedule.doseAmount > remainingAmount) {
      return { doseCount, lastDoseDate, coversAllDoses: false };
    }
    remainingAmount = subtractAmounts(remainingAmount, dose.schedule.doseAmount);
    doseCount += 1;
    lastDoseDate = dose.dueDate;
  }
  return doseCount === 0 ? null : { doseCount, lastDoseDate, coversAllDoses: true };
}
