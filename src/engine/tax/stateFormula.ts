// The step numbers are those of the state formula in docs/tax-tables.md.
import { Decimal } from 'decimal.js';

import { floorAtZero, sumAmounts, ZERO } from '../money';
import type { TaxTerms } from '../records';
import { calculateBracketTax, findBracket, getStepValue } from './brackets';
import {
  calculateAllowanceExemption,
  calculateFederalTaxDeduction,
  calculateFicaDeduction,
  calculateStandardDeduction,
} from './stateDeductions';
import { getStateSchedule } from './taxTables';
import type { Bracket, StateEdition, StateSchedule } from './types';

/** `periodWages` and `amount` are per period; the other amounts are annual. */
export interface StateFormulaResult {
  periodWages: Decimal;
  annualWages: Decimal;
  isBelowLowIncomeLimit: boolean;
  allowanceCount: number;
  standardDeduction: Decimal;
  ficaDeduction: Decimal;
  federalTaxDeduction: Decimal;
  allowanceExemption: Decimal;
  annualTaxable: Decimal;
  bracket: Bracket;
  bracketTax: Decimal;
  addedTax: Decimal;
  credits: Decimal;
  annualTax: Decimal;
  isRoundedToDollar: boolean;
  amount: Decimal;
}

interface StateFormulaInput {
  edition: StateEdition;
  taxTerms: Pick<TaxTerms, 'filingStatus' | 'spouseWorks' | 'allowances'>;
  periodWages: Decimal;
  periodFederalTax: Decimal;
  periodsPerYear: number;
}

function isLowIncome(schedule: StateSchedule, annualWages: Decimal, allowances: number): boolean {
  if (!schedule.lowIncomeLimit) return false;
  if (schedule.lowIncomeLimitRequiresAllowance && allowances === 0) return false;
  return annualWages.lessThanOrEqualTo(schedule.lowIncomeLimit);
}

function calculatePhasedCredit({ credit }: StateSchedule, annualWages: Decimal): Decimal {
  if (!credit) return ZERO;
  const reduction = floorAtZero(annualWages.minus(credit.phaseOutStart)).times(credit.phaseOutRate);
  return floorAtZero(Decimal.sub(credit.amount, reduction));
}

export function applyStateFormula(input: StateFormulaInput): StateFormulaResult {
  const { edition, taxTerms, periodWages, periodFederalTax, periodsPerYear } = input;
  const schedule = getStateSchedule(edition, taxTerms);
  const annualWages = periodWages.times(periodsPerYear);
  const annualFederalTax = periodFederalTax.times(periodsPerYear);

  // Steps 1 and 2: wage limits.
  const isBelowLowIncomeLimit = isLowIncome(schedule, annualWages, taxTerms.allowances);
  const { allowanceWageLimit } = schedule;
  const allowanceCount =
    allowanceWageLimit && annualWages.greaterThan(allowanceWageLimit) ? 0 : taxTerms.allowances;

  // Step 3: deductions.
  const standardDeduction = calculateStandardDeduction(schedule, annualWages, allowanceCount);
  const ficaDeduction = calculateFicaDeduction(schedule, annualWages);
  const federalTaxDeduction = calculateFederalTaxDeduction(schedule, annualWages, annualFederalTax);
  const allowanceExemption = calculateAllowanceExemption(schedule, annualWages, allowanceCount);
  const deductions = [standardDeduction, ficaDeduction, federalTaxDeduction, allowanceExemption];
  const annualTaxable = floorAtZero(annualWages.minus(sumAmounts(deductions)));

  // Steps 4 and 5: brackets and credits.
  const bracket = findBracket(schedule.brackets, annualTaxable);
  const bracketTax = calculateBracketTax(bracket, annualTaxable);
  const addedTax = getStepValue(schedule.addedTaxSteps, annualWages);
  const taxBeforeCredits = bracketTax.plus(addedTax);
  const credits = sumAmounts([
    taxBeforeCredits.times(getStepValue(schedule.creditRateSteps, annualWages)),
    Decimal.mul(schedule.creditPerAllowance, allowanceCount),
    calculatePhasedCredit(schedule, annualWages),
  ]);

  // Step 6: the amount for one period.
  const annualTax = isBelowLowIncomeLimit ? ZERO : floorAtZero(taxBeforeCredits.minus(credits));
  const isRoundedToDollar = edition.roundToDollar ?? false;
  const amount = annualTax
    .dividedBy(periodsPerYear)
    .toDecimalPlaces(isRoundedToDollar ? 0 : 2, Decimal.ROUND_HALF_UP);

  return {
    periodWages,
    annualWages,
    isBelowLowIncomeLimit,
    allowanceCount,
    standardDeduction,
    ficaDeduction,
    federalTaxDeduction,
    allowanceExemption,
    annualTaxable,
    bracket,
    bracketTax,
    addedTax,
    credits,
    annualTax,
    isRoundedToDollar,
    amount,
  };
}
