import { findScaleUnit, findUnit } from './cells/quantity-cell';
import { quoteCell, RowError } from './row-error';
import { SPREADSHEET_SOURCE } from './sources';
import type { ColumnMapping, ImportOptions, ImportQuestion, ImportTable } from './types';

const QUESTION_ID = 'commaInNumbers';
const OPTIONS = [
  { value: 'no', label: 'No' },
  { value: 'yes', label: 'Yes, leave such rows out' },
];
const NUMBER_FIELDS = ['amount', 'count', 'weight'] as const;
const INTEGER_PART_PATTERN = /^\s*(\d+\s?[x×]\s?)?\d+$/i;
/** Captures the word after the digits, which must be a unit or empty. */
const LAST_PART_PATTERN = /^\d{1,4}\s*([^\d\s(]*)\s*(\(.*)?$/;

/** Returns a predicate that is true for a row with more cells than the table has columns. */
export function createExtraCellCheck({
  headers,
  rows,
}: ImportTable): (cells: readonly string[]) => boolean {
  // Some exporters end every data row, but not the header, with a delimiter.
  const minimumCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
  const expectedCellCount = Math.max(headers.length, minimumCellCount);
  return (cells) =>
    cells.length > expectedCellCount || cells.slice(headers.length).join('').trim() !== '';
}

function isLastPart(text: string): boolean {
  const unitText = LAST_PART_PATTERN.exec(text)?.[1];
  if (unitText === undefined) return false;
  return unitText === '' || (findUnit(unitText) ?? findScaleUnit(unitText)) !== undefined;
}

/** Finds two adjacent cells that also read as one number, such as "2" and "5 mg". */
function findNumberParts(cells: readonly string[], columns: ColumnMapping): string[] | undefined {
  return NUMBER_FIELDS.flatMap((field) => columns[field] ?? [])
    .map((columnIndex) => cells.slice(columnIndex, columnIndex + 2))
    .find(([first = '', second = '']) => INTEGER_PART_PATTERN.test(first) && isLastPart(second));
}

/**
 * An unquoted "2,5" adds a cell to its row. If the row also omits its last cell, it has the
 * expected cell count, and only the user can tell it from the values "2" and "5".
 */
export function listSplitNumberQuestions(
  table: ImportTable,
  { columns, answers }: ImportOptions,
): ImportQuestion[] {
  if (table.source !== SPREADSHEET_SOURCE || table.delimiter !== ',') return [];
  const hasExtraCells = createExtraCellCheck(table);
  for (const { line, cells } of table.rows) {
    const parts = findNumberParts(cells, columns);
    if (!parts || hasExtraCells(cells)) continue;
    return [
      {
        id: QUESTION_ID,
        label: 'Are any numbers in this file written with a comma, but without quotation marks?',
        hint: `Commas also separate its columns, so line ${line} could say ${quoteCell(parts.join())}, or ${parts.map(quoteCell).join(' and then ')}.`,
        options: OPTIONS,
        value: answers[QUESTION_ID] ?? null,
      },
    ];
  }
  return [];
}

/** @throws RowError if the user says that numbers contain commas, and `cells` may hold one. */
export function checkNoSplitNumber(
  cells: readonly string[],
  { columns, answers }: ImportOptions,
): void {
  const parts = answers[QUESTION_ID] === 'yes' && findNumberParts(cells, columns);
  if (!parts) return;
  throw new RowError(
    `A comma may have split ${quoteCell(parts.join())} into two cells. Put the number in quotation marks.`,
  );
}
