import { Decimal } from 'decimal.js';

import { MINUTES_PER_HOUR } from './dates';
import { memoizeByKey } from './memoize';
import { roundToCents, sumAmounts, type DecimalString } from './money';
import type { AllocatedShift } from './overtime';
import type { JobTerms } from './records';
import { getPaidMinutes, isPaidLeave, sumPaidMinutes } from './shifts';

type RateSource = Pick<AllocatedShift, 'pay' | 'terms'>;

function getBaseRate({ pay, terms }: RateSource): DecimalString {
  return pay.hourlyRateOverride ?? terms.hourlyRate;
}

/** Memoized because thousands of shifts share a few rates and parsing a decimal is slow. */
export const getShiftRate = memoizeByKey<RateSource, Decimal>(
  (source) => `${getBaseRate(source)}+${source.pay.differentialPerHour}`,
  (source) => new Decimal(getBaseRate(source)).plus(source.pay.differentialPerHour)
);

/** Divides last: 242 minutes at 15.15 is 61.11, whereas dividing first gives 61.10. */
export function calculateHourlyPay(rate: Decimal, minutes: number): Decimal {
  return roundToCents(rate.times(minutes).dividedBy(MINUTES_PER_HOUR));
}

/** The weighted average rate of 29 CFR 778.115. `workweek` must hold a shift that is not leave. */
export function calculateRegularRate(workweek: readonly AllocatedShift[]): Decimal {
  const workShifts = workweek.filter(({ shift }) => !isPaidLeave(shift));
  const weightedRates = workShifts.map((allocated) =>
    Decimal.max(getShiftRate(allocated), allocated.terms.tippedMinimumWage ?? 0).times(
      getPaidMinutes(allocated.shift)
    )
  );
  const bonuses = sumAmounts(workShifts.map(({ pay }) => pay.bonus));
  return sumAmounts(weightedRates)
    .plus(bonuses.times(MINUTES_PER_HOUR))
    .dividedBy(sumPaidMinutes(workShifts.map(({ shift }) => shift)))
    .toDecimalPlaces(4, Decimal.ROUND_HALF_UP);
}

export function getOvertimeMultiplier(terms: JobTerms, type: 'overtime' | 'doubleTime'): Decimal {
  return type === 'overtime' ? new Decimal(terms.otMultiplier) : Decimal.max(2, terms.otMultiplier);
}
