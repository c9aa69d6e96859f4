import { sortBy } from '../collections';
import { ROUTE_LABELS } from '../compounds/format-compound';
import { buildTimelines } from '../compounds/schedule-timeline';
import type { Compound } from '../protocol/compound';
import { formatCycle, formatSchedule } from '../protocol/format-schedule';
import { includePastSchedules } from '../protocol/protocol';
import { joinDetails } from '../text';
import { addDays, getEarlierDate, type LocalDate } from '../time/local-date';
import { buildHtml, renderSection, renderTable, type Html, type HtmlContent } from './html';
import { formatDateSpan, type ReportData } from './report-data';

const COLUMNS = [
  { title: 'Compound', width: '28%' },
  { title: 'Dates', width: '29%' },
  { title: 'Schedule' },
];

type ProtocolPeriod = { from: LocalDate; to: LocalDate | null; description: string };

/** Lists the dosing steps, pauses and archived time that overlap the report's range. */
function listPeriods(compound: Compound, { protocol, range, today }: ReportData): ProtocolPeriod[] {
  const { id, doseUnit, pauses, archivedAt } = compound;
  const steps = buildTimelines(includePastSchedules(protocol), id, today).flatMap(
    (timeline) => timeline.steps,
  );
  let periods: ProtocolPeriod[] = [
    ...steps.map(({ row }) => ({
      from: row.startDate,
      to: row.endDate,
      description: joinDetails(formatSchedule(row, doseUnit), formatCycle(row)),
    })),
    ...pauses.map(({ from, to }) => ({ from, to, description: 'Paused' })),
  ];
  if (archivedAt !== null) {
    const lastDate = addDays(archivedAt, -1);
    periods = periods.map((period) => ({
      ...period,
      to: getEarlierDate(period.to ?? lastDate, lastDate),
    }));
    periods.push({ from: archivedAt, to: archivedAt, description: 'Archived' });
  }
  const overlappingPeriods = periods.filter(
    ({ from, to }) => from <= range.to && (to === null || (to >= from && to >= range.from)),
  );
  return sortBy(overlappingPeriods, ({ from }) => from);
}

function listCompoundRows(compound: Compound, data: ReportData): HtmlContent[][] {
  const title = buildHtml`<b>${compound.name}</b> <span class="muted">${ROUTE_LABELS[compound.route]}</span>`;
  const periods = listPeriods(compound, data);
  if (periods.length === 0) {
    const hasLogs = data.logs.some(({ compoundId }) => compoundId === compound.id);
    return hasLogs ? [[title, '', 'No schedule']] : [];
  }
  return periods.map(({ from, to, description }, index) => [
    // Every row has the name, because a page may break between the rows.
    index === 0 ? title : buildHtml`<span class="muted">${compound.name}</span>`,
    formatDateSpan(from, to),
    description,
  ]);
}

export function renderProtocolSection(data: ReportData): Html {
  const rows = data.protocol.compounds.flatMap((compound) => listCompoundRows(compound, data));
  return renderSection(
    'Protocol and changes',
    'Nothing was scheduled in this period.',
    rows.length > 0 && renderTable(COLUMNS, rows),
  );
}
