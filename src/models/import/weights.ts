import type { HealthEntry } from '../health/health-entry';
import { MEASURE_LIMITS } from '../health/health-form';
import { convertToMetric, getHealthUnit } from '../health/health-units';
import { parseCellNumber, splitQuantity } from './cells/quantity-cell';
import { isDayPart } from './cells/time-cell';
import { indexSynonyms } from './cells/words';
import { catchRowError, quoteCell, RowError } from './row-error';
import { readRowDate, type RowContext } from './row-time';
import type { ImportAnswers, ImportPlan, RowValues, WeightRow } from './types';

const QUESTION_ID = 'weightUnit';
const WEIGHT_UNITS = indexSynonyms({ kg: 'kg kgs kilograms', lb: 'lb lbs pounds' });

type WeightPlan = Pick<ImportPlan, 'questions' | 'weights' | 'skippedRows'>;

export function readWeightRow(line: number, values: RowValues, context: RowContext): WeightRow {
  const date = readRowDate(line, values, context);
  const { numberText, unitText } = splitQuantity(values.weight);
  // No body weight is in the thousands, so the separator is always a decimal one.
  const parsed = parseCellNumber(numberText, numberText);
  const headerUnit = context.qualifiers.weight;
  const statedUnit = unitText || (isDayPart(headerUnit) ? '' : headerUnit);
  const unit = statedUnit === '' ? null : WEIGHT_UNITS.get(statedUnit.toLowerCase());
  if (parsed.status !== 'valid' || unit === undefined) {
    throw new RowError(`${quoteCell(values.weight)} isn’t a weight in kg or lb.`);
  }
  return { line, date, value: parsed.value, unit };
}

/** Plans at most one weight per day, and none for a day that already has one. */
export function planWeights(
  rows: readonly WeightRow[],
  answers: ImportAnswers,
  storedEntries: readonly HealthEntry[],
  createId: () => string,
): WeightPlan {
  const plan: WeightPlan = { questions: [], weights: [], skippedRows: [] };
  const answeredUnit = answers[QUESTION_ID] ?? null;
  if (rows.some(({ unit }) => unit === null)) {
    const options = ['kg', 'lb'].map((unit) => ({ value: unit, label: unit }));
    const label = 'Which unit are the weights in?';
    plan.questions.push({ id: QUESTION_ID, label, options, value: answeredUnit });
    if (answeredUnit === null) return plan;
  }

  const storedWeights = storedEntries.filter(({ kind }) => kind === 'weight');
  const usedDates = new Set(storedWeights.map(({ date }) => date));
  for (const { line, date, value, unit } of rows) {
    catchRowError(line, plan.skippedRows, () => {
      const unitSystem = (unit ?? answeredUnit) === 'lb' ? 'imperial' : 'metric';
      const kilograms = convertToMetric(value, getHealthUnit('weight', unitSystem));
      const { minimum, maximum } = MEASURE_LIMITS.weight;
      if (kilograms < minimum || kilograms > maximum) {
        throw new RowError('The weight is out of range.');
      }
      if (usedDates.has(date)) throw new RowError('That day already has a weight.');
      usedDates.add(date);
      const entry: HealthEntry = {
        id: createId(),
        date,
        kind: 'weight',
        value: kilograms,
        value2: null,
        text: null,
      };
      plan.weights.push({ line, entry });
    });
  }
  return plan;
}
