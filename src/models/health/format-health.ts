import { formatAmount } from '../amounts/amount';
import type { UnitSystem } from '../settings/settings';
import { joinDetails } from '../text';
import {
  isOutsideScale,
  isRatedKind,
  type HealthEntry,
  type HealthKind,
  type RatedKind,
} from './health-entry';
import { buildDailySeries, type HealthMeasure } from './health-measures';
import { getHealthUnit, toDisplayValue } from './health-units';

export const HEALTH_KIND_LABELS: Record<HealthKind, string> = {
  weight: 'Weight',
  water: 'Water',
  sleep: 'Sleep',
  mood: 'Mood',
  workout: 'Workout',
  sideEffect: 'Side effect',
  nutrition: 'Nutrition',
};

/** The label of rating `n` is at index `n - 1`. */
export const RATING_LABELS: Record<RatedKind, readonly string[]> = {
  mood: ['Very low', 'Low', 'Okay', 'Good', 'Great'],
  sideEffect: ['Mild', 'Moderate', 'Severe'],
};

/** "176.4 lb" */
export function formatHealthValue(
  measure: HealthMeasure,
  metricValue: number,
  units: UnitSystem,
): string {
  const unit = getHealthUnit(measure, units);
  return `${formatAmount(toDisplayValue(metricValue, unit))} ${unit.label}`;
}

/** Formats the aggregate of one day's `entries` of `kind`. Returns '' if there are none. */
export function formatDayValue(
  kind: HealthKind,
  entries: readonly HealthEntry[],
  units: UnitSystem,
): string {
  const [value] = buildDailySeries(entries, kind).values();
  if (
    value === undefined &&
    entries.some((entry) => entry.kind === kind && isOutsideScale(entry))
  ) {
    return 'Outside the scale';
  }
  const [protein] = kind === 'nutrition' ? buildDailySeries(entries, 'protein').values() : [];
  return joinDetails(
    value !== undefined && isRatedKind(kind) && RATING_LABELS[kind][value - 1],
    value !== undefined && formatHealthValue(kind, value, units),
    protein !== undefined && `${formatHealthValue('protein', protein, units)} protein`,
  );
}
