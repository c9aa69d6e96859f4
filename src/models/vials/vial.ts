import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  nonNegativeAmountSchema,
  positiveAmountSchema,
} from '../field-schemas';
import type { Route } from '../protocol/compound';
import type { LocalDate } from '../time/local-date';

/** All amounts are in the compound's dose unit. */
export const vialSchema = z.object({
  id: idSchema,
  compoundId: idSchema,
  totalAmount: positiveAmountSchema,
  concentrationPerMl: positiveAmountSchema.nullable().default(null),
  remainingAmount: nonNegativeAmountSchema,
  openedAt: localDateSchema,
  status: z.enum(['active', 'empty', 'discarded']),
  /** Set on at most one vial of a compound. An empty vial keeps it until it is replaced. */
  isInUse: z.boolean(),
  label: nameSchema.nullable().default(null),
  recountedAt: instantSchema.nullable().default(null),
  /** The number of recounts so far. A log with a lower index no longer affects the vial. */
  recountIndex: z.number().int().min(0).default(0),
});
export type Vial = z.infer<typeof vialSchema>;

export function getVialNoun(route: Route): 'vial' | 'supply' {
  return route === 'injection' ? 'vial' : 'supply';
}

export function findVialInUse(vials: readonly Vial[], compoundId: string): Vial | undefined {
  return vials.find((vial) => vial.compoundId === compoundId && vial.isInUse);
}

export function isSpare(vial: Vial): boolean {
  return vial.status === 'active' && !vial.isInUse;
}

export function listSpareVials(vials: readonly Vial[], compoundId: string): Vial[] {
  return vials.filter((vial) => vial.compoundId === compoundId && isSpare(vial));
}

/** A log draws only from a vial that was opened by the log's date. */
export function isOpenedBy(vial: Vial, date: LocalDate): boolean {
  return vial.openedAt <= date;
}

/** Sets `remainingAmount` and derives `status` from it. A discarded vial stays discarded. */
export function setRemainingAmount(vial: Vial, remainingAmount: number): Vial {
  if (vial.status === 'discarded') return { ...vial, remainingAmount };
  return { ...vial, remainingAmount, status: remainingAmount > 0 ? 'active' : 'empty' };
}

/** Replaces the running balance with a counted one, which earlier logs can no longer change. */
export function recountVial(vial: Vial, countedAmount: number, now: Date): Vial {
  return {
    ...setRemainingAmount(vial, countedAmount),
    totalAmount: Math.max(vial.totalAmount, countedAmount),
    recountedAt: now.toISOString(),
    recountIndex: vial.recountIndex + 1,
  };
}

export function discardVial(vial: Vial): Vial {
  return { ...vial, status: 'discarded', isInUse: false };
}
