import {
  divideAmounts,
  formatAmount,
  multiplyAmounts,
  roundToSignificantDigits,
} from '../amounts/amount';
import { DOSE_UNITS, formatQuantity, type DoseUnit } from '../amounts/dose-unit';
import { parseNumber } from '../amounts/parse-number';
import { formatDate } from '../time/format-date';
import { findUnit, isScaleUnit, splitQuantity } from './cells/quantity-cell';
import { quoteCell } from './row-error';
import type { PeriodsByRow, StrengthPeriod } from './strength-periods';
import type { DoseRow, ImportAnswers, ImportQuestion } from './types';

const SCALED_DIGIT_COUNT = 5;
const SCALE_HINT =
  'Type the amount with mg, mcg, IU or mL. Other rows of these dates are scaled to match. If the strength changed in between, first note that in a Concentration column of the file.';

type Quantity = { amount: number; unit: DoseUnit };

type QuestionScope = { nameKey: string; periodsByRow: PeriodsByRow };

type AmountResolver = {
  /** Returns `null` while a question about the row is unanswered. */
  resolveQuantity: (row: DoseRow) => Quantity | null;
  /** The questions that `resolveQuantity` has raised, by id. */
  questions: Map<string, ImportQuestion>;
};

function parseTypedQuantity(text: string): Quantity | null {
  const { numberText, unitText } = splitQuantity(text);
  const parsed = parseNumber(numberText);
  const unit = findUnit(unitText);
  return parsed.status === 'valid' && parsed.value > 0 && unit
    ? { amount: parsed.value, unit }
    : null;
}

function formatQuantityError(text: string): string {
  const parsed = parseNumber(splitQuantity(text).numberText);
  return parsed.status === 'ambiguous'
    ? `Write the number as ${parsed.readings[0].text} or ${parsed.readings[1].text}.`
    : 'Type a number above 0, then mg, mcg, IU or mL.';
}

function formatRowAmount(amount: number, { unit }: DoseRow): string {
  if (unit === null) return formatAmount(amount);
  return isScaleUnit(unit) ? `${formatAmount(amount)} ${unit}` : formatQuantity(amount, unit);
}

function formatPeriod({ concentration, range: { from, to } }: StrengthPeriod): string {
  const dates =
    from === to ? `on ${formatDate(from)}` : `from ${formatDate(from)} to ${formatDate(to)}`;
  return concentration ? ` at ${quoteCell(concentration)}, ${dates}` : `, ${dates}`;
}

/** Returns `null` while the row's unit depends on an unanswered question. */
export function resolveUnit(
  { nameKey, periodsByRow }: QuestionScope,
  row: DoseRow,
  answers: ImportAnswers,
): DoseUnit | null {
  if (isScaleUnit(row.unit)) {
    const { questionId } = periodsByRow.get(row)!;
    return parseTypedQuantity(answers[questionId] ?? '')?.unit ?? null;
  }
  return row.unit ?? DOSE_UNITS.find((doseUnit) => doseUnit === answers[`unit:${nameKey}`]) ?? null;
}

/** Resolves the rows of one compound, because "1.250" mg and "5.000" IU can stand in one file. */
export function createAmountResolver(
  scope: QuestionScope,
  name: string,
  answers: ImportAnswers,
): AmountResolver {
  const { nameKey, periodsByRow } = scope;
  const questions = new Map<string, ImportQuestion>();
  /** By question id, the number of marks that the question quotes. */
  const quotedMarkCounts = new Map<string, number>();

  /** Records the first question on each `topic`, and returns its answer. */
  function askChoice(
    topic: string,
    label: string,
    options: ImportQuestion['options'],
  ): string | null {
    const id = `${topic}:${nameKey}`;
    const value = answers[id] ?? null;
    if (!questions.has(id)) questions.set(id, { id, label, options, value });
    return value;
  }

  function resolveNumber(row: DoseRow): number | null {
    if (row.parsedAmount.status === 'valid') return row.parsedAmount.value;
    const [decimal, grouped] = row.parsedAmount.readings;
    const topic = row.numberText.includes(',') ? 'comma' : 'point';
    const answer = askChoice(topic, `How much ${name} is ${quoteCell(row.numberText)}?`, [
      { value: 'decimal', label: formatRowAmount(decimal.value, row) },
      { value: 'grouped', label: formatRowAmount(grouped.value, row) },
    ]);
    if (answer === null) return null;
    return answer === 'decimal' ? decimal.value : grouped.value;
  }

  function resolveTotal(amount: number, row: DoseRow): number | null {
    if (row.count === 1) return amount;
    const product = multiplyAmounts(amount, row.count);
    const amountText = formatRowAmount(amount, row);
    const countText = formatAmount(row.count);
    const [topic, rowText] = row.isCountInAmount
      ? ['countInAmount', `${countText} x ${amountText}`]
      : ['count', `${amountText} with a count of ${countText}`];
    const answer = askChoice(topic, `How much ${name} is ${rowText}?`, [
      { value: 'total', label: amountText },
      { value: 'each', label: formatRowAmount(product, row) },
    ]);
    if (answer === null) return null;
    return answer === 'each' ? product : amount;
  }

  /** Quotes `markCount` without the row's count, so that no later answer changes the question. */
  function resolveMarks(markCount: number, row: DoseRow, period: StrengthPeriod): Quantity | null {
    const totalMarkCount = resolveTotal(markCount, row);
    const id = period.questionId;
    const text = answers[id] ?? '';
    const quantity = parseTypedQuantity(text);
    if (!questions.has(id)) {
      quotedMarkCounts.set(id, markCount);
      questions.set(id, {
        id,
        label: `How much ${name} is ${formatRowAmount(markCount, row)}${formatPeriod(period)}?`,
        hint: SCALE_HINT,
        options: null,
        error: text !== '' && !quantity ? formatQuantityError(text) : undefined,
        value: quantity ? text : null,
      });
    }
    if (!quantity || totalMarkCount === null) return null;
    const amount = divideAmounts(
      multiplyAmounts(quantity.amount, totalMarkCount),
      quotedMarkCounts.get(id)!,
    );
    return { ...quantity, amount: roundToSignificantDigits(amount, SCALED_DIGIT_COUNT) };
  }

  function resolveQuantity(row: DoseRow): Quantity | null {
    if (row.unit === null) {
      const options = DOSE_UNITS.map((unit) => ({ value: unit, label: unit }));
      askChoice('unit', `Which unit is ${quoteCell(row.numberText)} of ${name} in?`, options);
    }
    const amount = resolveNumber(row);
    if (amount === null) return null;
    const period = periodsByRow.get(row);
    if (period) return resolveMarks(amount, row, period);
    const total = resolveTotal(amount, row);
    const unit = resolveUnit(scope, row, answers);
    return total === null || unit === null ? null : { amount: total, unit };
  }

  return { resolveQuantity, questions };
}
