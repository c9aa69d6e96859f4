import { z } from 'zod';

import { idSchema, localDateSchema } from '../field-schemas';

export const weeklyTargetSchema = z
  .number()
  .int('Enter a whole number.')
  .min(1, 'Enter 1 or more.')
  .max(1000, 'Enter 1000 or fewer.');

export const goalSchema = z.object({
  id: idSchema,
  kind: z.enum(['doseAdherence', 'healthLogging']),
  targetPerWeek: weeklyTargetSchema,
  createdAt: localDateSchema,
  /** Earlier targets, oldest first. Each applies to the weeks that end on or before `to`. */
  pastTargets: z
    .array(z.object({ to: localDateSchema, targetPerWeek: weeklyTargetSchema }))
    .default([]),
});
export type Goal = z.infer<typeof goalSchema>;
