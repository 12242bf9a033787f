import type { Decimal } from 'decimal.js';

import { CASH_TIPS_RECEIVED_LABEL, getDeductionLabel, NET_PAY_LABEL } from './deductionLabels';
import { DEDUCTION_COLORS } from '../constants/dataColors';
import { EARNINGS_TYPE_LABELS } from '../constants/labels';
import {
  DEDUCTION_DISPLAY_ORDER,
  type DeductionLine,
  type DeductionType,
} from '../engine/deductions';
import { EARNINGS_TYPES, type EarningsLine, type EarningsType } from '../engine/earningsLines';
import { ZERO } from '../engine/money';
import type { PayPeriod } from '../engine/payPeriod';
import { explainFederalTax, explainLocalTax, explainStateTax } from './explanations/incomeTaxes';
import {
  explainOvertimeLine,
  explainOvertimeRule,
  formatLineDetail,
} from './explanations/overtime';
import {
  explainMedicare,
  explainSocialSecurity,
  explainStatePayrollTax,
} from './explanations/payrollTaxes';
import {
  createRow,
  createSubtotalRow,
  createTotalRow,
  listSubtractionRows,
} from './explanations/rows';
import type { Explanation, ExplanationRow } from './explanations/types';
import { formatDeduction, formatHours, formatMoney } from './numberFormat';

export interface PayStubRow extends ExplanationRow {
  dotColor?: string;
  explanation?: Explanation | null;
}

const ALWAYS_SHOWN_DEDUCTIONS: readonly DeductionType[] = [
  'preTax',
  'federal',
  'state',
  'socialSecurity',
  'medicare',
];

function createEarningsRow(line: EarningsLine): PayStubRow {
  const { rateDetail } = line.segments[0];
  const row = createRow(EARNINGS_TYPE_LABELS[line.type], line.amount, formatLineDetail(line));
  return { ...row, explanation: rateDetail && explainOvertimeLine(line, rateDetail) };
}

function listEarningsRows({ earnings, jobTerms }: PayPeriod, type: EarningsType): PayStubRow[] {
  const lines = earnings.lines.filter((line) => line.type === type);
  if (lines.length > 0) return lines.map(createEarningsRow);
  const emptyRow = createRow(EARNINGS_TYPE_LABELS[type], 0, formatHours(0));
  if (type === 'overtime') {
    return [{ ...emptyRow, explanation: explainOvertimeRule(jobTerms.otRule) }];
  }
  return type === 'regular' ? [emptyRow] : [];
}

/** Returns null for a deduction that is not a tax. */
function explainDueTax(period: PayPeriod, { type, payrollTax }: DeductionLine): Explanation | null {
  if (payrollTax) return explainStatePayrollTax(period, payrollTax);
  switch (type) {
    case 'federal':
      return explainFederalTax(period);
    case 'state':
      return explainStateTax(period);
    case 'localTax':
      return explainLocalTax(period);
    case 'socialSecurity':
      return explainSocialSecurity(period);
    case 'medicare':
      return explainMedicare(period);
    default:
      return null;
  }
}

function createDeductionRow(period: PayPeriod, line: DeductionLine): PayStubRow {
  const { type, amount, dueAmount, payrollTax } = line;
  const uncoveredAmount = dueAmount.minus(amount);
  const dueExplanation = period.earnings.paidMinutes > 0 ? explainDueTax(period, line) : null;
  const closingRows: ExplanationRow[] = [
    ...listSubtractionRows('Not covered by this paycheck', uncoveredAmount),
    createTotalRow('Withheld (estimate)', amount),
  ];
  return {
    label: getDeductionLabel({
      type,
      stateName: period.withholding.stateTable?.name,
      payrollTaxName: payrollTax?.rule.name,
    }),
    detail: uncoveredAmount.isZero() ? undefined : `${formatMoney(uncoveredAmount)} still owed`,
    amount: formatDeduction(amount),
    dotColor: DEDUCTION_COLORS[type],
    explanation: dueExplanation && {
      ...dueExplanation,
      rows: [...dueExplanation.rows, ...closingRows],
    },
  };
}

/** Returns the deductions in pay stub order, with a zero line for each one that is always shown. */
export function listDisplayedDeductions({ deductionLines }: PayPeriod): DeductionLine[] {
  return DEDUCTION_DISPLAY_ORDER.flatMap((type) => {
    const lines = deductionLines.filter((line) => line.type === type);
    const needsZeroLine = lines.length === 0 && ALWAYS_SHOWN_DEDUCTIONS.includes(type);
    return needsZeroLine ? [{ type, amount: ZERO, dueAmount: ZERO }] : lines;
  });
}

function listNonzeroRow(label: string, amount: Decimal): PayStubRow[] {
  return amount.isZero() ? [] : [createRow(label, amount)];
}

export function listPayStubRows(period: PayPeriod): PayStubRow[] {
  const { bonus, paycheckTips, cashTips } = period.earnings;
  return [
    ...EARNINGS_TYPES.flatMap((type) => listEarningsRows(period, type)),
    ...listNonzeroRow('Bonus', bonus),
    ...listNonzeroRow('Tips on paycheck', paycheckTips),
    ...listNonzeroRow('Cash tips', cashTips),
    createSubtotalRow('Gross pay', period.gross),
    ...listSubtractionRows(CASH_TIPS_RECEIVED_LABEL, cashTips),
    ...listDisplayedDeductions(period).map((line) => createDeductionRow(period, line)),
    createTotalRow(NET_PAY_LABEL, period.net),
  ];
}
