import Big from 'big.js';

export function addAmounts(first: number, second: number): number {
  return new Big(first).plus(second).toNumber();
}

export function subtractAmounts(minuend: number, subtrahend: number): number {
  return new Big(minuend).minus(subtrahend).toNumber();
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
