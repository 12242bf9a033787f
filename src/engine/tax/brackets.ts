import { Decimal } from 'decimal.js';

import { ZERO } from '../money';
import type { Bracket, Step } from './types';

export function findBracket(brackets: readonly Bracket[], amount: Decimal): Bracket {
  return brackets.findLast((bracket) => amount.greaterThanOrEqualTo(bracket.floor)) ?? brackets[0];
}

export function calculateBracketTax(bracket: Bracket, amount: Decimal): Decimal {
  return amount.minus(bracket.floor).times(bracket.rate).plus(bracket.base);
}

/** Returns 0 when `steps` is absent or `annualWages` is below its first row. */
export function getStepValue(steps: readonly Step[] | undefined, annualWages: Decimal): Decimal {
  const step = steps?.findLast(({ from }) => annualWages.greaterThanOrEqualTo(from));
  return step ? new Decimal(step.value) : ZERO;
}
