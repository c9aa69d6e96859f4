import { z } from 'zod';

import { divideAmounts, formatAmount, multiplyAmounts } from './amount';

export const DOSE_UNITS = ['mg', 'mcg', 'IU', 'mL', 'g', 'capsule', 'tablet', 'drop'] as const;
export const doseUnitSchema = z.enum(DOSE_UNITS);
export type DoseUnit = z.infer<typeof doseUnitSchema>;

const MICROGRAMS_PER_UNIT = { mg: 1000, mcg: 1, g: 1_000_000 } as const;
type MassUnit = keyof typeof MICROGRAMS_PER_UNIT;

const COUNTABLE_UNITS: readonly DoseUnit[] = ['capsule', 'tablet', 'drop'];

export function isMassUnit(unit: DoseUnit): unit is MassUnit {
  return unit in MICROGRAMS_PER_UNIT;
}

/** Lists the units that convert to `unit`, itself included. Only mass units convert. */
export function listConvertibleUnits(unit: DoseUnit): DoseUnit[] {
  return isMassUnit(unit) ? DOSE_UNITS.filter(isMassUnit) : [unit];
}

/** @throws RangeError if the units differ and are not both mass units. */
export function convertAmount(amount: number, fromUnit: DoseUnit, toUnit: DoseUnit): number {
  if (fromUnit === toUnit) return amount;
  if (!isMassUnit(fromUnit) || !isMassUnit(toUnit)) {
    throw new RangeError(`Cannot convert fromUnit "${fromUnit}" to toUnit "${toUnit}".`);
  }
  const micrograms = multiplyAmounts(amount, MICROGRAMS_PER_UNIT[fromUnit]);
  return divideAmounts(micrograms, MICROGRAMS_PER_UNIT[toUnit]);
}

/** Returns the unit's label, pluralized for countable units unless `amount` is 1. */
export function formatUnit(unit: DoseUnit, amount?: number): string {
  return COUNTABLE_UNITS.includes(unit) && amount !== 1 ? `${unit}s` : unit;
}

/** Formats an amount with its unit, such as "0.25 mg" or "2 capsules". */
export function formatQuantity(amount: number, unit: DoseUnit): string {
  return `${formatAmount(amount)} ${formatUnit(unit, amount)}`;
}
