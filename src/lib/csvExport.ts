import Papa from 'papaparse';

import { formatTime } from './dateFormat';
import { DEDUCTION_LABELS } from './deductionLabels';
import { formatHourCount, formatPlainAmount } from './numberFormat';
import { EARNINGS_TYPE_LABELS, SHIFT_STATUS_LABELS } from '../constants/labels';
import { compareStrings, groupByKey } from '../engine/collections';
import { type DateRange } from '../engine/dates';
import { DEDUCTION_DISPLAY_ORDER } from '../engine/deductions';
import { isOvertimeLine, sumMinutes } from '../engine/earningsLines';
import { getJobTerms } from '../engine/jobs';
import { WORKED_ONLY, type PayCalculator } from '../engine/payCalculator';
import { convertToHours, type PayPeriod } from '../engine/payPeriod';
import { getShiftRate } from '../engine/rates';
import type { Job, Shift } from '../engine/records';
import { listWorkedPaychecks } from '../engine/reports/periodEstimates';
import { compareShifts, getPaidMinutes, getShiftPay, isWorked } from '../engine/shifts';

/** Keys are column headings. */
export type CsvRow = Record<string, string | number>;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a cell that contains a line break. */
const FORMULA_PREFIX_PATTERN = /^\s*[=+\-@]/;

export function serializeCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX_PATTERN });
}

/** Four decimals keep a column's sum equal to the total that the app shows. */
function formatCsvHours(minutes: number): string {
  return formatHourCount(minutes, 4);
}

function createShiftRow(job: Job, shift: Shift, overtimeMinutes: number): CsvRow {
  const hours = formatCsvHours(getPaidMinutes(shift));
  const pay = getShiftPay(shift);
  return {
    Date: shift.date,
    Job: job.name,
    Start: shift.startMinute === null ? '' : formatTime(shift.startMinute),
    End: shift.endMinute === null ? '' : formatTime(shift.endMinute),
    'Unpaid break (minutes)': shift.breakMinutes,
    'Paid hours': isWorked(shift) ? hours : '',
    'Overtime hours': isWorked(shift) ? formatCsvHours(overtimeMinutes) : '',
    'Planned hours': isWorked(shift) ? '' : hours,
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

function listJobShiftRows(
  calculator: PayCalculator,
  range: DateRange
): { shift: Shift; row: CsvRow }[] {
  const overtimeLines = calculator.getEarnings(range, WORKED_ONLY).lines.filter(isOvertimeLine);
  const segmentsByShiftId = groupByKey(
    overtimeLines.flatMap((line) => line.segments),
    ({ shift }) => shift.id
  );
  return calculator.getShifts(range).map((shift) => ({
    shift,
    row: createShiftRow(calculator.job, shift, sumMinutes(segmentsByShiftId.get(shift.id) ?? [])),
  }));
}

export function listShiftRows(calculators: readonly PayCalculator[], range: DateRange): CsvRow[] {
  return calculators
    .flatMap((calculator) => listJobShiftRows(calculator, range))
    .sort((left, right) => compareShifts(left.shift, right.shift))
    .map(({ row }) => row);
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
