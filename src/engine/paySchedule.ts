import {
  addDays,
  countDaysBetween,
  getDayOfMonth,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from './dates';
import type { JobTerms, PayFrequency } from './records';
import { getTermsOnDate, type Versioned } from './versions';

type PaySchedule = Pick<JobTerms, 'payFrequency' | 'anchorDate' | 'paydayOffsetDays'>;

export interface PeriodDates extends DateRange {
  payday: IsoDate;
}

export const PERIODS_PER_YEAR: Record<PayFrequency, number> = {
  weekly: 52,
  biweekly: 26,
  semimonthly: 24,
  monthly: 12,
};

export const MAX_PERIOD_DAYS = 31;
export const MAX_PAYDAY_OFFSET_DAYS = 14;

function getAnchoredRange(date: IsoDate, anchorDate: IsoDate, dayCount: number): DateRange {
  const periodIndex = Math.floor(countDaysBetween(anchorDate, date) / dayCount);
  const start = addDays(anchorDate, periodIndex * dayCount);
  return { start, end: addDays(start, dayCount - 1) };
}

function getHalfMonthRange(date: IsoDate): DateRange {
  const month = getMonthRange(date);
  return getDayOfMonth(date) <= 15
    ? { start: month.start, end: addDays(month.start, 14) }
    : { start: addDays(month.start, 15), end: month.end };
}

function getScheduledRange(schedule: PaySchedule, date: IsoDate): DateRange {
  switch (schedule.payFrequency) {
    case 'weekly':
      return getAnchoredRange(date, schedule.anchorDate, 7);
    case 'biweekly':
      return getAnchoredRange(date, schedule.anchorDate, 14);
    case 'semimonthly':
      return getHalfMonthRange(date);
    case 'monthly':
      return getMonthRange(date);
  }
}

/** Two anchor dates that are a whole number of periods apart describe the same schedule. */
function haveSameBoundaries(left: PaySchedule, right: PaySchedule): boolean {
  return (
    left.payFrequency === right.payFrequency &&
    getScheduledRange(left, left.anchorDate).start ===
      getScheduledRange(right, left.anchorDate).start
  );
}

/** Returns the pay period that contains `date`, truncated at any change of schedule. */
export function getPeriodDates(job: Versioned<PaySchedule>, date: IsoDate): PeriodDates {
  let { start, end } = getScheduledRange(getTermsOnDate<PaySchedule>(job, date), date);
  job.previousVersions.forEach((version, index) => {
    const endsInsidePeriod = start <= version.endDate && version.endDate < end;
    const nextVersion = job.previousVersions[index + 1] ?? job;
    if (!endsInsidePeriod || haveSameBoundaries(version, nextVersion)) return;
    if (version.endDate < date) start = addDays(version.endDate, 1);
    else end = version.endDate;
  });
  const { paydayOffsetDays } = getTermsOnDate<PaySchedule>(job, end);
  return { start, end, payday: addDays(end, paydayOffsetDays) };
}

export function usesAnchorDate(payFrequency: PayFrequency): boolean {
  return payFrequency === 'weekly' || payFrequency === 'biweekly';
}
