// Taxes on FICA wages: Social Security, Medicare and the state payroll taxes.
import { Decimal } from 'decimal.js';

import { floorAtZero, roundToCents, type DecimalString } from '../money';
import { PERIODS_PER_YEAR } from '../paySchedule';
import type { FicaTable, PayrollTaxRule } from './types';

interface FicaWages {
  ficaWages: Decimal;
  /** The job's worked FICA wages in earlier periods of the same tax year. */
  yearToDateWages: Decimal;
}

export interface SocialSecurityTax {
  /** The FICA wages below the wage base. */
  taxedWages: Decimal;
  amount: Decimal;
}

export interface MedicareTax {
  /** The FICA wages above the Additional Medicare threshold. */
  additionalWages: Decimal;
  amount: Decimal;
}

export interface StatePayrollTax {
  rule: PayrollTaxRule;
  /** The FICA wages below `rule.wageBase`. */
  taxedWages: Decimal;
  /** True when `rule.annualCap` or `rule.weeklyCap` reduced the amount. */
  isCapped: boolean;
  amount: Decimal;
}

function getWagesBelowLimit(wages: FicaWages, annualLimit: DecimalString): Decimal {
  const remainingLimit = floorAtZero(Decimal.sub(annualLimit, wages.yearToDateWages));
  return Decimal.min(wages.ficaWages, remainingLimit);
}

export function calculateSocialSecurity(wages: FicaWages, fica: FicaTable): SocialSecurityTax {
  const taxedWages = getWagesBelowLimit(wages, fica.ssWageBase);
  return { taxedWages, amount: roundToCents(taxedWages.times(fica.ssRate)) };
}

export function calculateMedicare(wages: FicaWages, fica: FicaTable): MedicareTax {
  const { ficaWages } = wages;
  const additionalWages = ficaWages.minus(getWagesBelowLimit(wages, fica.addlMedicareThreshold));
  const tax = ficaWages.times(fica.medicareRate).plus(additionalWages.times(fica.addlMedicareRate));
  return { additionalWages, amount: roundToCents(tax) };
}

function getPeriodCap(
  rule: PayrollTaxRule,
  wages: FicaWages,
  periodsPerYear: number
): Decimal | null {
  if (rule.annualCap) {
    return floorAtZero(Decimal.sub(rule.annualCap, wages.yearToDateWages.times(rule.rate)));
  }
  if (rule.weeklyCap) {
    return Decimal.mul(rule.weeklyCap, PERIODS_PER_YEAR.weekly).dividedBy(periodsPerYear);
  }
  return null;
}

export function calculateStatePayrollTax(
  wages: FicaWages,
  rule: PayrollTaxRule,
  periodsPerYear: number
): StatePayrollTax {
  const taxedWages = rule.wageBase ? getWagesBelowLimit(wages, rule.wageBase) : wages.ficaWages;
  const uncappedTax = taxedWages.times(rule.rate);
  const cap = getPeriodCap(rule, wages, periodsPerYear);
  const isCapped = cap !== null && cap.lessThan(uncappedTax);
  return { rule, taxedWages, isCapped, amount: roundToCents(isCapped ? cap : uncappedTax) };
}
