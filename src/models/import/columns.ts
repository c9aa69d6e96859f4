import { parseNumber } from '../amounts/parse-number';
import { isDateCell } from './cells/date-cell';
import { findUnit } from './cells/quantity-cell';
import { splitWords } from './cells/words';
import {
  APP_SOURCES,
  COMMON_NAMES,
  IMPORT_FIELDS,
  SPREADSHEET_SOURCE,
  type ImportField,
  type ImportSource,
} from './sources';
import type { ColumnMapping, ImportTable } from './types';

const SAMPLE_ROW_COUNT = 200;
const QUALIFIER_WORD_PATTERN = /^(kg|lbs?|utc|units)$/;
const KNOWN_NAMES = new Set(Object.values(COMMON_NAMES).flat());

/** "Dose (mcg)" has the `fullName` "dose mcg", the `name` "dose" and the `qualifier` "mcg". */
type Header = { fullName: string; name: string; qualifier: string };

function normalizeName(text: string): string {
  // Splits camel case, but not a unit such as "mL".
  return splitWords(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).join(' ');
}

export function parseHeader(text: string): Header {
  const fullName = normalizeName(text);
  const [, prefix, bracketedText] = /^([^([]*)[([]([^)\]]*)/.exec(text) ?? [];
  if (prefix && bracketedText) {
    return { fullName, name: normalizeName(prefix), qualifier: bracketedText.trim() };
  }
  const words = fullName.split(' ');
  const index = words.findIndex((word) => findUnit(word) || QUALIFIER_WORD_PATTERN.test(word));
  if (index < 0) return { fullName, name: fullName, qualifier: '' };
  const name = words.slice(0, index).join(' ').replace(/ in$/, '');
  return { fullName, name, qualifier: words.slice(index).join(' ') };
}

export function countKnownHeaders(cells: readonly string[]): number {
  return cells
    .map(parseHeader)
    .filter(({ name, fullName }) => KNOWN_NAMES.has(name) || KNOWN_NAMES.has(fullName)).length;
}

export function detectSource(headers: readonly string[]): ImportSource {
  const signature = headers.map(normalizeName).filter(Boolean).join();
  return APP_SOURCES.find((source) => source.headerPattern.test(signature)) ?? SPREADSHEET_SOURCE;
}

/** Lists the first non-empty values of a column. */
export function listSampleValues({ rows }: ImportTable, columnIndex: number): string[] {
  return rows.slice(0, SAMPLE_ROW_COUNT).flatMap(({ cells }) => cells[columnIndex]?.trim() || []);
}

/** Rules out "Day" that counts days, "Shot" that counts shots and "Units" on a syringe. */
function canHoldField(values: string[], field: ImportField): boolean {
  if (values.length === 0) return true;
  if (field === 'date') return values.some(isDateCell);
  if (field !== 'unit' && field !== 'compound') return true;
  return values.some((value) => parseNumber(value).status === 'invalid');
}

export function findColumnField(columns: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find((field) => columns[field] === columnIndex) ?? null;
}

/** Gives a column to `field`, or to no field for `null`. A field has at most one column. */
export function assignColumn(
  columns: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}

export function detectColumns(table: ImportTable): ColumnMapping {
  const { columnIndexes, columnNames } = table.source;
  const headers = table.headers.map(parseHeader);
  const samples = headers.map((_, index) => listSampleValues(table, index));

  function findColumnIndex(field: ImportField): number | undefined {
    if (columnIndexes) {
      const index = columnIndexes[field];
      return index !== undefined && index < 0 ? headers.length + index : index;
    }
    return [...(columnNames?.[field] ?? []), ...COMMON_NAMES[field]]
      .map((knownName) =>
        headers.findIndex(
          ({ name, fullName }, index) =>
            (name === knownName || fullName === knownName) && canHoldField(samples[index]!, field),
        ),
      )
      .find((index) => index >= 0);
  }

  let columns: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const index = findColumnIndex(field);
    if (index !== undefined) columns = assignColumn(columns, index, field);
  }
  const { date, time } = columns;
  const hasDatesUnderTime =
    date === undefined && time !== undefined && samples[time]!.some(isDateCell);
  return hasDatesUnderTime ? assignColumn(columns, time, 'date') : columns;
}
