import { addAmounts, subtractAmounts } from '../amounts/amount';
import type { DoseLog } from '../doses/dose-log';
import { setRemainingAmount, type Vial } from './vial';

type DrawRequest = Pick<DoseLog, 'amount' | 'takenAt'>;

export type VialDraw = Pick<DoseLog, 'drawnAmount' | 'recountIndex'> & {
  /** The vial after the draw. */
  vial: Vial;
  /** True when the amount exceeds what was left, which is then `drawnAmount`. */
  isOverdraw: boolean;
};

/** A dose taken before the last recount is already reflected in the counted amount. */
function isBeforeRecount(vial: Vial, takenAt: string): boolean {
  return vial.recountedAt !== null && takenAt < vial.recountedAt;
}

/** Returns `vial` with what `log` drew added back, unless the vial was recounted since. */
export function refundDraw(vial: Vial, log: DoseLog): Vial {
  if (log.recountIndex !== vial.recountIndex) return vial;
  const refundedAmount = addAmounts(vial.remainingAmount, log.drawnAmount);
  return setRemainingAmount(vial, Math.min(refundedAmount, vial.totalAmount));
}

function isDrawUnchanged(vial: Vial, request: DrawRequest, previousLog: DoseLog): boolean {
  if (previousLog.recountIndex !== vial.recountIndex) return true;
  return (
    request.amount === previousLog.amount &&
    isBeforeRecount(vial, request.takenAt) === isBeforeRecount(vial, previousLog.takenAt)
  );
}

/**
 * Subtracts a dose from `vial`, floored at 0. For an edit, `previousLog` is the log as stored; if it
 * drew from the same vial, that draw is refunded first.
 */
export function drawFromVial(
  vial: Vial,
  request: DrawRequest,
  previousLog?: DoseLog | null,
): VialDraw {
  if (previousLog?.vialId === vial.id) {
    if (!isDrawUnchanged(vial, request, previousLog)) {
      return drawFromVial(refundDraw(vial, previousLog), request);
    }
    const { drawnAmount, recountIndex } = previousLog;
    return { vial, drawnAmount, recountIndex, isOverdraw: false };
  }

  const requestedAmount = isBeforeRecount(vial, request.takenAt) ? 0 : request.amount;
  const drawnAmount = Math.min(requestedAmount, vial.remainingAmount);
  return {
    vial: setRemainingAmount(vial, subtractAmounts(vial.remainingAmount, drawnAmount)),
    drawnAmount,
    recountIndex: vial.recountIndex,
    isOverdraw: requestedAmount > vial.remainingAmount,
  };
}
