import { formatQuantity } from '../amounts/dose-unit';
import { UserFacingError } from '../errors';
import type { Compound } from '../protocol/compound';
import { getVialNoun } from './vial';

export type Overdraw = { compound: Compound; doseAmount: number; availableAmount: number };

function formatOverdraw({ compound, doseAmount, availableAmount }: Overdraw): string {
  const { name, route, doseUnit } = compound;
  return (
    `Your ${name} ${getVialNoun(route)} has ${formatQuantity(availableAmount, doseUnit)} left, ` +
    `and this dose is ${formatQuantity(doseAmount, doseUnit)}.`
  );
}

/** Doses exceed what their vials hold. The caller asks the user, then repeats the change. */
export class OverdrawError extends UserFacingError {
  constructor(readonly overdraws: readonly Overdraw[]) {
    super(overdraws.map(formatOverdraw).join('\n\n'));
  }
}
