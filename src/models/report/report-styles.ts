/** For paper: no backgrounds, and nothing that depends on colour. */
export const REPORT_STYLES = `
  @page {
    margin: 40pt;
    @bottom-right { content: counter(page) ' of ' counter(pages); color: #546668; font: 8.5pt sans-serif; }
  }
  body { margin: 0; color: #14282b; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid #0b6468; }
  h1 { margin: 2pt 0; font-size: 20pt; }
  h2 { margin: 20pt 0 4pt; color: #0b6468; font-size: 13pt; }
  h2, thead, .lead { break-after: avoid; }
  p { margin: 4pt 0; }
  table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3.5pt 10pt 3.5pt 0; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  th { border-bottom: 0.75pt solid #546668; color: #546668; font-size: 8.5pt; }
  td { border-bottom: 0.5pt solid #d5dcdc; }
  tr, svg, li { break-inside: avoid; }
  svg { display: block; width: 100%; margin: 6pt 0; }
  svg text { fill: #546668; font-size: 9px; }
  ul { margin: 0; padding: 0; list-style: none; }
  ul.values li { display: inline-block; width: 25%; font-size: 8.5pt; }
  ul.doses { columns: 2; column-gap: 12pt; font-size: 8.5pt; }
  .brand { color: #0b6468; font-weight: 700; }
  .period { font-size: 12pt; }
  .muted { color: #546668; }
  .note { color: #546668; font-style: italic; white-space: pre-wrap; }
  .number { text-align: right; }
  .disclaimer { margin-top: 8pt; color: #546668; font-size: 8.5pt; }
`;
