import { mapItems, scaleProgress, type Task } from '../task';
import type { LocalDate } from '../time/local-date';
import { isYearless, splitDateTime } from './cells/date-cell';
import { resolveDateOrder } from './date-order';
import { resolveYears } from './missing-years';
import { SPREADSHEET_SOURCE } from './sources';
import type { ImportOptions, ImportQuestion, ImportTable, RowDates, TableRow } from './types';

const EMPTY_DATE_QUESTION_ID = 'emptyDate';
const EMPTY_DATE_OPTIONS = [
  { value: 'previous', label: 'Use the date above' },
  { value: 'skip', label: 'Leave it out' },
];

function getCell({ cells }: TableRow, columnIndex = -1): string {
  return cells[columnIndex]?.trim() ?? '';
}

/** Merged date cells export as one date with empty cells below it. */
function findEmptyDateQuestion(
  { source, rows }: ImportTable,
  { columns, answers }: ImportOptions,
): ImportQuestion | null {
  if (source !== SPREADSHEET_SOURCE) return null;
  const firstDateIndex = rows.findIndex((row) => getCell(row, columns.date) !== '');
  const undatedDose = rows.find(
    (row, index) =>
      index > firstDateIndex &&
      getCell(row, columns.date) === '' &&
      getCell(row, columns.compound ?? columns.amount) !== '' &&
      getCell(row, columns.amount ?? columns.compound) !== '',
  );
  if (!undatedDose) return null;
  return {
    id: EMPTY_DATE_QUESTION_ID,
    label: `Line ${undatedDose.line} has no date. What should happen to it?`,
    options: EMPTY_DATE_OPTIONS,
    value: answers[EMPTY_DATE_QUESTION_ID] ?? null,
  };
}

/** Gives each row its date, and asks for the order, the years and empty cells where needed. */
export function* resolveDates(
  table: ImportTable,
  options: ImportOptions,
  today: LocalDate,
): Task<RowDates> {
  const { columns, answers } = options;
  const readCells = mapItems(table.rows, (row) => ({
    line: row.line,
    text: splitDateTime(getCell(row, columns.date)).dateText,
  }));
  const cells = yield* scaleProgress(readCells, 0, 0.5);
  const texts = cells.map(({ text }) => text);
  const order = yield* scaleProgress(resolveDateOrder(texts, answers), 0.5, 1);

  const yearlessTexts = new Set([...order.dates.keys()].filter(isYearless));
  const yearlessDates = cells.flatMap(({ line, text }) => {
    const date = order.dates.get(text);
    return date && yearlessTexts.has(text) ? { line, text, date } : [];
  });
  const years = resolveYears(yearlessDates, answers, today);

  const emptyDateQuestion = findEmptyDateQuestion(table, options);
  const datesByLine: RowDates['datesByLine'] = new Map();
  let date: LocalDate | null = null;
  for (const { line, text } of cells) {
    const keepsPreviousDate = text === '' && emptyDateQuestion?.value === 'previous';
    if (yearlessTexts.has(text)) date = years.datesByLine.get(line) ?? null;
    else if (!keepsPreviousDate) date = order.dates.get(text) ?? null;
    datesByLine.set(line, date);
  }
  const questions = [order.question, ...years.questions, emptyDateQuestion];
  return { questions: questions.filter((question) => question !== null), datesByLine };
}
