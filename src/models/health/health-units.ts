import { divideAmounts, multiplyAmounts, roundToDecimals } from '../amounts/amount';
import type { UnitSystem } from '../settings/settings';
import type { HealthMeasure } from './health-measures';

export type HealthUnit = {
  label: string;
  /** The size of the unit in the stored, metric unit. */
  metricFactor: number;
  decimalCount: number;
  /** A value with at most this many decimals, such as a typed 80.25 kg, is not rounded. */
  exactDecimalCount?: number;
};

const METRIC_UNITS: Record<HealthMeasure, HealthUnit> = {
  weight: { label: 'kg', metricFactor: 1, decimalCount: 1, exactDecimalCount: 2 },
  water: { label: 'mL', metricFactor: 1, decimalCount: 0 },
  sleep: { label: 'h', metricFactor: 1, decimalCount: 2 },
  mood: { label: 'of 5', metricFactor: 1, decimalCount: 1 },
  workout: { label: 'min', metricFactor: 1, decimalCount: 1 },
  sideEffect: { label: 'of 3', metricFactor: 1, decimalCount: 1 },
  nutrition: { label: 'kcal', metricFactor: 1, decimalCount: 0 },
  protein: { label: 'g', metricFactor: 1, decimalCount: 1 },
};

const UNITS: Record<UnitSystem, Record<HealthMeasure, HealthUnit>> = {
  metric: METRIC_UNITS,
  imperial: {
    ...METRIC_UNITS,
    // Both factors are exact by definition. The fluid ounce is the US one.
    weight: { label: 'lb', metricFactor: 0.45359237, decimalCount: 1, exactDecimalCount: 2 },
    water: { label: 'fl oz', metricFactor: 29.5735295625, decimalCount: 1 },
  },
};

const GLASS_SIZES: Record<UnitSystem, number> = { metric: 250, imperial: 8 };

export function getHealthUnit(measure: HealthMeasure, units: UnitSystem): HealthUnit {
  return UNITS[units][measure];
}

export function convertToMetric(value: number, unit: HealthUnit): number {
  return multiplyAmounts(value, unit.metricFactor);
}

export function convertFromMetric(metricValue: number, unit: HealthUnit): number {
  return divideAmounts(metricValue, unit.metricFactor);
}

/** Converts `metricValue` to `unit` and rounds it to the unit's precision. */
export function toDisplayValue(metricValue: number, unit: HealthUnit): number {
  const { decimalCount, exactDecimalCount = decimalCount } = unit;
  const value = convertFromMetric(metricValue, unit);
  const isExact = roundToDecimals(value, exactDecimalCount) === value;
  return isExact ? value : roundToDecimals(value, decimalCount);
}

/** Returns the mL that one quick-add records: 250 mL or 8 fl oz. */
export function getGlassVolume(units: UnitSystem): number {
  return convertToMetric(GLASS_SIZES[units], getHealthUnit('water', units));
}
