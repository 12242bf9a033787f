import Papa from 'papaparse';

import { formatTime } from './dateFormat';
import { DEDUCTION_LABELS } from './deductionLabels';
import { formatPlainAmount } from './numberFormat';
import { EARNINGS_TYPE_LABELS, SHIFT_STATUS_LABELS } from '../constants/labels';
import { compareStrings } from '../engine/collections';
import { type DateRange } from '../engine/dates';
import { DEDUCTION_DISPLAY_ORDER } from '../engine/deductions';
import { getJobTerms } from '../engine/jobs';
import type { PayCalculator } from '../engine/payCalculator';
import { convertToHours, type PayPeriod } from '../engine/paycheck';
import { getShiftRate } from '../engine/rates';
import type { Job, Shift } from '../engine/records';
import { listWorkedPaychecks } from '../engine/reports/periodEstimates';
import { compareShifts, getPaidMinutes, getShiftPay } from '../engine/shifts';

/** Keys are column headings. */
export type CsvRow = Record<string, string | number>;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a cell that contains a line break. */
const FORMULA_PREFIX_PATTERN = /^\s*[=+\-@]/;

export function serializeCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX_PATTERN });
}

function createShiftRow(job: Job, shift: Shift): CsvRow {
  const pay = getShiftPay(shift);
  return {
    Date: shift.date,
    Job: job.name,
    Start: shift.startMinute === null ? '' : formatTime(shift.startMinute),
    End: shift.endMinute === null ? '' : formatTime(shift.endMinute),
    'Unpaid break (minutes)': shift.breakMinutes,
    'Paid hours': convertToHours(getPaidMinutes(shift)),
    Status: SHIFT_STATUS_LABELS[shift.status],
    'Pay type': EARNINGS_TYPE_LABELS[pay.payType],
    'Hourly rate': formatPlainAmount(getShiftRate({ pay, terms: getJobTerms(job, shift.date) })),
    Bonus: formatPlainAmount(pay.bonus),
    'Tips on paycheck': formatPlainAmount(pay.paycheckTips),
    'Cash tips': formatPlainAmount(pay.cashTips),
    Note: shift.note,
  };
}

function createPaycheckRow(job: Job, paycheck: PayPeriod): CsvRow {
  return {
    Payday: paycheck.payday,
    Job: job.name,
    'Period start': paycheck.start,
    'Period end': paycheck.end,
    'Paid hours': convertToHours(paycheck.earnings.paidMinutes),
    'Overtime hours': paycheck.otHours,
    'Gross pay': paycheck.gross,
    'Cash tips': formatPlainAmount(paycheck.earnings.cashTips),
    ...Object.fromEntries(
      DEDUCTION_DISPLAY_ORDER.map((type) => [DEDUCTION_LABELS[type], paycheck[type]])
    ),
    'Net pay (estimate)': paycheck.net,
  };
}

export function listShiftRows(calculators: readonly PayCalculator[], range: DateRange): CsvRow[] {
  return calculators
    .flatMap((calculator) =>
      calculator.getShifts(range).map((shift) => ({ job: calculator.job, shift }))
    )
    .sort((left, right) => compareShifts(left.shift, right.shift))
    .map(({ job, shift }) => createShiftRow(job, shift));
}

export function listPaycheckRows(
  calculators: readonly PayCalculator[],
  paydayRange: DateRange
): CsvRow[] {
  return calculators
    .flatMap((calculator) =>
      listWorkedPaychecks([calculator], paydayRange).map((paycheck) => ({
        job: calculator.job,
        paycheck,
      }))
    )
    .sort((left, right) => compareStrings(left.paycheck.payday, right.paycheck.payday))
    .map(({ job, paycheck }) => createPaycheckRow(job, paycheck));
}
