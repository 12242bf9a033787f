import { Decimal } from 'decimal.js';

/** A non-negative number in plain decimal notation, such as `"18.5"`. */
export type DecimalString = string;

export const ZERO = new Decimal(0);

export function roundToCents(amount: Decimal): Decimal {
  return amount.toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
}

export function floorAtZero(amount: Decimal): Decimal {
  return amount.isNegative() ? ZERO : amount;
}

export function sumAmounts(amounts: readonly Decimal.Value[]): Decimal {
  let total = ZERO;
  for (const amount of amounts) {
    // Most optional amounts are zero, and each decimal addition allocates several objects.
    if (amount !== '0' && amount !== ZERO) total = total.plus(amount);
  }
  return total;
}

/** Returns `percent` percent of `amount`, rounded to cents. */
export function calculatePercentage(amount: Decimal, percent: DecimalString): Decimal {
  return roundToCents(amount.times(percent).dividedBy(100));
}

export function isNonzero(amount: DecimalString): boolean {
  return Number(amount) !== 0;
}
