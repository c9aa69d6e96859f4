import Papa from 'papaparse';

import { formatAmount } from '../amounts/amount';
import { parseNumber } from '../amounts/parse-number';
import { mapBatches, type Task } from '../task';

export type DecimalSeparator = '.' | ',';
export type CsvCell = string | number | null;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
/** Also matches text that already starts with apostrophes, which keeps the escape reversible. */
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

/** Removes the apostrophe that `buildCsv` puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function getLocaleDecimalSeparator(): DecimalSeparator {
  return new Intl.NumberFormat().format(0.5).includes(',') ? ',' : '.';
}

/** Writes 1.125 as "1.1250", which no reader takes for a thousands group. */
function formatNumberCell(value: number, decimalSeparator: DecimalSeparator): string {
  const text = formatAmount(value);
  const parsed = parseNumber(text);
  const unambiguousText = parsed.status === 'ambiguous' ? parsed.readings[0].text : text;
  return unambiguousText.replace('.', decimalSeparator);
}

/** Spreadsheets in locales with a decimal comma expect semicolons between cells. */
export function* buildCsv<Item>(
  headers: string[],
  items: readonly Item[],
  getCells: (item: Item) => CsvCell[],
  decimalSeparator: DecimalSeparator,
): Task<string> {
  const formatCell = (cell: CsvCell): string | null =>
    typeof cell === 'number' ? formatNumberCell(cell, decimalSeparator) : cell;
  const serializeRows = (rows: CsvCell[][]): string =>
    Papa.unparse(
      rows.map((cells) => cells.map(formatCell)),
      {
        delimiter: decimalSeparator === ',' ? ';' : ',',
        newline: LINE_ENDING,
        escapeFormulae: FORMULA_PATTERN,
      },
    ) + LINE_ENDING;

  const chunks = yield* mapBatches(items, (batch) => serializeRows(batch.map(getCells)));
  return BYTE_ORDER_MARK + serializeRows([headers]) + chunks.join('');
}
