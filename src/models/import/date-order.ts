import { mapItems, type Task } from '../task';
import { formatDate, formatDay } from '../time/format-date';
import type { LocalDate } from '../time/local-date';
import {
  DATE_ORDERS,
  isYearless,
  parseDateReadings,
  type DateOrder,
  type DateReadings,
} from './cells/date-cell';
import { quoteCell } from './row-error';
import type { ImportAnswers, ImportQuestion } from './types';

const QUESTION_ID = 'dateOrder';
const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

type ResolvedDates = {
  /** `null` if no date of the file has two readings. */
  question: ImportQuestion | null;
  /** By the date part of a cell. */
  dates: Map<string, LocalDate | null>;
};

function listDistinctDates(readings: DateReadings): LocalDate[] {
  return [...new Set(DATE_ORDERS.flatMap((order) => readings[order] ?? []))];
}

/**
 * Reads a date column in one order. The order is inferred only if it alone fits every date;
 * otherwise the user chooses it.
 */
export function* resolveDateOrder(
  dateTexts: readonly string[],
  answers: ImportAnswers,
): Task<ResolvedDates> {
  const readingsByText = new Map<string, DateReadings>();
  yield* mapItems(dateTexts, (dateText) => {
    if (!readingsByText.has(dateText)) readingsByText.set(dateText, parseDateReadings(dateText));
  });
  const entries = [...readingsByText]
    .map(([text, readings]) => ({ text, readings, distinctDates: listDistinctDates(readings) }))
    .filter(({ distinctDates }) => distinctDates.length > 0);

  const example = entries.find(({ distinctDates }) => distinctDates.length > 1);
  if (!example) {
    const dates = new Map(entries.map(({ text, distinctDates }) => [text, distinctDates[0]!]));
    return { question: null, dates };
  }

  const fittingOrders = DATE_ORDERS.filter((order) =>
    entries.every(({ readings }) => readings[order] !== null),
  );
  const inferredOrder = fittingOrders.length === 1 ? fittingOrders[0]! : null;
  const chosenOrder = DATE_ORDERS.find((order) => order === answers[QUESTION_ID]) ?? inferredOrder;
  const options = DATE_ORDERS.flatMap((order) => {
    const date = example.readings[order];
    if (!date) return [];
    const dateLabel = isYearless(example.text) ? formatDay(date, date) : formatDate(date);
    return { value: order, label: `${ORDER_LABELS[order]}: ${dateLabel}` };
  });
  const label = `Which date is ${quoteCell(example.text)}?`;
  return {
    question: { id: QUESTION_ID, label, options, value: chosenOrder },
    dates: new Map(
      entries.map(({ text, readings }) => [text, chosenOrder && readings[chosenOrder]]),
    ),
  };
}
