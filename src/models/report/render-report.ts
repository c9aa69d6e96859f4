import { DISCLAIMER } from '../settings/disclaimer';
import type { Task } from '../task';
import { formatDate } from '../time/format-date';
import { renderDoseList, renderDoseSummary, renderSiteSection } from './dose-sections';
import { renderSideEffectSection, renderWeightSection } from './health-sections';
import { buildHtml } from './html';
import { renderProtocolSection } from './protocol-section';
import { formatDateSpan, type ReportData } from './report-data';
import { REPORT_STYLES } from './report-styles';

/** Renders a self-contained HTML document for printing. It runs no script and loads nothing. */
export function* renderReport(
  data: ReportData,
  { listsEveryDose }: { listsEveryDose: boolean },
): Task<string> {
  const period = formatDateSpan(data.range.from, data.range.to);
  const doseList = listsEveryDose && (yield* renderDoseList(data));
  return buildHtml`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Ebbline report, ${period}</title>
        <style>${{ markup: REPORT_STYLES }}</style>
      </head>
      <body>
        <header>
          <div class="brand">Ebbline</div>
          <h1>Protocol and dose report</h1>
          <div class="period">${period}</div>
          <div class="muted">Self-reported entries. Created on ${formatDate(data.today)}.</div>
        </header>
        <p class="disclaimer">${DISCLAIMER}</p>
        ${renderProtocolSection(data)}
        ${renderDoseSummary(data)}
        ${renderSiteSection(data)}
        ${renderWeightSection(data)}
        ${renderSideEffectSection(data)}
        ${doseList}
      </body>
    </html>`.markup;
}
