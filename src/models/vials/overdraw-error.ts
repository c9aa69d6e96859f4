import { formatQuantity } from '../amounts/dose-unit';
import { UserFacingError } from '../errors';
import type { Compound } from '../protocol/compound';
import { getVialNoun } from './vial';

/** A dose exceeds what its vial holds. The caller asks the user, then repeats the change. */
export class OverdrawError extends UserFacingError {
  constructor(
    readonly compound: Compound,
    doseAmount: number,
    availableAmount: number,
  ) {
    const { name, route, doseUnit } = compound;
    super(
      `Your ${name} ${getVialNoun(route)} has ${formatQuantity(availableAmount, doseUnit)} left, ` +
        `and this dose is ${formatQuantity(doseAmount, doseUnit)}.`,
    );
  }
}
