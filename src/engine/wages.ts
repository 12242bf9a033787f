import { Decimal } from 'decimal.js';

import { calculatePercentage, floorAtZero } from './money';
import type { JobTerms } from './records';

/** One period's tax bases and the pre-tax deductions, before capping, that produce them. */
export interface Wages {
  gross: Decimal;
  healthDeduction: Decimal;
  preTax: Decimal;
  retirementDeduction: Decimal;
  ficaWages: Decimal;
  taxableWages: Decimal;
}

export function calculateFicaWages(gross: Decimal, terms: JobTerms): Decimal {
  return floorAtZero(gross.minus(terms.healthPerPeriod));
}

export function calculateWages(gross: Decimal, terms: JobTerms): Wages {
  const healthDeduction = new Decimal(terms.healthPerPeriod);
  const preTax = new Decimal(terms.preTaxPerPeriod);
  const retirementDeduction = calculatePercentage(gross, terms.retirementPercent);
  const ficaWages = calculateFicaWages(gross, terms);
  const taxableWages = floorAtZero(ficaWages.minus(preTax).minus(retirementDeduction));
  return { gross, healthDeduction, preTax, retirementDeduction, ficaWages, taxableWages };
}
