import type { Decimal } from 'decimal.js';

import { groupByKey, sumBy } from '../collections';
import { getYearRange } from '../dates';
import { DEDUCTION_DISPLAY_ORDER, type DeductionType } from '../deductions';
import { sumAmounts } from '../money';
import type { PayCalculator } from '../payCalculator';
import type { PayPeriod } from '../payPeriod';
import { listWorkedPaychecks } from './periodEstimates';

interface DeductionTotal {
  type: DeductionType;
  /** The state of a `state` total. */
  stateName?: string;
  /** The tax of a `statePayrollTax` total. */
  payrollTaxName?: string;
  amount: Decimal;
}

export interface YearSummary {
  paycheckCount: number;
  paidMinutes: number;
  overtimeMinutes: number;
  gross: Decimal;
  cashTips: Decimal;
  deductions: DeductionTotal[];
  net: Decimal;
  qualifiedOvertime: Decimal;
  reportedTips: Decimal;
}

function sumDeductions(paychecks: readonly PayPeriod[]): DeductionTotal[] {
  const lines = paychecks.flatMap(({ deductionLines, withholding }) =>
    deductionLines.map(({ type, amount, payrollTax }) => ({
      type,
      stateName: type === 'state' ? withholding.stateTable?.name : undefined,
      payrollTaxName: payrollTax?.rule.name,
      amount,
    }))
  );
  const groups = groupByKey(lines, (line) => line.stateName ?? line.payrollTaxName ?? line.type);
  return [...groups.values()]
    .map((group) => ({ ...group[0], amount: sumAmounts(group.map(({ amount }) => amount)) }))
    .sort(
      (left, right) =>
        DEDUCTION_DISPLAY_ORDER.indexOf(left.type) - DEDUCTION_DISPLAY_ORDER.indexOf(right.type)
    );
}

/** Sums the worked-only paychecks whose payday is in `year`. */
export function summarizeYear(calculators: readonly PayCalculator[], year: number): YearSummary {
  const paychecks = listWorkedPaychecks(calculators, getYearRange(year));
  const allEarnings = paychecks.map(({ earnings }) => earnings);
  const cashTips = sumAmounts(allEarnings.map((earnings) => earnings.cashTips));
  return {
    paycheckCount: paychecks.length,
    paidMinutes: sumBy(allEarnings, (earnings) => earnings.paidMinutes),
    overtimeMinutes: sumBy(allEarnings, (earnings) => earnings.overtimeMinutes),
    gross: sumAmounts(allEarnings.map((earnings) => earnings.gross)),
    cashTips,
    deductions: sumDeductions(paychecks),
    net: sumAmounts(paychecks.map(({ net }) => net)),
    qualifiedOvertime: sumAmounts(allEarnings.map((earnings) => earnings.qualifiedOvertime)),
    reportedTips: sumAmounts(allEarnings.map((earnings) => earnings.paycheckTips)).plus(cashTips),
  };
}
