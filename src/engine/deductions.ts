import type { Decimal } from 'decimal.js';

import { calculatePercentage, sumAmounts } from './money';
import type { JobTerms } from './records';
import type { StatePayrollTax } from './tax/payrollTaxes';
import type { Withholding } from './tax/withholding';
import type { Wages } from './wages';

/** The order of a pay stub, which differs from the priority order of `listDueDeductions`. */
export const DEDUCTION_DISPLAY_ORDER = [
  'preTax',
  'healthDeduction',
  'retirementDeduction',
  'federal',
  'state',
  'localTax',
  'socialSecurity',
  'medicare',
  'statePayrollTax',
  'afterTaxDeduction',
] as const;

export type DeductionType = (typeof DEDUCTION_DISPLAY_ORDER)[number];

interface DueDeduction {
  type: DeductionType;
  /** The amount before capping. */
  dueAmount: Decimal;
  /** Present for `statePayrollTax`, which has one line per tax. */
  payrollTax?: StatePayrollTax;
}

export interface DeductionLine extends DueDeduction {
  /** The part of `dueAmount` that the pay covered. */
  amount: Decimal;
}

/** Returns the nonzero deductions in priority order. */
export function listDueDeductions(
  wages: Wages,
  withholding: Withholding,
  terms: JobTerms
): DueDeduction[] {
  const deductions: DueDeduction[] = [
    { type: 'socialSecurity', dueAmount: withholding.socialSecurity.amount },
    { type: 'medicare', dueAmount: withholding.medicare.amount },
    { type: 'healthDeduction', dueAmount: wages.healthDeduction },
    { type: 'preTax', dueAmount: wages.preTax },
    { type: 'retirementDeduction', dueAmount: wages.retirementDeduction },
    { type: 'federal', dueAmount: withholding.federal.amount },
    { type: 'state', dueAmount: withholding.state.amount },
    { type: 'localTax', dueAmount: withholding.local.amount },
    ...withholding.statePayrollTaxes.map((payrollTax): DueDeduction => ({
      type: 'statePayrollTax',
      dueAmount: payrollTax.amount,
      payrollTax,
    })),
    {
      type: 'afterTaxDeduction',
      dueAmount: calculatePercentage(wages.gross, terms.afterTaxPercent).plus(
        terms.afterTaxPerPeriod
      ),
    },
  ];
  return deductions.filter(({ dueAmount }) => !dueAmount.isZero());
}

/** Subtracts `deductions` from `availablePay` in order, each capped at what remains. */
export function applyDeductions(
  availablePay: Decimal,
  deductions: readonly DueDeduction[]
): { lines: DeductionLine[]; net: Decimal } {
  let net = availablePay;
  const lines = deductions.map((deduction) => {
    const amount = deduction.dueAmount.lessThan(net) ? deduction.dueAmount : net;
    net = net.minus(amount);
    return { ...deduction, amount };
  });
  return { lines, net };
}

/** Returns the total that the pay was too small to cover. */
export function sumUncoveredAmounts(lines: readonly DeductionLine[]): Decimal {
  return sumAmounts(lines.map(({ dueAmount, amount }) => dueAmount.minus(amount)));
}
