import { Decimal } from 'decimal.js';

import { floorAtZero, roundToCents, ZERO } from '../money';
import type { JobTerms, TaxTerms } from '../records';
import { calculateBracketTax, findBracket } from './brackets';
import type { Bracket, TaxTable } from './types';

export interface FederalWithholding {
  annualWages: Decimal;
  /** 0 when the W-4 Step 2 box is checked, because those brackets include it. */
  standardDeduction: Decimal;
  annualTaxable: Decimal;
  bracket: Bracket;
  annualTaxBeforeCredit: Decimal;
  annualTax: Decimal;
  periodTax: Decimal;
  extraWithholding: Decimal;
  amount: Decimal;
}

interface FederalInput {
  taxableWages: Decimal;
  periodsPerYear: number;
  jobTerms: JobTerms;
  taxTerms: TaxTerms;
  taxTable: TaxTable;
}

/** IRS Publication 15-T, Worksheet 1A. */
export function calculateFederalWithholding(input: FederalInput): FederalWithholding {
  const { taxableWages, periodsPerYear, jobTerms, taxTerms, taxTable } = input;
  const schedule = taxTable.federal.schedules[taxTerms.filingStatus];

  // Step 1: adjusted annual wage amount.
  const annualWages = taxableWages.times(periodsPerYear);
  const standardDeduction = jobTerms.w4MultipleJobs
    ? ZERO
    : new Decimal(schedule.standardDeduction);
  const annualTaxable = floorAtZero(
    annualWages.plus(jobTerms.w4OtherIncome).minus(jobTerms.w4Deductions).minus(standardDeduction)
  );

  // Step 2: tentative withholding amount.
  const brackets = jobTerms.w4MultipleJobs ? schedule.step2Brackets : schedule.brackets;
  const bracket = findBracket(brackets, annualTaxable);
  const annualTaxBeforeCredit = calculateBracketTax(bracket, annualTaxable);

  // Step 3: tax credits.
  const annualTax = floorAtZero(annualTaxBeforeCredit.minus(jobTerms.w4DependentCredit));
  const periodTax = roundToCents(annualTax.dividedBy(periodsPerYear));

  // Step 4: additional withholding.
  const extraWithholding = new Decimal(jobTerms.w4ExtraPerPeriod ?? taxTerms.extraFederalPerPeriod);

  return {
    annualWages,
    standardDeduction,
    annualTaxable,
    bracket,
    annualTaxBeforeCredit,
    annualTax,
    periodTax,
    extraWithholding,
    amount: jobTerms.w4Exempt ? ZERO : periodTax.plus(extraWithholding),
  };
}

/** Form W-4, Step 3. */
export function calculateDependentCredit(
  taxTable: TaxTable,
  childCount: number,
  otherDependentCount: number
): Decimal {
  const { childCredit, otherDependentCredit } = taxTable.federal;
  return Decimal.mul(childCredit, childCount).plus(
    Decimal.mul(otherDependentCredit, otherDependentCount)
  );
}
