import { addDays, countDaysBetween, isInRange, type DateRange, type IsoDate } from '../dates';
import type { PayPeriod } from '../payPeriod';
import type { PayStub } from '../records';

/** The date least likely to move to another period when the anchor date is corrected. */
export function getMiddleDate({ start, end }: DateRange): IsoDate {
  return addDays(start, Math.floor(countDaysBetween(start, end) / 2));
}

/** A change to a longer pay frequency can leave one period with several stubs. */
export function findPeriodPayStubs(period: PayPeriod, payStubs: readonly PayStub[]): PayStub[] {
  return payStubs.filter(
    (stub) => stub.jobId === period.jobId && isInRange(stub.periodDate, period)
  );
}
