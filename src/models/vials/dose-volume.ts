import {
  divideAmounts,
  formatAmount,
  multiplyAmounts,
  roundToDecimals,
  roundToSignificantDigits,
} from '../amounts/amount';
import { formatUnit, type DoseUnit } from '../amounts/dose-unit';
import type { Compound } from '../protocol/compound';

const U100_MARKS_PER_ML = 100;
const U100_CAPACITY_ML = 1;
// A concentration such as 10 mg in 3 mL is stored rounded; that error is not a rounded volume.
const EXACT_DIGIT_COUNT = 12;

function getRoundingPrefix(exactValue: number, roundedValue: number): string {
  return roundToSignificantDigits(exactValue, EXACT_DIGIT_COUNT) === roundedValue ? '' : 'about ';
}

/** Keeps three decimals, or three significant digits below 0.1 mL. */
function roundVolume(volumeMl: number): number {
  return volumeMl < 0.1 ? roundToSignificantDigits(volumeMl, 3) : roundToDecimals(volumeMl, 3);
}

/**
 * Restates `amount` as a volume, such as "0.1 mL (10 on a U-100 syringe)". A dose in mL is its own
 * volume. Returns `null` when the volume is unknown.
 */
export function formatDoseVolume(
  amount: number,
  { doseUnit, route }: Pick<Compound, 'doseUnit' | 'route'>,
  concentrationPerMl: number | null,
): string | null {
  const amountPerMl = doseUnit === 'mL' ? 1 : concentrationPerMl;
  if (amountPerMl === null) return null;

  const exactMl = divideAmounts(amount, amountPerMl);
  const roundedMl = doseUnit === 'mL' ? exactMl : roundVolume(exactMl);
  const prefix = getRoundingPrefix(exactMl, roundedMl);
  const volumeText = `${prefix}${formatAmount(roundedMl)} mL`;
  if (route !== 'injection' || roundedMl > U100_CAPACITY_ML) return volumeText;
  const syringeMark = formatAmount(multiplyAmounts(roundedMl, U100_MARKS_PER_ML));
  return `${volumeText} (${prefix}${syringeMark} on a U-100 syringe)`;
}

/** Formats a concentration, such as "2.5 mg/mL" or "about 3.33333 mg/mL". */
export function formatConcentration(concentrationPerMl: number, doseUnit: DoseUnit): string {
  const rounded = roundToSignificantDigits(concentrationPerMl, 6);
  const prefix = getRoundingPrefix(concentrationPerMl, rounded);
  return `${prefix}${formatAmount(rounded)} ${formatUnit(doseUnit, rounded)}/mL`;
}
