import { formatAmount, subtractAmounts } from '../amounts/amount';
import { groupBy } from '../collections';
import { RATING_LABELS } from '../health/format-health';
import type { HealthEntry } from '../health/health-entry';
import { buildDailySeries } from '../health/health-measures';
import { getHealthUnit, toDisplayValue } from '../health/health-units';
import { capitalizeText, formatCount } from '../text';
import { formatDate } from '../time/format-date';
import { toLocalMonth } from '../time/local-date';
import { buildHtml, renderSection, renderTable, type Html } from './html';
import type { ReportData } from './report-data';
import { renderWeightChart, type WeightPoint } from './weight-chart';

const MAX_LISTED_WEIGHT_COUNT = 100;
const SIDE_EFFECT_COLUMNS = [
  { title: 'Side effect', width: '28%' },
  { title: 'Severity and dates' },
];

function renderWeights(points: readonly WeightPoint[], unitLabel: string): Html {
  const formatWeight = (value: number): string => `${formatAmount(value)} ${unitLabel}`;
  const renderPoint = ({ date, value }: WeightPoint): Html =>
    buildHtml`<b>${formatWeight(value)}</b> on ${formatDate(date)}`;
  const first = points[0]!;
  const last = points.at(-1)!;
  if (points.length === 1) return buildHtml`<p>${renderPoint(first)}.</p>`;

  const change = subtractAmounts(last.value, first.value);
  const isListComplete = points.length <= MAX_LISTED_WEIGHT_COUNT;
  const months = [...groupBy(points, ({ date }) => toLocalMonth(date)).values()];
  const items = (isListComplete ? points : months.map((month) => month.at(-1)!)).map(
    ({ date, value }) =>
      buildHtml`<li><span class="muted">${formatDate(date)}</span> ${formatWeight(value)}</li>`,
  );
  return buildHtml`
    <p class="lead">
      From ${renderPoint(first)} to ${renderPoint(last)}: a change of
      <b>${change > 0 && '+'}${formatWeight(change)}</b> over ${formatCount(points.length, 'entry', 'entries')}.
    </p>
    ${renderWeightChart(points, unitLabel)}
    ${!isListComplete && buildHtml`<p class="muted">The last entry of each month:</p>`}
    <ul class="values">${items}</ul>`;
}

export function renderWeightSection({ healthEntries, units }: ReportData): Html {
  const unit = getHealthUnit('weight', units);
  const points = [...buildDailySeries(healthEntries, 'weight')].map(([date, kilograms]) => ({
    date,
    value: toDisplayValue(kilograms, unit),
  }));
  return renderSection(
    'Weight',
    'No weight was logged in this period.',
    points.length > 0 && renderWeights(points, unit.label),
  );
}

function renderOccurrences(entries: readonly HealthEntry[]): Html[] {
  const entriesBySeverity = [...groupBy(entries, ({ value }) => value)];
  return entriesBySeverity
    .sort(([first], [second]) => second - first)
    .map(([severity, group]) => {
      const label = RATING_LABELS.sideEffect[severity - 1] ?? `Severity ${severity}`;
      const dates = group.map(({ date }) => formatDate(date)).join(' · ');
      return buildHtml`<div><b>${label} (${group.length})</b> <span class="muted">${dates}</span></div>`;
    });
}

export function renderSideEffectSection({ healthEntries }: ReportData): Html {
  const entries = healthEntries.filter(({ kind }) => kind === 'sideEffect');
  const rows = [...groupBy(entries, ({ text }) => text?.trim().toLowerCase()).values()]
    .sort((first, second) => second.length - first.length)
    .map((group) => [
      buildHtml`<b>${capitalizeText(group[0]!.text || 'Not named')}</b>`,
      renderOccurrences(group),
    ]);
  return renderSection(
    'Side effects',
    'No side effects were logged in this period.',
    rows.length > 0 && renderTable(SIDE_EFFECT_COLUMNS, rows),
  );
}
