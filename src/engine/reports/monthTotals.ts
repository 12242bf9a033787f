import type { Decimal } from 'decimal.js';

import { sumBy } from '../collections';
import type { DateRange } from '../dates';
import { sumAmounts } from '../money';
import { WITH_PLANNED, type PayCalculator } from '../payCalculator';
import type { Job } from '../records';
import { isPlanned, sumPaidMinutes } from '../shifts';
import { listWorkedPaychecks } from './periodEstimates';

export interface MonthlyNet {
  month: DateRange;
  total: Decimal;
  /** Only the jobs with nonzero net pay in the month. */
  jobs: { job: Job; net: Decimal }[];
}

interface CalendarTotals {
  workedMinutes: number;
  plannedMinutes: number;
  /** Includes planned shifts. */
  gross: Decimal;
}

/** Sums the worked-only net pay of the paychecks whose payday is in `month`. */
export function calculateMonthlyNet(
  calculators: readonly PayCalculator[],
  month: DateRange
): MonthlyNet {
  const jobs = calculators
    .map((calculator) => ({
      job: calculator.job,
      net: sumAmounts(listWorkedPaychecks([calculator], month).map(({ net }) => net)),
    }))
    .filter(({ net }) => !net.isZero());
  return { month, jobs, total: sumAmounts(jobs.map(({ net }) => net)) };
}

/** Sums the shifts that are dated in `month`. */
export function calculateCalendarTotals(
  calculators: readonly PayCalculator[],
  month: DateRange
): CalendarTotals {
  const earnings = calculators.map((calculator) => calculator.getEarnings(month, WITH_PLANNED));
  const shifts = calculators.flatMap((calculator) => calculator.getShifts(month));
  const plannedMinutes = sumPaidMinutes(shifts.filter(isPlanned));
  return {
    workedMinutes: sumBy(earnings, ({ paidMinutes }) => paidMinutes) - plannedMinutes,
    plannedMinutes,
    gross: sumAmounts(earnings.map(({ gross }) => gross)),
  };
}
