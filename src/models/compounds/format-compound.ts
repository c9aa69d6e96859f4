import type { Compound, Route } from '../protocol/compound';
import { formatSchedule } from '../protocol/format-schedule';
import type { Protocol } from '../protocol/protocol';
import type { LocalDate } from '../time/local-date';
import { getHalfLifeValues } from './compound-form';
import { buildTimelines } from './schedule-timeline';

export const ROUTE_LABELS: Record<Route, string> = {
  injection: 'Injection',
  oral: 'Oral',
  topical: 'Topical',
  other: 'Other',
};

/** "Injection · Half-life 7 days" */
export function formatCompoundFacts({ route, halfLifeHours }: Compound): string {
  const { halfLife, halfLifeUnit } = getHalfLifeValues(halfLifeHours);
  const unit = halfLifeHours === 1 ? 'hour' : halfLifeUnit;
  return `${ROUTE_LABELS[route]} · Half-life ${halfLife} ${unit}`;
}

/** Formats one line for each schedule that has not ended. */
export function formatDoseSummary(
  protocol: Protocol,
  compound: Compound,
  today: LocalDate,
): string {
  const timelines = buildTimelines(protocol, compound.id, today);
  if (timelines.length === 0) return 'As needed';
  return timelines
    .filter(({ hasEnded }) => !hasEnded)
    .map(({ row }) => formatSchedule(row, compound.doseUnit))
    .join('\n');
}
