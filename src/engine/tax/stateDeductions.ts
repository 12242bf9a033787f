// Step 3 of the state formula in docs/tax-tables.md. All amounts are annual.
import { Decimal } from 'decimal.js';

import { sumAmounts, ZERO } from '../money';
import { getStepValue } from './brackets';
import type { StateSchedule } from './types';

const COMBINED_FICA_RATE = '0.0765';

function calculatePhasedDeduction(schedule: StateSchedule, annualWages: Decimal): Decimal {
  const deduction = new Decimal(schedule.standardDeduction);
  if (!schedule.deductionPhaseOut) return deduction;
  const { start, end } = schedule.deductionPhaseOut;
  const remainingShare = Decimal.sub(end, annualWages).dividedBy(Decimal.sub(end, start));
  return deduction.times(remainingShare.clampedTo(0, 1));
}

/** Sums the fixed, stepped and percentage forms of the standard deduction. */
export function calculateStandardDeduction(
  schedule: StateSchedule,
  annualWages: Decimal,
  allowanceCount: number
): Decimal {
  const { percentDeduction } = schedule;
  return sumAmounts([
    calculatePhasedDeduction(schedule, annualWages),
    getStepValue(schedule.deductionSteps, annualWages),
    percentDeduction && allowanceCount > 0
      ? Decimal.min(annualWages.times(percentDeduction.rate), percentDeduction.cap)
      : ZERO,
  ]);
}

export function calculateFicaDeduction(schedule: StateSchedule, annualWages: Decimal): Decimal {
  if (!schedule.ficaDeductionCap) return ZERO;
  return Decimal.min(annualWages.times(COMBINED_FICA_RATE), schedule.ficaDeductionCap);
}

export function calculateFederalTaxDeduction(
  schedule: StateSchedule,
  annualWages: Decimal,
  annualFederalTax: Decimal
): Decimal {
  if (!schedule.deductsFederalTax) return ZERO;
  if (!schedule.federalTaxCapSteps) return annualFederalTax;
  return Decimal.min(annualFederalTax, getStepValue(schedule.federalTaxCapSteps, annualWages));
}

export function calculateAllowanceExemption(
  schedule: StateSchedule,
  annualWages: Decimal,
  allowanceCount: number
): Decimal {
  const exemption = schedule.exemptionPerAllowanceSteps
    ? getStepValue(schedule.exemptionPerAllowanceSteps, annualWages)
    : new Decimal(schedule.exemptionPerAllowance);
  if (!schedule.firstAllowances) return exemption.times(allowanceCount);
  const firstCount = Math.min(allowanceCount, schedule.firstAllowances.count);
  return Decimal.mul(schedule.firstAllowances.exemption, firstCount).plus(
    exemption.times(allowanceCount - firstCount)
  );
}
