import Big from 'big.js';
import fc from 'fast-check';

import { subtractAmounts } from '@/models/amounts/amount';

const amountArbitrary = fc
  .tuple(fc.oneof(fc.nat(), fc.maxSafeNat()), fc.nat({ max: 9 }))
  .map(([digits, decimalCount]) => Number(`${digits}e-${decimalCount}`));

test('subtractAmounts equals decimal subtraction for any number of digits', () => {
  fc.assert(
    fc.property(
      amountArbitrary,
      amountArbitrary,
      (minuend, subtrahend) =>
        subtractAmounts(minuend, subtrahend) === new Big(minuend).minus(subtrahend).toNumber(),
    ),
    { numRuns: 5000 },
  );
});
