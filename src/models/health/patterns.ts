import { sampleCorrelation } from 'simple-statistics';

import { addAmounts } from '../amounts/amount';
import { groupBy } from '../collections';
import type { DoseLog } from '../doses/dose-log';
import type { Compound } from '../protocol/compound';
import { addDays, listDates, type DateRange, type LocalDate } from '../time/local-date';
import type { HealthEntry } from './health-entry';
import { buildDailySeries, type DailySeries, type HealthMeasure } from './health-measures';

export const PATTERN_WINDOW_DAY_COUNT = 30;

const MIN_SHARED_DAY_COUNT = 7;
const MIN_CORRELATION = 0.4;
/** Keeps an r of exactly 0.4 from being excluded by floating-point error. */
const CORRELATION_TOLERANCE = 1e-9;

/** Of two measures, the earlier one is the subject of their sentence. */
const SUBJECT_ORDER: readonly HealthMeasure[] = [
  'mood',
  'weight',
  'sleep',
  'water',
  'protein',
  'nutrition',
  'sideEffect',
  'workout',
];

export type Variable =
  { type: 'health'; measure: HealthMeasure } | { type: 'dose'; compoundName: string };

/** Two variables that moved together. The value lists are parallel, with one item per shared day. */
export type Pattern = {
  subject: HealthMeasure;
  covariate: Variable;
  subjectValues: number[];
  covariateValues: number[];
  correlation: number;
};

export type PatternSource = {
  compounds: readonly Compound[];
  logs: readonly DoseLog[];
  entries: readonly HealthEntry[];
};

/** One item per tracked date; `undefined` is a missing value. */
type Column = (number | undefined)[];

export function getPatternWindow(date: LocalDate): DateRange {
  return { from: addDays(date, 1 - PATTERN_WINDOW_DAY_COUNT), to: date };
}

/** Lists the dates of the window ending on `date` that have a dose log or a health entry. */
export function listTrackedDates({ logs, entries }: PatternSource, date: LocalDate): LocalDate[] {
  const dates = new Set([
    ...logs.map((log) => log.localDate),
    ...entries.map((entry) => entry.date),
  ]);
  return listDates(getPatternWindow(date)).filter((windowDate) => dates.has(windowDate));
}

function sumAmountsByDate(logs: readonly DoseLog[]): DailySeries {
  const series = new Map<LocalDate, number>();
  for (const { localDate, amount } of logs) {
    const total = series.get(localDate);
    series.set(localDate, total === undefined ? amount : addAmounts(total, amount));
  }
  return series;
}

function buildColumn(series: DailySeries, dates: LocalDate[], isZeroFilled: boolean): Column {
  return dates.map((date) => series.get(date) ?? (isZeroFilled ? 0 : undefined));
}

function hasVariation(values: Column): boolean {
  return values.some((value) => value !== values[0]);
}

function correlateColumns(
  subjectColumn: Column,
  covariateColumn: Column,
): Omit<Pattern, 'subject' | 'covariate'> | null {
  const subjectValues: number[] = [];
  const covariateValues: number[] = [];
  subjectColumn.forEach((subjectValue, index) => {
    const covariateValue = covariateColumn[index];
    if (subjectValue === undefined || covariateValue === undefined) return;
    subjectValues.push(subjectValue);
    covariateValues.push(covariateValue);
  });
  if (subjectValues.length < MIN_SHARED_DAY_COUNT) return null;
  if (!hasVariation(subjectValues) || !hasVariation(covariateValues)) return null;

  const correlation = sampleCorrelation(subjectValues, covariateValues);
  const isReported = Math.abs(correlation) >= MIN_CORRELATION - CORRELATION_TOLERANCE;
  return isReported ? { subjectValues, covariateValues, correlation } : null;
}

/** Finds the pairs with |r| of at least 0.4 in the window ending on `date`, strongest first. */
export function findPatterns(source: PatternSource, date: LocalDate): Pattern[] {
  const dates = listTrackedDates(source, date);
  const healthColumns = SUBJECT_ORDER.map((measure) => {
    const isZeroFilled = measure === 'workout' || measure === 'sideEffect';
    return {
      variable: { type: 'health', measure } as const,
      column: buildColumn(buildDailySeries(source.entries, measure), dates, isZeroFilled),
    };
  });
  const logsByCompoundId = groupBy(source.logs, (log) => log.compoundId);
  const doseColumns = source.compounds
    .map(({ id, name }) => ({
      variable: { type: 'dose', compoundName: name } as const,
      column: buildColumn(sumAmountsByDate(logsByCompoundId.get(id) ?? []), dates, true),
    }))
    .filter(({ column }) => hasVariation(column));

  const patterns: Pattern[] = [];
  for (const [index, subject] of healthColumns.entries()) {
    for (const { variable, column } of [...doseColumns, ...healthColumns.slice(index + 1)]) {
      const result = correlateColumns(subject.column, column);
      if (!result) continue;
      patterns.push({ subject: subject.variable.measure, covariate: variable, ...result });
    }
  }
  return patterns.sort(
    (first, second) => Math.abs(second.correlation) - Math.abs(first.correlation),
  );
}
