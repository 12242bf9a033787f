import { Decimal } from 'decimal.js';

import { MINUTES_PER_HOUR } from './dates';
import {
  applyDeductions,
  listDueDeductions,
  type DeductionLine,
  type DeductionType,
} from './deductions';
import type { Earnings } from './earnings';
import { getJobTerms } from './jobs';
import { sumAmounts, type DecimalString } from './money';
import type { PeriodDates } from './paySchedule';
import type { Job, JobTerms, TaxProfile, TaxTerms } from './records';
import { calculateWithholding, type Withholding } from './tax/withholding';
import { getTermsOnDate } from './versions';
import { calculateWages, type Wages } from './wages';

/** One paycheck. Each `DeductionType` field is that deduction's total after capping. */
export interface PayPeriod extends PeriodDates, Record<DeductionType, DecimalString> {
  jobId: string;
  includesPlanned: boolean;
  regularHours: DecimalString;
  /** Includes double time. */
  otHours: DecimalString;
  gross: DecimalString;
  net: DecimalString;
  /** The job terms in force on `end`. */
  jobTerms: JobTerms;

  earnings: Earnings;
  wages: Wages;
  withholding: Withholding;
  /** The deductions with a nonzero `dueAmount`, in priority order. */
  deductionLines: DeductionLine[];
}

interface PayPeriodInput {
  job: Job;
  taxProfile: TaxProfile;
  dates: PeriodDates;
  earnings: Earnings;
  yearToDateWages: Decimal;
  includesPlanned: boolean;
}

export function convertToHours(minutes: number): DecimalString {
  return Decimal.div(minutes, MINUTES_PER_HOUR).toFixed(2);
}

/** Applies taxes and deductions to one period's earnings. */
export function calculatePayPeriod(input: PayPeriodInput): PayPeriod {
  const { job, taxProfile, earnings, yearToDateWages, includesPlanned } = input;
  const { start, end, payday } = input.dates;
  const jobTerms = getJobTerms(job, end);
  const taxTerms = getTermsOnDate<TaxTerms>(taxProfile, payday);
  const wages = calculateWages(earnings.gross, jobTerms);
  const withholding = calculateWithholding({ payday, wages, yearToDateWages, jobTerms, taxTerms });
  const hasShifts = earnings.paidMinutes > 0;
  const { lines, net } = applyDeductions(
    earnings.gross.minus(earnings.cashTips),
    hasShifts ? listDueDeductions(wages, withholding, jobTerms) : []
  );

  function sumLines(type: DeductionType): DecimalString {
    const amounts = lines.filter((line) => line.type === type).map((line) => line.amount);
    return sumAmounts(amounts).toFixed(2);
  }

  return {
    jobId: job.id,
    start,
    end,
    payday,
    includesPlanned,
    regularHours: convertToHours(earnings.regularMinutes),
    otHours: convertToHours(earnings.overtimeMinutes),
    gross: earnings.gross.toFixed(2),
    socialSecurity: sumLines('socialSecurity'),
    medicare: sumLines('medicare'),
    healthDeduction: sumLines('healthDeduction'),
    preTax: sumLines('preTax'),
    retirementDeduction: sumLines('retirementDeduction'),
    federal: sumLines('federal'),
    state: sumLines('state'),
    localTax: sumLines('localTax'),
    statePayrollTax: sumLines('statePayrollTax'),
    afterTaxDeduction: sumLines('afterTaxDeduction'),
    net: net.toFixed(2),
    jobTerms,
    earnings,
    wages,
    withholding,
    deductionLines: lines,
  };
}
