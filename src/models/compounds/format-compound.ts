import { convertAmount, formatQuantity, isMassUnit, type DoseUnit } from '../amounts/dose-unit';
import type { Compound, Route } from '../protocol/compound';
import { formatSchedule } from '../protocol/format-schedule';
import type { Protocol } from '../protocol/protocol';
import type { LocalDate } from '../time/local-date';
import { canConvertUnit, getHalfLifeValues } from './compound-form';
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

/** Explains the effect of changing from `storedUnit` to `chosenUnit`, or why the choice is limited. */
export function formatUnitHint(
  storedUnit: DoseUnit,
  chosenUnit: DoseUnit,
  hasRecordedAmounts: boolean,
): string | undefined {
  if (chosenUnit !== storedUnit && canConvertUnit(storedUnit, chosenUnit)) {
    const example = formatQuantity(convertAmount(1, storedUnit, chosenUnit), chosenUnit);
    return `Every amount converts when you save: 1 ${storedUnit} becomes ${example}.`;
  }
  if (!hasRecordedAmounts) return undefined;
  return isMassUnit(storedUnit)
    ? 'Amounts you already recorded convert between these units.'
    : 'Amounts you already recorded don’t convert to another unit.';
}
