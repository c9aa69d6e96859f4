import { z } from 'zod';

import { idSchema, nameSchema } from '../field-schemas';
import type { LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { closePause, openPause } from './pause';

export const stackSchema = z.object({
  id: idSchema,
  name: nameSchema,
  compoundIds: z.array(idSchema),
  active: z.boolean(),
});
export type Stack = z.infer<typeof stackSchema>;

/** True if `compoundId` is in at least one of `stacks`, and each of those is inactive. */
export function isStoppedByStacks(compoundId: string, stacks: readonly Stack[]): boolean {
  const ownStacks = stacks.filter((stack) => stack.compoundIds.includes(compoundId));
  return ownStacks.length > 0 && ownStacks.every((stack) => !stack.active);
}

/**
 * Opens or closes the compound's stack pause from `date` to match `stacks`. Recording the effect as
 * a pause keeps past days unchanged when stacks are later edited or deleted.
 */
export function syncStackPause(
  compound: Compound,
  stacks: readonly Stack[],
  date: LocalDate,
): Compound {
  const pauses = isStoppedByStacks(compound.id, stacks)
    ? openPause(compound.pauses, 'stack', date)
    : closePause(compound.pauses, 'stack', date);
  return pauses === compound.pauses ? compound : { ...compound, pauses };
}
