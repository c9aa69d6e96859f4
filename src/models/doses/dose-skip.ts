import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from '../field-schemas';

/** Answers a due dose without being a dose: it has no amount, vial or site. */
export const doseSkipSchema = z.object({
  id: idSchema,
  compoundId: idSchema,
  seriesId: idSchema,
  dueDate: localDateSchema,
  skippedAt: instantSchema,
});
export type DoseSkip = z.infer<typeof doseSkipSchema>;
