import Big from 'big.js';

const MILLIONTHS_PER_UNIT = 1e6;
/** A number represents every decimal of up to 15 significant digits uniquely. */
const MAX_MILLIONTHS = 1e15;

/** Returns `null` unless `amount` is exactly an integer number of millionths. */
function toMillionths(amount: number): number | null {
  const millionths = Math.round(amount * MILLIONTHS_PER_UNIT);
  const isExact =
    Math.abs(millionths) < MAX_MILLIONTHS && millionths / MILLIONTHS_PER_UNIT === amount;
  return isExact ? millionths : null;
}

export function addAmounts(first: number, second: number): number {
  return new Big(first).plus(second).toNumber();
}

/** A vial forecast subtracts once per dose, so integers replace the slower `Big` where exact. */
export function subtractAmounts(minuend: number, subtrahend: number): number {
  const minuendMillionths = toMillionths(minuend);
  const subtrahendMillionths = toMillionths(subtrahend);
  if (minuendMillionths === null || subtrahendMillionths === null) {
    return new Big(minuend).minus(subtrahend).toNumber();
  }
  return (minuendMillionths - subtrahendMillionths) / MILLIONTHS_PER_UNIT;
}

export function multiplyAmounts(first: number, second: number): number {
  return new Big(first).times(second).toNumber();
}

export function divideAmounts(dividend: number, divisor: number): number {
  return new Big(dividend).div(divisor).toNumber();
}

export function roundToDecimals(amount: number, decimalCount: number): number {
  return new Big(amount).round(decimalCount).toNumber();
}

export function roundToSignificantDigits(amount: number, digitCount: number): number {
  return new Big(amount).prec(digitCount).toNumber();
}

/** Formats with a leading zero, and without trailing zeros, grouping or an exponent. */
export function formatAmount(amount: number): string {
  return new Big(amount).toFixed();
}
