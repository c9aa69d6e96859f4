import { z } from 'zod';

import { doseUnitSchema } from '../amounts/dose-unit';
import { idSchema, nameSchema } from '../field-schemas';
import { halfLifeHoursSchema, ROUTES } from '../protocol/compound';

export const LIBRARY_CATEGORIES = [
  'GLP-1 and amylin',
  'Growth hormone axis',
  'Other peptides',
  'Hormones',
  'Hormone modulators',
  'Vitamins',
  'Minerals',
  'Amino acids',
  'Botanicals',
  'Stimulants',
  'Other supplements',
  'Metabolic and heart',
  'Biologics',
  'Other medicines',
] as const;
export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

const cautionSchema = z.enum(['animals', 'intravenous', 'metabolite', 'bodyStores']);
/** A reason why a half-life may not describe the compound as the user takes it. */
export type LibraryCaution = z.infer<typeof cautionSchema>;

const textSchema = z.string().min(1);

export const libraryEntrySchema = z.strictObject({
  /** Stored in `Compound.libraryRef`, so it must never change. */
  id: idSchema,
  name: nameSchema,
  aliases: z.array(textSchema),
  category: z.enum(LIBRARY_CATEGORIES),
  halfLifeHours: halfLifeHoursSchema,
  rangeHours: z.tuple([z.number().positive(), z.number().positive()]).nullable(),
  /** True if the source gives only `rangeHours`, and `halfLifeHours` is its midpoint. */
  isMidpoint: z.boolean(),
  doseUnit: doseUnitSchema,
  /** The route to prefill, which can differ from the route in `measuredOn`. */
  route: z.enum(ROUTES),
  mechanism: textSchema,
  /** The route, form, species and analyte of the measurement. */
  measuredOn: textSchema,
  cautions: z.array(cautionSchema),
  sourceKind: z.enum(['label', 'humanStudy', 'animalStudy', 'secondary']),
  citations: z.array(textSchema).min(1),
  /** The DOI, PubMed id or DailyMed set id of the first citation, with its scheme as a prefix. */
  externalId: textSchema.nullable(),
});
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;
