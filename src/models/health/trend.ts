import { sortBy } from '../collections';
import { addDays, type DateRange, type LocalDate } from '../time/local-date';
import type { HealthEntry } from './health-entry';
import { buildDailySeries, isSingleValued, type HealthMeasure } from './health-measures';

/** `value` is metric. */
export type TrendPoint = { date: LocalDate; value: number };

const SPARKLINE_DAY_COUNT = 14;
/** In kg or hours. It keeps a negligible change from spanning the whole axis. */
const LINE_DOMAIN_MARGIN = 0.5;

export function getTrendRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

export function getSparklineRange(lastDate: LocalDate): DateRange {
  return getTrendRange(lastDate, SPARKLINE_DAY_COUNT);
}

/** Lists one point per day that has a value of `measure`, oldest first. */
export function listTrendPoints(
  entries: readonly HealthEntry[],
  measure: HealthMeasure,
): TrendPoint[] {
  const points = [...buildDailySeries(entries, measure)].map(([date, value]) => ({ date, value }));
  return sortBy(points, ({ date }) => date);
}

/** Returns the metric bounds of the value axis. They are never equal, and bars start at zero. */
export function getTrendDomain(
  points: readonly TrendPoint[],
  measure: HealthMeasure,
): [minimum: number, maximum: number] {
  const values = points.map(({ value }) => value);
  if (measure === 'mood') return [Math.min(1, ...values), Math.max(5, ...values)];
  if (measure === 'sideEffect') return [0, Math.max(3, ...values)];
  if (!isSingleValued(measure)) return [0, Math.max(1, ...values)];
  return [
    Math.max(0, Math.min(...values) - LINE_DOMAIN_MARGIN),
    Math.max(...values) + LINE_DOMAIN_MARGIN,
  ];
}
