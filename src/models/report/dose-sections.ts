import { addAmounts, formatAmount } from '../amounts/amount';
import { formatQuantity, type DoseUnit } from '../amounts/dose-unit';
import { groupBy, indexById } from '../collections';
import type { DoseLog } from '../doses/dose-log';
import type { Compound } from '../protocol/compound';
import { getSiteLabel, SITES } from '../sites/site';
import type { Task } from '../task';
import { joinDetails } from '../text';
import { formatDate, formatMonthYear, formatShortDay, formatClockTime } from '../time/format-date';
import { toLocalMonth } from '../time/local-date';
import { buildHtml, renderSection, renderTable, type Html } from './html';
import { formatDateSpan, type ReportData } from './report-data';

const NO_DOSES_MESSAGE = 'No doses were logged in this period.';
const SUMMARY_COLUMNS = [
  { title: 'Compound', width: '28%' },
  { title: 'First and last', width: '29%' },
  { title: 'Doses', width: '9%', isNumeric: true },
  { title: 'Each', isNumeric: true },
  { title: 'Total', isNumeric: true },
];
const SITE_COLUMNS = [
  { title: 'Site', width: '28%' },
  { title: 'Last used' },
  { title: 'Injections', isNumeric: true },
];

function formatAmountRange(amounts: readonly number[], unit: DoseUnit): string {
  const minimum = amounts.reduce((first, second) => Math.min(first, second));
  const maximum = amounts.reduce((first, second) => Math.max(first, second));
  const prefix = minimum === maximum ? '' : `${formatAmount(minimum)} to `;
  return prefix + formatQuantity(maximum, unit);
}

export function renderDoseSummary({ protocol, logs }: ReportData): Html {
  const logsByCompound = groupBy(logs, (log) => log.compoundId);
  const rows = protocol.compounds
    .filter(({ id }) => logsByCompound.has(id))
    .map(({ id, name, doseUnit }) => {
      const compoundLogs = logsByCompound.get(id)!;
      const amounts = compoundLogs.map(({ amount }) => amount);
      return [
        buildHtml`<b>${name}</b>`,
        formatDateSpan(compoundLogs[0]!.localDate, compoundLogs.at(-1)!.localDate),
        compoundLogs.length,
        formatAmountRange(amounts, doseUnit),
        formatQuantity(amounts.reduce(addAmounts), doseUnit),
      ];
    });
  return renderSection(
    'Doses logged',
    NO_DOSES_MESSAGE,
    rows.length > 0 && renderTable(SUMMARY_COLUMNS, rows),
  );
}

export function renderSiteSection({ logs }: ReportData): Html {
  const logsBySite = groupBy(logs, (log) => log.siteId);
  const rows = SITES.filter(({ id }) => logsBySite.has(id)).map(({ id, label }) => {
    const siteLogs = logsBySite.get(id)!;
    return [label, formatDate(siteLogs.at(-1)!.localDate), siteLogs.length];
  });
  return renderSection(
    'Injection sites',
    'No sites were logged in this period.',
    rows.length > 0 && renderTable(SITE_COLUMNS, rows),
  );
}

function renderDose(
  { amount, takenAt, siteId, note }: DoseLog,
  { name, doseUnit }: Compound,
): Html {
  const details = joinDetails(formatClockTime(takenAt), siteId && getSiteLabel(siteId));
  const noteHtml = note !== null && buildHtml`<div class="note">${note}</div>`;
  return buildHtml`<li>${name} <b>${formatQuantity(amount, doseUnit)}</b> <span class="muted">${details}</span>${noteHtml}</li>`;
}

/** Renders one table per month and one row per day. */
export function* renderDoseList({ protocol, logs }: ReportData): Task<Html> {
  const compoundsById = indexById(protocol.compounds);
  const logsByMonth = groupBy(logs, (log) => toLocalMonth(log.localDate));
  const tables: Html[] = [];
  for (const [month, monthLogs] of logsByMonth) {
    yield tables.length / logsByMonth.size;
    const rows = [...groupBy(monthLogs, (log) => log.localDate)].map(([date, dayLogs]) => {
      const items = dayLogs.map((log) => renderDose(log, compoundsById.get(log.compoundId)!));
      return [formatShortDay(date), buildHtml`<ul class="doses">${items}</ul>`];
    });
    tables.push(
      renderTable([{ title: formatMonthYear(month), width: '17%' }, { title: 'Doses' }], rows),
    );
  }
  const lead = buildHtml`<p class="lead muted">Times are in the time zone where this report was created.</p>`;
  return renderSection('Every dose', NO_DOSES_MESSAGE, tables.length > 0 && [lead, tables]);
}
