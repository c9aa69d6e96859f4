import { multiplyAmounts, subtractAmounts } from '../amounts/amount';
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

/** Far above the relative rounding error of a floating-point sum of ten years of doses. */
const SUM_TOLERANCE = 1e-6;

/** Returns the exact amount left after the doses. It is negative if `vial` cannot cover them. */
function computeRemainder(vial: Vial, doseCountsByAmount: Map<number, number>): number {
  let remainder = vial.remainingAmount;
  for (const [doseAmount, doseCount] of doseCountsByAmount) {
    remainder = subtractAmounts(remainder, multiplyAmounts(doseAmount, doseCount));
  }
  return remainder;
}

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
  const doseCountsByAmount = new Map<number, number>();
  let approximateTotal = 0;
  let doseCount = 0;
  let lastDoseDate: LocalDate | null = null;
  for (const dose of iterateUpcomingDoses(filterByCompound(protocol, vial.compoundId), today)) {
    if (isAnswered(answers, dose)) continue;
    const { doseAmount } = dose.schedule;
    doseCountsByAmount.set(doseAmount, (doseCountsByAmount.get(doseAmount) ?? 0) + 1);
    approximateTotal += doseAmount;
    // Decimal arithmetic is slow, so it decides only the doses that may empty the vial.
    const mayBeEmpty = approximateTotal > vial.remainingAmount * (1 - SUM_TOLERANCE);
    if (mayBeEmpty && computeRemainder(vial, doseCountsByAmount) < 0) {
      return { doseCount, lastDoseDate, coversAllDoses: false };
    }
    doseCount += 1;
    lastDoseDate = dose.dueDate;
  }
  return doseCount === 0 ? null : { doseCount, lastDoseDate, coversAllDoses: true };
}
