// Every difference in this module is the pay stub's value minus the estimate.
import { Decimal } from 'decimal.js';

import type { Earnings } from '../earnings';
import { roundToCents, sumAmounts, ZERO } from '../money';
import { calculateHourlyPay } from '../rates';

export const MATCH_TOLERANCE_DOLLARS = 1;

/** Stubs round hours to as little as one decimal place, which is an error of up to 3 minutes. */
const HOURS_TOLERANCE_MINUTES = 3;

/** The least share of additional gross pay that is assumed to reach net pay. */
const MIN_NET_SHARE = 0.4;

export type PayStubFinding =
  | { cause: 'match' | 'deductions' | 'grossUnknown' }
  | { cause: 'hours'; minuteDifference: number; explainsAll: boolean }
  | { cause: 'hoursUnknown'; equalsOvertimePremium: boolean }
  | { cause: 'overtimeAtRegularRate'; missingPremium: Decimal; hoursDiffer: boolean }
  | { cause: 'overtimeOrRate' | 'otherEarnings' }
  | { cause: 'rate'; loggedRate: Decimal; impliedRate: Decimal };

export interface PayStubDifferences {
  net: Decimal;
  gross: Decimal | null;
  minutes: number | null;
}

export function isWithinTolerance(difference: Decimal): boolean {
  return difference.abs().lessThanOrEqualTo(MATCH_TOLERANCE_DOLLARS);
}

/** The bounds may be in either order. */
export function isBetween(amount: Decimal, firstBound: Decimal, secondBound: Decimal): boolean {
  const nearestAmount = amount.clampedTo(
    Decimal.min(firstBound, secondBound),
    Decimal.max(firstBound, secondBound)
  );
  return isWithinTolerance(amount.minus(nearestAmount));
}

function calculateOvertimePremium({ lines }: Earnings): Decimal {
  const segments = lines.flatMap((line) => line.segments);
  return sumAmounts(
    segments.map(({ rate, minutes, rateDetail }) =>
      rateDetail ? calculateHourlyPay(rate.minus(rateDetail.shiftRate), minutes) : 0
    )
  );
}

/** Returns the hourly rate when all of gross is proportional to that one rate. */
function findSingleRate({ lines, gross, bonus, paycheckTips, cashTips }: Earnings): Decimal | null {
  if (gross.isZero() || !sumAmounts([bonus, paycheckTips, cashTips]).isZero()) return null;
  const rates = lines.map(({ rate, segments }) => segments[0].rateDetail?.regularRate ?? rate);
  return rates.every((rate) => rate.equals(rates[0])) ? rates[0] : null;
}

/** Returns the least and the greatest pay that `minutes` can represent, with the sign of `minutes`. */
function calculatePayBounds(
  { lines, paidMinutes }: Earnings,
  minutes: number
): { atLowestRate: Decimal; atHighestRate: Decimal } {
  const rates = lines.length > 0 ? lines.map(({ rate }) => rate) : [ZERO];
  const lowestRate = Decimal.min(...rates);
  const atHighestRate = calculateHourlyPay(Decimal.max(...rates), minutes);
  // Missing hours cannot cost so much that the remaining ones fall below the lowest rate.
  const largestLoss = calculateHourlyPay(lowestRate, paidMinutes + minutes).minus(
    sumAmounts(lines.map(({ amount }) => amount))
  );
  return {
    atLowestRate: calculateHourlyPay(lowestRate, minutes),
    atHighestRate: Decimal.max(atHighestRate, largestLoss),
  };
}

function findCauseWithoutGross(
  earnings: Earnings,
  { net, minutes }: PayStubDifferences
): PayStubFinding {
  if (minutes === null || Math.abs(minutes) <= HOURS_TOLERANCE_MINUTES) {
    return { cause: isWithinTolerance(net) ? 'match' : 'grossUnknown' };
  }
  const { atLowestRate, atHighestRate } = calculatePayBounds(earnings, minutes);
  return {
    cause: 'hours',
    minuteDifference: minutes,
    explainsAll: isBetween(net, atLowestRate.times(MIN_NET_SHARE), atHighestRate),
  };
}

function findCauseOfGrossDifference(
  earnings: Earnings,
  gross: Decimal,
  minutes: number | null
): PayStubFinding {
  const premium = calculateOvertimePremium(earnings);
  if (minutes === null) {
    return { cause: 'hoursUnknown', equalsOvertimePremium: isWithinTolerance(gross.plus(premium)) };
  }

  const hoursDiffer = Math.abs(minutes) > HOURS_TOLERANCE_MINUTES;
  const { atLowestRate, atHighestRate } = calculatePayBounds(earnings, minutes);
  if (isBetween(gross, atLowestRate, atHighestRate)) {
    return { cause: 'hours', minuteDifference: minutes, explainsAll: true };
  }

  const unexplainedGross = gross.minus(atLowestRate);
  if (isWithinTolerance(unexplainedGross.plus(premium))) {
    return { cause: 'overtimeAtRegularRate', missingPremium: premium, hoursDiffer };
  }
  if (hoursDiffer) return { cause: 'hours', minuteDifference: minutes, explainsAll: false };
  if (isBetween(unexplainedGross, premium.negated(), ZERO)) return { cause: 'overtimeOrRate' };

  const loggedRate = findSingleRate(earnings);
  if (!loggedRate) return { cause: 'otherEarnings' };
  const impliedRate = roundToCents(
    loggedRate.times(earnings.gross.plus(unexplainedGross)).dividedBy(earnings.gross)
  );
  return { cause: 'rate', loggedRate, impliedRate };
}

export function findCause(earnings: Earnings, differences: PayStubDifferences): PayStubFinding {
  const { net, gross, minutes } = differences;
  if (gross === null) return findCauseWithoutGross(earnings, differences);
  if (isWithinTolerance(gross)) return { cause: isWithinTolerance(net) ? 'match' : 'deductions' };
  return findCauseOfGrossDifference(earnings, gross, minutes);
}
