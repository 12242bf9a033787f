import type { Decimal } from 'decimal.js';

import { addDays, getYear, getYearRange, isInRange, type DateRange } from './dates';
import { calculateEarnings, type Earnings } from './earnings';
import { getJobTerms } from './jobs';
import { memoizeByKey } from './memoize';
import { ZERO } from './money';
import { calculatePayPeriod, type PayPeriod } from './payPeriod';
import {
  getPeriodDates,
  MAX_PAYDAY_OFFSET_DAYS,
  MAX_PERIOD_DAYS,
  type PeriodDates,
} from './paySchedule';
import type { Job, Shift, TaxProfile } from './records';
import { isPlanned, isWorked, sliceShiftsByDate } from './shifts';
import { calculateFicaWages } from './wages';
import { expandToWorkweeks } from './workweeks';

export interface PayCalculatorInput {
  job: Job;
  /** The job's shifts of both statuses, in `compareShifts` order. */
  sortedShifts: readonly Shift[];
  taxProfile: TaxProfile;
  weekStart: number;
}

interface CalculationOptions {
  includesPlanned: boolean;
}

export const WORKED_ONLY: CalculationOptions = { includesPlanned: false };
export const WITH_PLANNED: CalculationOptions = { includesPlanned: true };

/** Calculates one job's periods on demand and caches them, so one period costs at most a year of history. */
export interface PayCalculator extends PayCalculatorInput {
  /** Lists the periods that have a shift of either status, oldest first, without calculating pay. */
  listPeriodDates(paydayRange?: DateRange): PeriodDates[];
  getShifts(range: DateRange): Shift[];
  /** `range` need not be a pay period. */
  getEarnings(range: DateRange, options: CalculationOptions): Earnings;
  /** Returns the worked FICA wages of earlier periods in the same tax year. */
  getYearToDateWages(dates: PeriodDates): Decimal;
  /** A period without counted shifts is all zeros. */
  getPayPeriod(dates: PeriodDates, options: CalculationOptions): PayPeriod;
}

function getRangeKey(range: DateRange): string {
  return `${range.start}/${range.end}`;
}

function memoizeByRangeAndOptions<Range extends DateRange, Value>(
  calculateValue: (range: Range, includesPlanned: boolean) => Value
): (range: Range, options: CalculationOptions) => Value {
  const getWorkedOnly = memoizeByKey(getRangeKey, (range: Range) => calculateValue(range, false));
  const getWithPlanned = memoizeByKey(getRangeKey, (range: Range) => calculateValue(range, true));
  return (range, options) =>
    options.includesPlanned ? getWithPlanned(range) : getWorkedOnly(range);
}

function listPeriodsOfShifts(job: Job, sortedShifts: readonly Shift[]): PeriodDates[] {
  const periods: PeriodDates[] = [];
  let lastPeriod: PeriodDates | undefined;
  for (const shift of sortedShifts) {
    if (lastPeriod && shift.date <= lastPeriod.end) continue;
    lastPeriod = getPeriodDates(job, shift.date);
    periods.push(lastPeriod);
  }
  return periods;
}

export function createPayCalculator(input: PayCalculatorInput): PayCalculator {
  const { job, sortedShifts, taxProfile, weekStart } = input;

  function getShifts(range: DateRange): Shift[] {
    return sliceShiftsByDate(sortedShifts, range);
  }

  function listPeriodDates(paydayRange?: DateRange): PeriodDates[] {
    if (!paydayRange) return listPeriodsOfShifts(job, sortedShifts);
    const start = addDays(paydayRange.start, -(MAX_PERIOD_DAYS + MAX_PAYDAY_OFFSET_DAYS));
    const candidates = listPeriodsOfShifts(job, getShifts({ start, end: paydayRange.end }));
    return candidates.filter(({ payday }) => isInRange(payday, paydayRange));
  }

  function getWorkweekShifts(range: DateRange): Shift[] {
    return getShifts(expandToWorkweeks(job, range, weekStart));
  }

  const getEarnings = memoizeByRangeAndOptions((range: DateRange, includesPlanned): Earnings => {
    const shifts = getWorkweekShifts(range);
    if (includesPlanned && !shifts.some(isPlanned)) {
      return getEarnings(range, WORKED_ONLY);
    }
    const workweekShifts = includesPlanned ? shifts : shifts.filter(isWorked);
    return calculateEarnings({ job, range, workweekShifts, weekStart });
  });

  const listPeriodsOfTaxYear = memoizeByKey(String, (taxYear: number) =>
    listPeriodDates(getYearRange(taxYear))
  );

  const getYearToDateWages = memoizeByKey(getRangeKey, (dates: PeriodDates): Decimal => {
    const periods = listPeriodsOfTaxYear(getYear(dates.payday));
    const previous = periods.findLast(({ start }) => start < dates.start);
    if (!previous) return ZERO;
    const { gross } = getEarnings(previous, WORKED_ONLY);
    const previousWages = calculateFicaWages(gross, getJobTerms(job, previous.end));
    return getYearToDateWages(previous).plus(previousWages);
  });

  const getPayPeriod = memoizeByRangeAndOptions(
    (dates: PeriodDates, includesPlanned): PayPeriod => {
      if (includesPlanned && !getWorkweekShifts(dates).some(isPlanned)) {
        return { ...getPayPeriod(dates, WORKED_ONLY), includesPlanned };
      }
      const earnings = getEarnings(dates, { includesPlanned });
      const yearToDateWages = getYearToDateWages(dates);
      return calculatePayPeriod({
        job,
        taxProfile,
        dates,
        earnings,
        yearToDateWages,
        includesPlanned,
      });
    }
  );

  return { ...input, listPeriodDates, getShifts, getEarnings, getYearToDateWages, getPayPeriod };
}
