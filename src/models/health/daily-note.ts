import { z } from 'zod';

import { localDateSchema } from '../field-schemas';

export const dailyNoteSchema = z.object({
  date: localDateSchema,
  text: z.string().max(100_000),
  basedOnDays: z.number().int().min(0),
});
export type DailyNote = z.infer<typeof dailyNoteSchema>;
