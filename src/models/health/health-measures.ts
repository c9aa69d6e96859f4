import { addAmounts } from '../amounts/amount';
import type { LocalDate } from '../time/local-date';
import { HEALTH_KINDS, isOutsideScale, type HealthEntry, type HealthKind } from './health-entry';

/** Each kind measures its `value`. Nutrition also measures protein, its `value2`. */
export const HEALTH_MEASURES = [...HEALTH_KINDS, 'protein'] as const;
export type HealthMeasure = (typeof HEALTH_MEASURES)[number];

/** One value per date. A date without a key is missing, not zero. */
export type DailySeries = ReadonlyMap<LocalDate, number>;

const AGGREGATORS = {
  sum: addAmounts,
  maximum: Math.max,
  latest: (_previous: number, next: number): number => next,
};

const AGGREGATIONS: Record<HealthMeasure, keyof typeof AGGREGATORS> = {
  weight: 'latest',
  water: 'sum',
  sleep: 'latest',
  mood: 'latest',
  workout: 'sum',
  sideEffect: 'maximum',
  nutrition: 'sum',
  protein: 'sum',
};

/** Whether a day has one value of `measure`, which a later entry replaces. */
export function isSingleValued(measure: HealthMeasure): boolean {
  return AGGREGATIONS[measure] === 'latest';
}

/** Returns the entry that holds the day's value of a single-valued `kind`, or else `null`. */
export function findCurrentEntry(
  dayEntries: readonly HealthEntry[],
  kind: HealthKind,
): HealthEntry | null {
  if (!isSingleValued(kind)) return null;
  return dayEntries.filter((entry) => entry.kind === kind).pop() ?? null;
}

/** Returns `null` if `entry` does not record `measure`. Protein alone is stored with 0 kcal. */
export function getMeasureValue(entry: HealthEntry, measure: HealthMeasure): number | null {
  if (measure === 'protein') return entry.kind === 'nutrition' ? entry.value2 : null;
  if (entry.kind !== measure) return null;
  const isProteinOnly = measure === 'nutrition' && entry.value === 0 && Boolean(entry.value2);
  return isProteinOnly ? null : entry.value;
}

/** Aggregates `entries`, given in the order of entry, into one metric value per date. */
export function buildDailySeries(
  entries: readonly HealthEntry[],
  measure: HealthMeasure,
): DailySeries {
  const aggregateValues = AGGREGATORS[AGGREGATIONS[measure]];
  const series = new Map<LocalDate, number>();
  for (const entry of entries) {
    const value = getMeasureValue(entry, measure);
    if (value === null || isOutsideScale(entry)) continue;
    const previous = series.get(entry.date);
    series.set(entry.date, previous === undefined ? value : aggregateValues(previous, value));
  }
  return series;
}
