import { CASH_TIPS_RECEIVED_LABEL, getDeductionLabel, NET_PAY_LABEL } from './deductionLabels';
import { DEDUCTION_COLORS } from '../constants/dataColors';
import { createSubtotalRow, createTotalRow, listSubtractionRows } from './explanations/rows';
import { formatDeduction } from './numberFormat';
import type { PayStubRow } from './payStubRows';
import type { YearSummary } from '../engine/reports/yearSummary';

export function listYearSummaryRows({
  gross,
  cashTips,
  deductions,
  net,
}: YearSummary): PayStubRow[] {
  return [
    createSubtotalRow('Gross pay', gross),
    ...listSubtractionRows(CASH_TIPS_RECEIVED_LABEL, cashTips),
    ...deductions.map((deduction) => ({
      label: getDeductionLabel(deduction),
      amount: formatDeduction(deduction.amount),
      dotColor: DEDUCTION_COLORS[deduction.type],
    })),
    createTotalRow(NET_PAY_LABEL, net),
  ];
}
