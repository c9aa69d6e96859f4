import { z } from 'zod';

import { idSchema, localDateSchema, nameSchema } from '../field-schemas';
import { checkFrequencyRule, frequencyRuleSchema } from './frequency';

/** The heading of the schedules that belong to no routine. */
export const NO_ROUTINE_NAME = 'Other';

export const routineSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    sortOrder: z.number().int(),
    ...frequencyRuleSchema.shape,
    frequency: frequencyRuleSchema.shape.frequency.default('daily'),
    /** A date on which the every-N-days rule matches; `null` for the other frequencies. */
    intervalAnchor: localDateSchema.nullable().default(null),
  })
  .superRefine(checkFrequencyRule);
export type Routine = z.infer<typeof routineSchema>;

export function sortRoutines(routines: readonly Routine[]): Routine[] {
  return [...routines].sort((first, second) => first.sortOrder - second.sortOrder);
}
