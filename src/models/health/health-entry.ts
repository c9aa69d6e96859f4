import { z } from 'zod';

import { idSchema, localDateSchema, nonNegativeAmountSchema, noteSchema } from '../field-schemas';

export const HEALTH_KINDS = [
  'weight',
  'water',
  'sleep',
  'mood',
  'workout',
  'sideEffect',
  'nutrition',
] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

export const healthEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  kind: z.enum(HEALTH_KINDS),
  /** In `HEALTH_KINDS` order: kg, mL, hours, 1 to 5, minutes, severity 1 to 3, kcal. */
  value: nonNegativeAmountSchema,
  /** Grams of protein, for nutrition. */
  value2: nonNegativeAmountSchema.nullable().default(null),
  /** The workout type or the side effect. */
  text: noteSchema.nullable().default(null),
});
export type HealthEntry = z.infer<typeof healthEntrySchema>;

/** The kinds whose `value` is a step on a scale that starts at 1. */
export type RatedKind = Extract<HealthKind, 'mood' | 'sideEffect'>;

export function isRatedKind(kind: string): kind is RatedKind {
  return kind === 'mood' || kind === 'sideEffect';
}

const MAX_RATINGS: Record<RatedKind, number> = { mood: 5, sideEffect: 3 };

/** The schema accepts such an entry, because a store or an export may already hold one. */
export function isOutsideScale({ kind, value }: HealthEntry): boolean {
  return isRatedKind(kind) && (value < 1 || value > MAX_RATINGS[kind]);
}

/** The kinds that have a `text`. */
export type TextKind = Extract<HealthKind, 'workout' | 'sideEffect'>;

export function isTextKind(kind: HealthKind): kind is TextKind {
  return kind === 'workout' || kind === 'sideEffect';
}
