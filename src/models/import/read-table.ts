import Papa from 'papaparse';

import { decodeUtf8 } from '../decode-utf8';
import { UserFacingError } from '../errors';
import { isDateCell } from './cells/date-cell';
import { splitWords } from './cells/words';
import { countKnownHeaders, detectSource } from './columns';
import { checkRowCount } from './limits';
import { repairUnquotedRows } from './repair-unquoted-rows';
import { SPREADSHEET_SOURCE } from './sources';
import type { ImportTable, TableRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
/** `decodeText` refuses this character, so as the quote character it disables quoting. */
const NUL = '\0';

type ParsedRows = { rows: TableRow[]; malformedLine: number | null };
type HeaderCandidate = { delimiter: string; row: TableRow; score: number };

function decodeText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (text === null || text.includes(NUL)) {
    throw new UserFacingError(
      'This file isn’t UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8”, then choose that file.',
    );
  }
  return text.replace(/\r\n?/g, '\n');
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** Parses the non-empty rows, and stops with an error soon after the row limit. */
function parseRows(text: string, delimiter: string, quoteChar = '"'): ParsedRows {
  const parsed: ParsedRows = { rows: [], malformedLine: null };
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      const content = cells.join('');
      if (errors.length > 0) parsed.malformedLine ??= line;
      if (content.trim() !== '') parsed.rows.push({ line, cells });
      checkRowCount(parsed.rows.length - HEADER_SEARCH_ROW_COUNT);
      line += content.split('\n').length;
    },
  });
  return parsed;
}

/** Ranks by known column names, then by cell count. A lone known name may be a title. */
function scoreHeader(cells: readonly string[]): number {
  const isAppHeader = cells.length > 1 && detectSource(cells) !== SPREADSHEET_SOURCE;
  const knownCount = isAppHeader ? cells.length : countKnownHeaders(cells);
  if (knownCount > 1) return knownCount * MAX_COLUMN_COUNT;
  return countFilledCells(cells) > 1 ? cells.length : 0;
}

/** Papa's own delimiter detection fails on title rows and on decimal commas. */
function findHeader(text: string): HeaderCandidate {
  let best: HeaderCandidate | undefined;
  for (const delimiter of DELIMITERS) {
    const { rows } = parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
      const score = scoreHeader(row.cells.slice(0, MAX_COLUMN_COUNT));
      if (score > (best?.score ?? 0)) best = { delimiter, row, score };
    }
  }
  if (best) return best;
  throw new UserFacingError(
    'No columns were found. Choose a CSV file with a date, a compound and an amount on each row.',
  );
}

/** A second table may have other columns or units, so its rows must not use the first header. */
function checkSingleTable(rows: readonly TableRow[], headerRow: TableRow): void {
  const getSignature = ({ cells }: TableRow): string => splitWords(cells.join()).join();
  const minimumKnownCount = countKnownHeaders(headerRow.cells) > 2 ? 3 : 2;
  const otherHeader = rows.find(
    (row) =>
      !row.cells.some((cell) => /^\s*\d/.test(cell)) &&
      countKnownHeaders(row.cells.slice(0, MAX_COLUMN_COUNT)) >= minimumKnownCount &&
      getSignature(row) !== getSignature(headerRow),
  );
  if (!otherHeader) return;
  throw new UserFacingError(
    `Line ${Math.max(otherHeader.line, headerRow.line)} starts a second table with other columns. Save each table as its own file.`,
  );
}

/**
 * Decodes a CSV file and finds its delimiter, header and source.
 *
 * @throws UserFacingError if the file as a whole cannot be imported.
 */
export function readTable(bytes: Uint8Array): ImportTable {
  const text = decodeText(bytes);
  if (/^\s*\{\s*"/.test(text)) {
    throw new UserFacingError(
      'This isn’t a CSV file. If it’s an Ebbline backup, go back and choose “Restore from a file”.',
    );
  }
  const { delimiter, row: headerRow } = findHeader(text);
  const source = detectSource(headerRow.cells);
  // Another delimiter or a leading quote means that a spreadsheet has saved the file again.
  const isUnquoted = delimiter === source.unquotedDelimiter && !text.startsWith('"');
  const parsed = parseRows(text, delimiter, isUnquoted ? NUL : '"');
  if (parsed.malformedLine !== null) {
    throw new UserFacingError(
      `Line ${parsed.malformedLine} has a stray quotation mark. Remove it, or save the file again from your spreadsheet app.`,
    );
  }

  checkSingleTable(parsed.rows, headerRow);

  const hasHeader = !headerRow.cells.some(isDateCell);
  const firstDataLine = hasHeader ? headerRow.line + 1 : 1;
  let rows = parsed.rows.filter(({ line }) => line >= firstDataLine);
  let headers = headerRow.cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => (hasHeader ? cell.trim() : ''));
  if (isUnquoted) {
    headers = headers.slice(0, headers.findLastIndex(Boolean) + 1);
    rows = repairUnquotedRows(rows, headers, delimiter);
  }
  checkRowCount(rows.length);
  if (rows.length === 0) throw new UserFacingError('This file has column names but no rows.');
  return { source, delimiter, headers, rows };
}
