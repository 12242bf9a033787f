import type { Decimal } from 'decimal.js';

import { compareStrings, sumBy } from '../collections';
import { SUPPORTED_DATES, type DateRange, type IsoDate } from '../dates';
import { sumAmounts } from '../money';
import { WITH_PLANNED, WORKED_ONLY, type PayCalculator } from '../payCalculator';
import type { PayPeriod } from '../payPeriod';
import { getPeriodDates, type PeriodDates } from '../paySchedule';
import type { Job } from '../records';
import { isWorked } from '../shifts';

/** Identifies a period whose pay has not been calculated yet. */
export interface PeriodReference {
  calculator: PayCalculator;
  dates: PeriodDates;
}

/** One period under both calculations. */
export interface PeriodEstimate {
  job: Job;
  dates: PeriodDates;
  worked: PayPeriod;
  withPlanned: PayPeriod;
  /** `withPlanned` for a period that has only planned shifts, and otherwise `worked`. */
  primary: PayPeriod;
  workedMinutes: number;
  plannedMinutes: number;
}

export interface EstimateTotals {
  workedMinutes: number;
  plannedMinutes: number;
  gross: Decimal;
  net: Decimal;
  netWithPlanned: Decimal;
}

export interface NextPaycheck extends EstimateTotals {
  payday: IsoDate;
  /** One for each job that pays on `payday`. */
  estimates: PeriodEstimate[];
}

/** Lists the periods that have shifts, by ascending payday. */
export function listPeriodReferences(
  calculators: readonly PayCalculator[],
  paydayRange?: DateRange
): PeriodReference[] {
  return calculators
    .flatMap((calculator) =>
      calculator.listPeriodDates(paydayRange).map((dates) => ({ calculator, dates }))
    )
    .sort((left, right) => compareStrings(left.dates.payday, right.dates.payday));
}

export function estimatePeriod({ calculator, dates }: PeriodReference): PeriodEstimate {
  const worked = calculator.getPayPeriod(dates, WORKED_ONLY);
  const withPlanned = calculator.getPayPeriod(dates, WITH_PLANNED);
  const workedMinutes = worked.earnings.paidMinutes;
  const plannedMinutes = withPlanned.earnings.paidMinutes - workedMinutes;
  const primary = workedMinutes === 0 && plannedMinutes > 0 ? withPlanned : worked;
  return {
    job: calculator.job,
    dates,
    worked,
    withPlanned,
    primary,
    workedMinutes,
    plannedMinutes,
  };
}

export function estimatePeriodOfDate(calculator: PayCalculator, date: IsoDate): PeriodEstimate {
  return estimatePeriod({ calculator, dates: getPeriodDates(calculator.job, date) });
}

export function sumEstimates(estimates: readonly PeriodEstimate[]): EstimateTotals {
  return {
    workedMinutes: sumBy(estimates, (estimate) => estimate.workedMinutes),
    plannedMinutes: sumBy(estimates, (estimate) => estimate.plannedMinutes),
    gross: sumAmounts(estimates.map(({ worked }) => worked.gross)),
    net: sumAmounts(estimates.map(({ worked }) => worked.net)),
    netWithPlanned: sumAmounts(estimates.map(({ withPlanned }) => withPlanned.net)),
  };
}

export function listUnpaidPeriods(
  calculators: readonly PayCalculator[],
  today: IsoDate
): PeriodReference[] {
  return listPeriodReferences(calculators, { start: today, end: SUPPORTED_DATES.end });
}

/** `unpaidPeriods` must be in ascending payday order. */
export function findNextPaycheck(unpaidPeriods: readonly PeriodReference[]): NextPaycheck | null {
  if (unpaidPeriods.length === 0) return null;
  const { payday } = unpaidPeriods[0].dates;
  const estimates = unpaidPeriods
    .filter(({ dates }) => dates.payday === payday)
    .map(estimatePeriod);
  return { payday, estimates, ...sumEstimates(estimates) };
}

/** Returns the worked-only paychecks whose payday is within `paydayRange`, by ascending payday. */
export function listWorkedPaychecks(
  calculators: readonly PayCalculator[],
  paydayRange: DateRange
): PayPeriod[] {
  return listPeriodReferences(calculators, paydayRange)
    .map(({ calculator, dates }) => calculator.getPayPeriod(dates, WORKED_ONLY))
    .filter(({ earnings }) => earnings.paidMinutes > 0);
}

/** Returns the range from the first to the last payday of a worked shift, extended to `today`. */
export function getWorkedPaydayRange(
  calculators: readonly PayCalculator[],
  today: IsoDate
): DateRange {
  const paydays = calculators.flatMap(({ job, sortedShifts }) =>
    [sortedShifts.find(isWorked), sortedShifts.findLast(isWorked)]
      .filter((shift) => shift !== undefined)
      .map((shift) => getPeriodDates(job, shift.date).payday)
  );
  const dates = [today, ...paydays].sort();
  return { start: dates[0], end: dates[dates.length - 1] };
}
