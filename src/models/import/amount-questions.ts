import { formatAmount } from '../amounts/amount';
import { DOSE_UNITS, formatQuantity, type DoseUnit } from '../amounts/dose-unit';
import { quoteCell } from './row-error';
import type { DoseRow, ImportAnswers, ImportQuestion } from './types';

// Questions are per compound, because "1.250" mg and "5.000" IU can stand in one file.

function getUnitQuestionId(nameKey: string): string {
  return `unit:${nameKey}`;
}

function getSeparatorQuestionId(nameKey: string, { numberText }: DoseRow): string {
  return `${numberText.includes(',') ? 'comma' : 'point'}:${nameKey}`;
}

/** Returns `null` while the row's unit question is unanswered. */
export function resolveUnit(
  nameKey: string,
  row: DoseRow,
  answers: ImportAnswers,
): DoseUnit | null {
  return (
    row.unit ?? DOSE_UNITS.find((unit) => unit === answers[getUnitQuestionId(nameKey)]) ?? null
  );
}

/** Returns `null` while the row's separator question is unanswered. */
export function resolveAmount(
  nameKey: string,
  row: DoseRow,
  answers: ImportAnswers,
): number | null {
  if (row.parsedAmount.status === 'valid') return row.parsedAmount.value;
  const answer = answers[getSeparatorQuestionId(nameKey, row)];
  if (answer === undefined) return null;
  const [decimal, grouped] = row.parsedAmount.readings;
  return answer === 'decimal' ? decimal.value : grouped.value;
}

/** Lists what the rows of one compound leave open about their amounts. */
export function listAmountQuestions(
  nameKey: string,
  name: string,
  rows: readonly DoseRow[],
  answers: ImportAnswers,
): ImportQuestion[] {
  const questions = new Map<string, ImportQuestion>();
  function addQuestion(id: string, label: string, options: ImportQuestion['options']): void {
    if (!questions.has(id)) questions.set(id, { id, label, options, value: answers[id] ?? null });
  }

  const unitlessRow = rows.find(({ unit }) => unit === null);
  if (unitlessRow) {
    addQuestion(
      getUnitQuestionId(nameKey),
      `Which unit is ${quoteCell(unitlessRow.numberText)} of ${name} in?`,
      DOSE_UNITS.map((unit) => ({ value: unit, label: unit })),
    );
  }
  for (const row of rows) {
    if (row.parsedAmount.status !== 'ambiguous') continue;
    const [decimal, grouped] = row.parsedAmount.readings;
    const formatReading = (value: number): string =>
      row.unit ? formatQuantity(value, row.unit) : formatAmount(value);
    addQuestion(
      getSeparatorQuestionId(nameKey, row),
      `How much ${name} is ${quoteCell(row.numberText)}?`,
      [
        { value: 'decimal', label: formatReading(decimal.value) },
        { value: 'grouped', label: formatReading(grouped.value) },
      ],
    );
  }
  return [...questions.values()];
}
