import { addDays, countDaysBetween, isInRange, type IsoDate } from '../dates';
import {
  getPeriodDates,
  MAX_PAYDAY_OFFSET_DAYS,
  MAX_PERIOD_DAYS,
  type PeriodDates,
} from '../paySchedule';
import type { Job, PayStub } from '../records';

/** Half of the longest gap between two paydays. */
const MAX_DISTANCE_DAYS = Math.ceil((MAX_PERIOD_DAYS + MAX_PAYDAY_OFFSET_DAYS) / 2);

function findPeriodWithNearestPayday(job: Job, date: IsoDate): PeriodDates {
  function getDistance({ payday }: PeriodDates): number {
    return Math.abs(countDaysBetween(payday, date));
  }

  let period = getPeriodDates(job, addDays(date, -(MAX_DISTANCE_DAYS + MAX_PAYDAY_OFFSET_DAYS)));
  let nearestPeriod = period;
  while (period.end <= date && nearestPeriod.payday !== date) {
    period = getPeriodDates(job, addDays(period.end, 1));
    if (getDistance(period) < getDistance(nearestPeriod)) nearestPeriod = period;
  }
  return nearestPeriod;
}

/**
 * A stub belongs to the period with the nearest payday, so it stays reachable after a change of
 * pay schedule. Such a change can leave one period with several stubs.
 */
export function findPeriodStubs(
  job: Job,
  dates: PeriodDates,
  payStubs: readonly PayStub[]
): PayStub[] {
  const candidateRange = {
    start: addDays(dates.payday, -MAX_DISTANCE_DAYS),
    end: addDays(dates.payday, MAX_DISTANCE_DAYS),
  };
  return payStubs.filter(
    (stub) =>
      stub.jobId === job.id &&
      isInRange(stub.payday, candidateRange) &&
      findPeriodWithNearestPayday(job, stub.payday).start === dates.start
  );
}
