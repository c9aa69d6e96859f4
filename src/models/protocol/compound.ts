import { z } from 'zod';

import { doseUnitSchema } from '../amounts/dose-unit';
import { idSchema, localDateSchema, nameSchema, noteSchema } from '../field-schemas';
import { pauseSchema } from './pause';
import { scheduleRowSchema } from './schedule';

export const ROUTES = ['injection', 'oral', 'topical', 'other'] as const;
export type Route = (typeof ROUTES)[number];

export const COMPOUND_COLORS = [
  'teal',
  'coral',
  'violet',
  'amber',
  'blue',
  'rose',
  'green',
  'plum',
  'slate',
  'olive',
] as const;
export type CompoundColor = (typeof COMPOUND_COLORS)[number];

const HALF_LIFE_MESSAGE = 'Enter a half-life between 0.1 and 10,000 hours.';
export const halfLifeHoursSchema = z
  .number()
  .min(0.1, HALF_LIFE_MESSAGE)
  .max(10_000, HALF_LIFE_MESSAGE);

export const compoundSchema = z.object({
  id: idSchema,
  name: nameSchema,
  libraryRef: idSchema.nullable().default(null),
  isCustom: z.boolean(),
  halfLifeHours: halfLifeHoursSchema,
  doseUnit: doseUnitSchema,
  route: z.enum(ROUTES),
  /** The first day on which nothing is due because the compound is archived. */
  archivedAt: localDateSchema.nullable().default(null),
  /** Set on a deleted compound whose record remains to label the logs that were kept. */
  deletedAt: localDateSchema.nullable().default(null),
  /** A deleted compound's schedule rows up to `deletedAt`, which keep its past days unchanged. */
  pastSchedules: z.array(scheduleRowSchema).default([]),
  color: z.enum(COMPOUND_COLORS),
  pauses: z.array(pauseSchema).default([]),
  note: noteSchema.nullable().default(null),
});
export type Compound = z.infer<typeof compoundSchema>;

/** Returns the least used color, the first in palette order on a tie. */
export function pickCompoundColor(usedColors: readonly CompoundColor[]): CompoundColor {
  const countUses = (color: CompoundColor): number =>
    usedColors.filter((usedColor) => usedColor === color).length;
  return COMPOUND_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
