import { countDaysBetween, type LocalDate } from '../time/local-date';
import { parseDateReadings } from './cells/date-cell';
import { quoteCell } from './row-error';
import type { ImportAnswers, RowDates } from './types';

const YEAR_OPTION_COUNT = 6;
const MAX_STEP_DAY_COUNT = 183;
const MAX_QUESTION_COUNT = 20;

/** `date` has a placeholder year. */
export type YearlessDate = { line: number; text: string; date: LocalDate };

/** Starts a sequence wherever the year may change: against the sort order, or after a long gap. */
function splitSequences(dates: readonly YearlessDate[]): YearlessDate[][] {
  const steps = dates.map(({ date }, index) =>
    countDaysBetween(dates[index - 1]?.date ?? date, date),
  );
  const direction = steps.reduce((total, step) => total + Math.sign(step), 0) < 0 ? -1 : 1;
  const sequences: YearlessDate[][] = [];
  for (const [index, step] of steps.entries()) {
    if (index === 0 || step * direction < 0 || Math.abs(step) > MAX_STEP_DAY_COUNT)
      sequences.push([]);
    sequences.at(-1)!.push(dates[index]!);
  }
  return sequences;
}

function formatYearQuestion(first: YearlessDate, last: YearlessDate): string {
  return first === last
    ? `In which year is ${quoteCell(first.text)} (line ${first.line})?`
    : `In which year are ${quoteCell(first.text)} to ${quoteCell(last.text)} (lines ${first.line} to ${last.line})?`;
}

/** Asks for the year of each sorted sequence. Unsorted dates get no question and no date. */
export function resolveYears(
  yearlessDates: readonly YearlessDate[],
  answers: ImportAnswers,
  today: LocalDate,
): RowDates {
  const result: RowDates = { questions: [], datesByLine: new Map() };
  const sequences = splitSequences(yearlessDates);
  if (sequences.length > MAX_QUESTION_COUNT) return result;

  const options = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => {
    const year = String(parseInt(today, 10) - index);
    return { value: year, label: year };
  });
  for (const sequence of sequences) {
    const id = `year:${sequence[0]!.line}`;
    const year = answers[id] ?? null;
    const label = formatYearQuestion(sequence[0]!, sequence.at(-1)!);
    result.questions.push({ id, label, options, value: year });
    if (year === null) continue;
    for (const { line, date } of sequence) {
      // Parsing rejects February 29 outside a leap year.
      result.datesByLine.set(line, parseDateReadings(year + date.slice(4)).yearFirst);
    }
  }
  return result;
}
