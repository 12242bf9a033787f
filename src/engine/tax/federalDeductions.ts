// The deductions for overtime and tips apply on the annual return and change no paycheck.
import { getYearRange } from '../dates';
import type { DecimalString } from '../money';
import type { TaxProfile, TaxTerms } from '../records';
import { getTermsOnDate } from '../versions';
import { getTaxTable } from './taxTables';

export const FEDERAL_DEDUCTION_YEARS = { first: 2025, last: 2028 };

const PHASE_OUT_INCOME = { joint: '300000', other: '150000' };

export interface FederalDeductionLimits {
  overtimeCap: DecimalString;
  tipsCap: DecimalString;
  phaseOutIncome: DecimalString;
}

/** Returns null for a year outside `FEDERAL_DEDUCTION_YEARS`. */
export function getFederalDeductionLimits(
  taxProfile: TaxProfile,
  year: number
): FederalDeductionLimits | null {
  if (year < FEDERAL_DEDUCTION_YEARS.first || year > FEDERAL_DEDUCTION_YEARS.last) return null;
  const { filingStatus } = getTermsOnDate<TaxTerms>(taxProfile, getYearRange(year).end);
  const schedule = getTaxTable(year).federal.schedules[filingStatus];
  return {
    overtimeCap: schedule.overtimeDeductionCap,
    tipsCap: schedule.tipsDeductionCap,
    phaseOutIncome: PHASE_OUT_INCOME[filingStatus === 'marriedFilingJointly' ? 'joint' : 'other'],
  };
}
