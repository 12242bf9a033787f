import type { Decimal } from 'decimal.js';

import { sumBy } from '../collections';
import { isNonzero, sumAmounts, ZERO } from '../money';
import type { PayPeriod } from '../payPeriod';
import type { PayStub } from '../records';
import {
  findCause,
  isBetween,
  isWithinTolerance,
  type PayStubDifferences,
  type PayStubFinding,
} from './payStubCauses';

interface PayStubTotals {
  net: Decimal;
  gross: Decimal | null;
  paidMinutes: number | null;
}

export interface PayStubCheck {
  totals: PayStubTotals;
  differences: PayStubDifferences;
  finding: PayStubFinding;
  /** True when the difference in gross cannot account for the difference in net. */
  hasDifferentDeductions: boolean;
}

/** An optional figure has a total only when every stub has it. */
function sumPayStubs(stubs: readonly PayStub[]): PayStubTotals {
  const hasGross = stubs.every(({ gross }) => gross !== null);
  const hasMinutes = stubs.every(({ paidMinutes }) => paidMinutes !== null);
  return {
    net: sumAmounts(stubs.map(({ net }) => net)),
    gross: hasGross ? sumAmounts(stubs.map(({ gross }) => gross ?? 0)) : null,
    paidMinutes: hasMinutes ? sumBy(stubs, ({ paidMinutes }) => paidMinutes ?? 0) : null,
  };
}

/** Compares the total of `stubs` with a worked-only period. Returns null without stubs. */
export function checkPayStubs(period: PayPeriod, stubs: readonly PayStub[]): PayStubCheck | null {
  if (stubs.length === 0) return null;
  const totals = sumPayStubs(stubs);
  const differences = {
    net: totals.net.minus(period.net),
    gross: totals.gross?.minus(period.gross) ?? null,
    minutes: totals.paidMinutes === null ? null : totals.paidMinutes - period.earnings.paidMinutes,
  };
  // A net of zero is the result of capping, so it stays the same when hours are missing.
  if (isWithinTolerance(differences.net) && isNonzero(period.net)) {
    return { totals, differences, finding: { cause: 'match' }, hasDifferentDeductions: false };
  }
  // Cash tips raise gross but lower net, so with them the two differences need not agree.
  const hasCashTips = !period.earnings.cashTips.isZero();
  return {
    totals,
    differences,
    finding: findCause(period.earnings, differences),
    hasDifferentDeductions:
      differences.gross !== null &&
      !hasCashTips &&
      !isBetween(differences.net, ZERO, differences.gross),
  };
}
