import type { Decimal } from 'decimal.js';

import {
  calculatePercentage,
  floorAtZero,
  roundToCents,
  sumAmounts,
  ZERO,
  type DecimalString,
} from '../money';
import type { TaxTerms } from '../records';
import type { Wages } from '../wages';
import { applyStateFormula, type StateFormulaResult } from './stateFormula';
import type { StateEdition } from './types';

export type StateWithholding = { amount: Decimal } & (
  | { method: 'noStateSelected' | 'noIncomeTax' }
  | { method: 'override'; percent: DecimalString }
  | { method: 'formula'; formula: StateFormulaResult }
);

export type LocalWithholding = { amount: Decimal } & (
  | { method: 'none' | 'noCountySelected' }
  | { method: 'localRate'; percent: DecimalString }
  | { method: 'county'; county: string; rate: DecimalString; annualTaxable: Decimal }
);

interface StateInput {
  /** Undefined when no state is selected or the state has no income tax. */
  edition: StateEdition | undefined;
  taxTerms: TaxTerms;
  wages: Wages;
  periodFederalTax: Decimal;
  periodsPerYear: number;
}

function calculateStateWages(wages: Wages, edition: StateEdition): Decimal {
  const exclusions = sumAmounts([
    wages.preTax,
    edition.taxesHealthPremiums ? ZERO : wages.healthDeduction,
    edition.taxesRetirementDeferrals ? ZERO : wages.retirementDeduction,
  ]);
  return floorAtZero(wages.gross.minus(exclusions));
}

function calculateStateWithholding(
  { taxTerms, wages }: StateInput,
  formula: StateFormulaResult | undefined
): StateWithholding {
  const percent = taxTerms.stateRateOverride;
  if (percent !== null) {
    return {
      method: 'override',
      percent,
      amount: calculatePercentage(wages.taxableWages, percent),
    };
  }
  if (formula) return { method: 'formula', formula, amount: formula.amount };
  return { method: taxTerms.stateCode === null ? 'noStateSelected' : 'noIncomeTax', amount: ZERO };
}

function calculateLocalWithholding(
  { edition, taxTerms, wages, periodsPerYear }: StateInput,
  formula: StateFormulaResult | undefined
): LocalWithholding {
  const { localTaxRate: percent, county } = taxTerms;
  if (percent !== null) {
    return { method: 'localRate', percent, amount: calculatePercentage(wages.ficaWages, percent) };
  }
  if (!formula || !edition?.countyRates) return { method: 'none', amount: ZERO };
  const rate = county && edition.countyRates[county];
  if (!rate) return { method: 'noCountySelected', amount: ZERO };
  const annualTaxable = formula.isBelowLowIncomeLimit ? ZERO : formula.annualTaxable;
  const amount = roundToCents(annualTaxable.times(rate).dividedBy(periodsPerYear));
  return { method: 'county', county, rate, annualTaxable, amount };
}

export function calculateStateAndLocalWithholding(input: StateInput): {
  state: StateWithholding;
  local: LocalWithholding;
} {
  const { edition, taxTerms, wages, periodFederalTax, periodsPerYear } = input;
  // County tax needs the formula's taxable amount even when `stateRateOverride` replaces its result.
  const formula =
    edition &&
    applyStateFormula({
      edition,
      taxTerms,
      periodWages: calculateStateWages(wages, edition),
      periodFederalTax,
      periodsPerYear,
    });
  return {
    state: calculateStateWithholding(input, formula),
    local: calculateLocalWithholding(input, formula),
  };
}
