import { hasTrailingQuantity } from './cells/quantity-cell';
import { findColumnField, listSampleValues } from './columns';
import { quoteCell } from './row-error';
import { SPREADSHEET_SOURCE } from './sources';
import type { ImportOptions, ImportPlan, ImportTable } from './types';

const QUESTION_ID = 'amountInName';
const OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No, another column does' },
];
const COLUMN_ERROR = 'Choose the column with the amounts.';

/**
 * Checks a spreadsheet that has unread numbers and no amount column. In it, the quantity of
 * "Tirzepatide 10 mg" may be the size of the vial.
 */
export function checkAmountInName(
  table: ImportTable,
  { columns, answers }: ImportOptions,
): Pick<ImportPlan, 'columnError' | 'questions'> {
  const { source, headers } = table;
  const isUnreadNumberColumn = (index: number): boolean =>
    (findColumnField(columns, index) === null || index === columns.concentration) &&
    listSampleValues(table, index).some((value) => /^\.?\d/.test(value));
  if (
    source !== SPREADSHEET_SOURCE ||
    columns.amount !== undefined ||
    columns.compound === undefined ||
    !headers.some((_, index) => isUnreadNumberColumn(index))
  ) {
    return { columnError: null, questions: [] };
  }

  const names = table.rows.map(({ cells }) => cells[columns.compound!]?.trim() ?? '');
  const example = names.find(hasTrailingQuantity);
  if (example === undefined) return { columnError: COLUMN_ERROR, questions: [] };
  const label = `Does ${quoteCell(example)} say how much you took?`;
  const value = answers[QUESTION_ID] ?? null;
  return {
    columnError: value === 'no' ? COLUMN_ERROR : null,
    questions: [{ id: QUESTION_ID, label, options: OPTIONS, value }],
  };
}
