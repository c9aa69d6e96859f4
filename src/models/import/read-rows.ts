import type { ClockReading } from '../change-context';
import { mapItems, type Task } from '../task';
import { parseHeader } from './columns';
import {
  checkNoSkipRemark,
  checkNotSkipped,
  checkTaken,
  extractAmount,
  readDoseRow,
} from './dose-row';
import { catchRowError, RowError, type SkippedRow } from './row-error';
import type { RowContext } from './row-time';
import { IMPORT_FIELDS, SPREADSHEET_SOURCE } from './sources';
import { checkNoSplitNumber, createExtraCellCheck } from './split-numbers';
import type {
  ColumnMapping,
  DoseRow,
  ImportOptions,
  ImportQuestion,
  ImportTable,
  RowValues,
  TableRow,
  WeightRow,
} from './types';
import { readWeightRow } from './weights';
import { createZoneNameChecker } from './zone-names';

const VALUE_SEPARATOR_PATTERN = /[|\n]/;
const PER_DOSE_FIELDS = ['compound', 'time', 'site', 'status', 'note'] as const;
const PLACEHOLDER_PATTERN = /^([-–—]|n\/?a|null)$/i;

type FileRows = {
  doseRows: DoseRow[];
  weightRows: WeightRow[];
  skippedRows: SkippedRow[];
  questions: ImportQuestion[];
};

function getRowValues(cells: readonly string[], columns: ColumnMapping): RowValues {
  const values = {} as RowValues;
  for (const field of IMPORT_FIELDS) {
    const index = columns[field];
    const text = index === undefined ? '' : (cells[index]?.trim() ?? '');
    const isFreeText = field === 'compound' || field === 'note';
    values[field] = !isFreeText && PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }
  return values;
}

/** Splits a row whose cells list several doses. A cell with one value applies to all of them. */
function splitSharedCells(cells: string[], columns: ColumnMapping): string[][] {
  const splitCell = (index = -1): string[] => (cells[index] ?? '').split(VALUE_SEPARATOR_PATTERN);
  const doseCells = splitCell(columns.compound).map(() => [...cells]);
  if (doseCells.length === 1) return doseCells;

  for (const field of PER_DOSE_FIELDS) {
    const columnIndex = columns[field];
    if (columnIndex === undefined) continue;
    const parts = splitCell(columnIndex);
    if (parts.length === doseCells.length) {
      for (const [doseIndex, part] of parts.entries()) doseCells[doseIndex]![columnIndex] = part;
    } else if (parts.length > 1 && field !== 'note') {
      throw new RowError(
        `It lists ${doseCells.length} doses, but another cell lists ${parts.length}.`,
      );
    }
  }
  return doseCells;
}

/** Reads every row into doses, a weight, or the reason why it is skipped. */
export function* readRows(
  table: ImportTable,
  options: ImportOptions,
  datesByLine: RowContext['datesByLine'],
  { now, today }: ClockReading,
): Task<FileRows> {
  const { source, headers, rows } = table;
  const { columns, compoundName } = options;
  const doseRows: DoseRow[] = [];
  const weightRows: WeightRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const headerQualifiers = headers.map((header) => parseHeader(header).qualifier);
  const qualifiers = getRowValues(headerQualifiers, columns);
  const { checkZoneName, questions } = createZoneNameChecker(options.answers);
  const context = { now, today, datesByLine, qualifiers, checkZoneName };
  const hasExtraCells = createExtraCellCheck(table);

  function readDose(line: number, values: RowValues): void {
    if (columns.status !== undefined) checkTaken(values.status);
    checkNotSkipped(values.skipped);
    if (source === SPREADSHEET_SOURCE) checkNoSkipRemark(values);
    const compound = columns.compound === undefined ? compoundName : values.compound;
    doseRows.push(readDoseRow(line, { ...values, compound }, context));
  }

  function readRow({ line, cells }: TableRow): void {
    if (hasExtraCells(cells)) {
      throw new RowError(
        'It has more cells than there are columns. A comma may have split a value.',
      );
    }
    checkNoSplitNumber(cells, options);
    const values = getRowValues(cells, columns);
    if (values.weight !== '') {
      catchRowError(line, skippedRows, () => weightRows.push(readWeightRow(line, values, context)));
    }
    if (values.compound === '' && values.amount === '') {
      if (values.weight === '') throw new RowError('It has no dose.');
    } else if (columns.amount === undefined) {
      for (const doseCells of splitSharedCells(cells, columns)) {
        catchRowError(line, skippedRows, () =>
          readDose(line, extractAmount(getRowValues(doseCells, columns))),
        );
      }
    } else {
      readDose(line, values);
    }
  }

  yield* mapItems(rows, (row) => catchRowError(row.line, skippedRows, () => readRow(row)));
  return { doseRows, weightRows, skippedRows, questions: [...questions.values()] };
}
