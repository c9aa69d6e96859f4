import { addAmounts, subtractAmounts } from '../amounts/amount';
import type { ChangeContext } from '../change-context';
import type { LocalDate } from '../time/local-date';
import { setRemainingAmount, type Vial } from './vial';

export type VialDetails = Pick<
  Vial,
  'totalAmount' | 'remainingAmount' | 'concentrationPerMl' | 'openedAt' | 'label' | 'isInUse'
>;

/** A part-used vial counts as recounted now, so that back-dated logs are not subtracted twice. */
export function createVial(
  compoundId: string,
  details: VialDetails,
  { now, createId }: ChangeContext,
): Vial {
  const recountedAt = details.remainingAmount < details.totalAmount ? now.toISOString() : null;
  return { ...details, id: createId(), compoundId, status: 'active', recountedAt, recountIndex: 0 };
}

/** A corrected size changes what is left by the same amount, unless the user has counted it. */
export function editVial(
  vial: Vial,
  { totalAmount, concentrationPerMl, openedAt, label }: VialDetails,
): Vial {
  const correction = vial.recountedAt === null ? subtractAmounts(totalAmount, vial.totalAmount) : 0;
  const remainingAmount = Math.max(0, addAmounts(vial.remainingAmount, correction));
  const editedVial = { ...vial, totalAmount, concentrationPerMl, openedAt, label };
  return setRemainingAmount(editedVial, Math.min(remainingAmount, totalAmount));
}

/** An unused spare counts as opened today, so that back-dated logs do not draw from it. */
export function switchToVial(vial: Vial, today: LocalDate): Vial {
  const isUnused = vial.remainingAmount === vial.totalAmount;
  return { ...vial, isInUse: true, openedAt: isUnused ? today : vial.openedAt };
}
