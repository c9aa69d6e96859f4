import { isDateCell } from './cells/date-cell';
import { findScaleUnit, findUnit, splitQuantity } from './cells/quantity-cell';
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
/** A leading "Estimated" stays, because it may name a computed value, such as a level. */
const APPROXIMATION_PATTERN = /,?\s?(\bapprox(imate(ly)?)?\b\.?|(?!^)\best(imated\b|\.)|~),?/gi;
const EMPTY_BRACKETS_PATTERN = /[([]\s*[)\]]/g;
const NUMERAL_PATTERN = /[\d½¼¾]/;
const COUNTER_NAMES = ['shot', 'injection', 'item'];
/** Omits the concentration, which a block of vial details above the header may also name. */
const KNOWN_NAMES = new Set(
  IMPORT_FIELDS.filter((field) => field !== 'concentration').flatMap(
    (field) => COMMON_NAMES[field],
  ),
);

/** "Dose (mcg)" has the `fullName` "dose mcg", the `name` "dose" and the `qualifier` "mcg". */
type Header = { fullName: string; name: string; qualifier: string };

function normalizeName(text: string): string {
  // Splits camel case, but not a unit such as "mL".
  const spacedText = text.replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  return splitWords(spacedText.replace('#', ' number ')).join(' ');
}

export function parseHeader(header: string): Header {
  const text = header.trim().replace(APPROXIMATION_PATTERN, '').replace(EMPTY_BRACKETS_PATTERN, '');
  const fullName = normalizeName(text);
  const [, prefix, bracketedText] = /^([^([]*)[([]([^)\]]*)/.exec(text) ?? [];
  if (prefix && bracketedText) {
    return { fullName, name: normalizeName(prefix), qualifier: bracketedText.trim() };
  }
  const words = fullName.split(' ');
  const index = words.findIndex((word) => findUnit(word) || QUALIFIER_WORD_PATTERN.test(word));
  if (index < 0) return { fullName, name: fullName, qualifier: '' };
  if (index === 0)
    return { fullName, name: fullName, qualifier: words.length === 1 ? fullName : '' };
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

function hasLetter(text: string): boolean {
  return splitQuantity(text).unitText !== '';
}

/** Rules out "Day" that counts days, "Shot" that counts shots and "Units" on a syringe. */
function canHoldField({ name }: Header, values: string[], field: ImportField): boolean {
  if (values.length === 0) return true;
  if (field === 'date') return values.some(isDateCell);
  if (field === 'amount') return values.some((value) => NUMERAL_PATTERN.test(value));
  if (field === 'unit') return values.some((value) => /^\D+$/.test(value) && hasLetter(value));
  return !COUNTER_NAMES.includes(name) || values.some(hasLetter);
}

/** Orders "Dose (mg)" before "Dose (mL)", "Dose (units)" and "Dose (mg/week)". */
function rankAmountHeader({ qualifier }: Header): number {
  const unit = findUnit(qualifier);
  if (unit === 'mL') return 1;
  if (unit || qualifier === '') return 0;
  return findScaleUnit(qualifier) ? 2 : 3;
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
  const isApproximate = (index: number): boolean =>
    table.headers[index]!.search(APPROXIMATION_PATTERN) >= 0;
  let columns: ColumnMapping = {};

  function findNamedColumn(field: ImportField, knownNames: string[]): number | undefined {
    const indexes = knownNames.flatMap((knownName) =>
      headers.flatMap(({ name, fullName }, index) =>
        [name, fullName].includes(knownName) ? index : [],
      ),
    );
    const candidates = indexes.filter(
      (index) =>
        findColumnField(columns, index) === null &&
        canHoldField(headers[index]!, samples[index]!, field),
    );
    candidates.sort(
      (first, second) => Number(isApproximate(first)) - Number(isApproximate(second)),
    );
    if (field !== 'amount') return candidates[0];
    // "Qty" is the amount only if no other column is.
    const doseIndexes = candidates.filter(
      (index) => !COMMON_NAMES.count.includes(headers[index]!.fullName),
    );
    doseIndexes.sort(
      (first, second) => rankAmountHeader(headers[first]!) - rankAmountHeader(headers[second]!),
    );
    return doseIndexes[0] ?? candidates[0];
  }

  function findColumnIndex(field: ImportField): number | undefined {
    const sourceNames = columnNames?.[field] ?? [];
    if (!columnIndexes) return findNamedColumn(field, [...sourceNames, ...COMMON_NAMES[field]]);
    const index = columnIndexes[field];
    if (index === undefined) return undefined;
    return findNamedColumn(field, sourceNames) ?? (index < 0 ? headers.length + index : index);
  }

  for (const field of IMPORT_FIELDS) {
    const index = findColumnIndex(field);
    if (index !== undefined) columns = assignColumn(columns, index, field);
  }
  const { date, time } = columns;
  const hasDatesUnderTime =
    date === undefined && time !== undefined && samples[time]!.some(isDateCell);
  return hasDatesUnderTime ? assignColumn(columns, time, 'date') : columns;
}
