import type { Decimal } from 'decimal.js';

import { sumBy } from './collections';
import { isInRange, type DateRange } from './dates';
import { ZERO } from './money';
import { countMinutesOverThreshold, WEEKLY_THRESHOLD_HOURS, type AllocatedShift } from './overtime';
import { calculateHourlyPay, calculateRegularRate } from './rates';
import { getPaidMinutes, isPaidLeave } from './shifts';

function countPremiumMinutes(allocated: AllocatedShift): number {
  if (allocated.pay.payType === 'premium') return allocated.baseMinutes;
  const hasOvertimePremium = Number(allocated.terms.otMultiplier) > 1;
  return allocated.doubleTimeMinutes + (hasOvertimePremium ? allocated.overtimeMinutes : 0);
}

/**
 * Returns the part of one workweek's pay, dated within `range`, that qualifies for the federal
 * overtime deduction: half the regular rate for each hour worked past 40, up to the number of hours
 * that were paid at a premium.
 */
export function calculateQualifiedOvertime(
  workweek: readonly AllocatedShift[],
  range: DateRange
): Decimal {
  let remainingPremiumMinutes = sumBy(workweek, countPremiumMinutes);
  let weekMinutes = 0;
  let minutesInRange = 0;
  for (const { shift } of workweek) {
    if (isPaidLeave(shift)) continue;
    const minutes = getPaidMinutes(shift);
    const excessMinutes = countMinutesOverThreshold(weekMinutes, minutes, WEEKLY_THRESHOLD_HOURS);
    const qualifiedMinutes = Math.min(excessMinutes, remainingPremiumMinutes);
    weekMinutes += minutes;
    remainingPremiumMinutes -= qualifiedMinutes;
    if (isInRange(shift.date, range)) minutesInRange += qualifiedMinutes;
  }
  if (minutesInRange === 0) return ZERO;
  return calculateHourlyPay(calculateRegularRate(workweek).dividedBy(2), minutesInRange);
}
