import { Decimal } from 'decimal.js';

import { sumBy } from '../collections';
import type { Earnings } from '../earnings';
import { roundToCents, sumAmounts } from '../money';
import type { PayPeriod } from '../paycheck';
import { calculateHourlyPay } from '../rates';
import type { PayStub } from '../records';

const MATCH_TOLERANCE_DOLLARS = 1;

/** Stubs round hours to as little as one decimal place, which is an error of up to 3 minutes. */
const HOURS_TOLERANCE_MINUTES = 3;

export type StubFinding =
  | { cause: 'match' | 'deductions' | 'grossUnknown' }
  | { cause: 'hoursUnknown' | 'otherEarnings'; grossDifference: Decimal }
  | { cause: 'hours'; stubMinutes: number; minuteDifference: number; explainsAll: boolean }
  | { cause: 'overtimeAtRegularRate'; missingPremium: Decimal }
  | { cause: 'rate'; loggedRate: Decimal; impliedRate: Decimal };

export interface StubCheck {
  stubNet: Decimal;
  /** Each difference is the stub's value minus the estimate. */
  netDifference: Decimal;
  finding: StubFinding;
}

function isWithinTolerance(difference: Decimal): boolean {
  return difference.abs().lessThanOrEqualTo(MATCH_TOLERANCE_DOLLARS);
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
function findSingleRate({ lines, bonus, paycheckTips, cashTips }: Earnings): Decimal | null {
  if (lines.length === 0 || !sumAmounts([bonus, paycheckTips, cashTips]).isZero()) return null;
  const rates = lines.map(({ rate, segments }) => segments[0].rateDetail?.regularRate ?? rate);
  return rates.every((rate) => rate.equals(rates[0])) ? rates[0] : null;
}

/** Returns null when the hours and the pay differ in opposite directions. */
function explainByHours(
  earnings: Earnings,
  stubMinutes: number,
  payDifference: Decimal
): StubFinding | null {
  const minuteDifference = stubMinutes - earnings.paidMinutes;
  if (minuteDifference < 0 !== payDifference.isNegative()) return null;
  const highestRate = Decimal.max(0, ...earnings.lines.map((line) => line.rate));
  const maxExplainedPay = calculateHourlyPay(highestRate, Math.abs(minuteDifference));
  const explainsAll = payDifference
    .abs()
    .minus(maxExplainedPay)
    .lessThanOrEqualTo(MATCH_TOLERANCE_DOLLARS);
  return { cause: 'hours', stubMinutes, minuteDifference, explainsAll };
}

function findCause(
  earnings: Earnings,
  netDifference: Decimal,
  stubGross: Decimal | null,
  stubMinutes: number | null
): StubFinding {
  if (isWithinTolerance(netDifference)) return { cause: 'match' };

  const grossDifference = stubGross?.minus(earnings.gross);
  if (grossDifference && isWithinTolerance(grossDifference)) return { cause: 'deductions' };

  const hoursDiffer =
    stubMinutes !== null && Math.abs(stubMinutes - earnings.paidMinutes) > HOURS_TOLERANCE_MINUTES;
  const hoursFinding =
    hoursDiffer && explainByHours(earnings, stubMinutes, grossDifference ?? netDifference);
  if (hoursFinding) return hoursFinding;
  if (!stubGross || !grossDifference) return { cause: 'grossUnknown' };

  const missingPremium = calculateOvertimePremium(earnings);
  if (!hoursDiffer && isWithinTolerance(grossDifference.plus(missingPremium))) {
    return { cause: 'overtimeAtRegularRate', missingPremium };
  }
  if (stubMinutes === null) return { cause: 'hoursUnknown', grossDifference };

  const loggedRate = hoursDiffer ? null : findSingleRate(earnings);
  if (!loggedRate || earnings.gross.isZero()) return { cause: 'otherEarnings', grossDifference };
  const impliedRate = roundToCents(loggedRate.times(stubGross).dividedBy(earnings.gross));
  return { cause: 'rate', loggedRate, impliedRate };
}

/** Compares the total of `stubs` with a worked-only paycheck. Returns null without stubs. */
export function checkPayStubs(paycheck: PayPeriod, stubs: readonly PayStub[]): StubCheck | null {
  if (stubs.length === 0) return null;
  const stubNet = sumAmounts(stubs.map(({ net }) => net));
  const hasGross = stubs.every(({ gross }) => gross !== null);
  const hasMinutes = stubs.every(({ paidMinutes }) => paidMinutes !== null);
  const stubGross = hasGross ? sumAmounts(stubs.map(({ gross }) => gross ?? 0)) : null;
  const stubMinutes = hasMinutes ? sumBy(stubs, ({ paidMinutes }) => paidMinutes ?? 0) : null;
  const netDifference = stubNet.minus(paycheck.net);
  return {
    stubNet,
    netDifference,
    finding: findCause(paycheck.earnings, netDifference, stubGross, stubMinutes),
  };
}
