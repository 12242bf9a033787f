import type { DeductionType } from '../engine/deductions';

export const DEDUCTION_LABELS: Record<DeductionType, string> = {
  preTax: 'Pre-tax deduction',
  healthDeduction: 'Health insurance',
  retirementDeduction: 'Retirement',
  federal: 'Federal tax',
  state: 'State tax',
  localTax: 'Local tax',
  socialSecurity: 'Social Security',
  medicare: 'Medicare',
  statePayrollTax: 'State payroll tax',
  afterTaxDeduction: 'After-tax deduction',
};

export const CASH_TIPS_RECEIVED_LABEL = 'Cash tips you already have';

export const NET_PAY_LABEL = 'Net pay (estimate)';

interface NamedDeduction {
  type: DeductionType;
  stateName?: string;
  payrollTaxName?: string;
}

export function getDeductionLabel({ type, stateName, payrollTaxName }: NamedDeduction): string {
  if (type === 'state' && stateName) return `${stateName} tax`;
  return payrollTaxName ?? DEDUCTION_LABELS[type];
}
