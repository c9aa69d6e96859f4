import { z } from 'zod';

import { formatAmount } from '../amounts/amount';
import { createOptionalNumberTextSchema } from '../amounts/number-text-schema';
import { noteSchema } from '../field-schemas';
import type { UnitSystem } from '../settings/settings';
import { isRatedKind, type HealthEntry, type HealthKind, type RatedKind } from './health-entry';
import { getMeasureValue, type HealthMeasure } from './health-measures';
import { convertFromMetric, convertToMetric, getHealthUnit, toDisplayValue } from './health-units';

/** `entry` is the entry being edited, or `null` for a new one. */
export type HealthFormSubject = { kind: HealthKind; entry: HealthEntry | null; units: UnitSystem };
export type HealthFormValues = { amount: string; protein: string; rating: number; text: string };
export type HealthDetails = Pick<HealthEntry, 'value' | 'value2' | 'text'>;

type TypedMeasure = Exclude<HealthMeasure, RatedKind>;

/** Inclusive metric bounds. They reject typing errors and do not describe a healthy range. */
export const MEASURE_LIMITS: Record<TypedMeasure, { minimum: number; maximum: number }> = {
  weight: { minimum: 10, maximum: 650 },
  water: { minimum: 10, maximum: 20_000 },
  sleep: { minimum: 0, maximum: 24 },
  workout: { minimum: 1, maximum: 1440 },
  nutrition: { minimum: 0, maximum: 20_000 },
  protein: { minimum: 0, maximum: 1500 },
};

function formatStoredValue(measure: HealthMeasure, { entry, units }: HealthFormSubject): string {
  const value = entry && getMeasureValue(entry, measure);
  return value === null ? '' : formatAmount(toDisplayValue(value, getHealthUnit(measure, units)));
}

export function createHealthFormValues(subject: HealthFormSubject): HealthFormValues {
  const { kind, entry } = subject;
  return {
    amount: formatStoredValue(kind, subject),
    protein: formatStoredValue('protein', subject),
    rating: entry?.value ?? (kind === 'mood' ? 3 : 1),
    text: entry?.text ?? '',
  };
}

/**
 * Parses text in the display unit to a metric value, or to `null` if it is empty. The prefilled
 * text is rounded, so it maps back to the stored value instead of being converted.
 */
function createMeasureSchema(
  measure: TypedMeasure,
  text: string,
  subject: HealthFormSubject,
): z.ZodType<number | null, string> {
  const { entry, units } = subject;
  if (entry && text === formatStoredValue(measure, subject)) {
    return z.string().transform(() => getMeasureValue(entry, measure));
  }
  const unit = getHealthUnit(measure, units);
  const minimum = Math.ceil(convertFromMetric(MEASURE_LIMITS[measure].minimum, unit));
  const maximum = Math.floor(convertFromMetric(MEASURE_LIMITS[measure].maximum, unit));
  const message = `Enter ${minimum} to ${maximum} ${unit.label}.`;
  return createOptionalNumberTextSchema(
    z.number().min(minimum, message).max(maximum, message),
  ).transform((value) => (value === null ? null : convertToMetric(value, unit)));
}

export function createHealthFormSchema(
  subject: HealthFormSubject,
  values: HealthFormValues,
): z.ZodType<HealthDetails> {
  const { kind, entry } = subject;
  const isAmountOptional = kind === 'nutrition' && values.protein.trim() !== '';
  const emptyMessage =
    kind === 'nutrition' ? 'Enter calories, protein or both.' : 'Enter a number.';
  // A restored side effect may have no text, and must remain editable.
  const isTextRequired = kind === 'sideEffect' && entry?.text !== null;
  return z
    .object({
      amount: isRatedKind(kind)
        ? z.string().transform(() => values.rating)
        : createMeasureSchema(kind, values.amount, subject).refine(
            (value) => value !== null || isAmountOptional,
            emptyMessage,
          ),
      protein: createMeasureSchema('protein', values.protein, subject),
      text: noteSchema
        .trim()
        .refine((text) => text !== '' || !isTextRequired, 'Enter what you noticed.'),
    })
    .transform(({ amount, protein, text }) => ({
      value: amount ?? 0,
      value2: kind === 'nutrition' ? protein : (entry?.value2 ?? null),
      text: text || null,
    }));
}
