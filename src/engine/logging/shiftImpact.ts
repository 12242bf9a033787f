import { Decimal } from 'decimal.js';

import { sumBy } from '../collections';
import { sumAmounts } from '../money';
import { createPayCalculator, type PayCalculator } from '../payCalculator';
import { calculatePayPeriod, type PayPeriod } from '../payPeriod';
import { getPeriodDates, type PeriodDates } from '../paySchedule';
import type { Shift } from '../records';
import { compareShifts, isPlanned } from '../shifts';
import { expandToWorkweeks, getWorkweekRange } from '../workweeks';

export interface ShiftImpact {
  gross: Decimal;
  /** Negative when the tax on the shift's cash tips exceeds its other pay. */
  net: Decimal;
  overtimeMinutes: number;
}

/** A shift can cause overtime later in its workweek, which can be in the next period. */
function listAffectedPeriods({ job, weekStart }: PayCalculator, shift: Shift): PeriodDates[] {
  const ownPeriod = getPeriodDates(job, shift.date);
  const workweekEnd = getWorkweekRange(job, shift.date, weekStart).end;
  return workweekEnd > ownPeriod.end ? [ownPeriod, getPeriodDates(job, workweekEnd)] : [ownPeriod];
}

/**
 * Returns the difference between the job's pay with `draft` and without it. Planned shifts are
 * counted only when `draft` is planned.
 */
export function calculateShiftImpact(calculator: PayCalculator, draft: Shift): ShiftImpact {
  const { job, weekStart } = calculator;

  function calculateWithShifts(dates: PeriodDates, addedShifts: Shift[]): PayPeriod {
    const sortedShifts = calculator
      .getShifts(expandToWorkweeks(job, dates, weekStart))
      .filter((shift) => shift.id !== draft.id)
      .concat(addedShifts)
      .sort(compareShifts);
    const includesPlanned = isPlanned(draft);
    const earnings = createPayCalculator({ ...calculator, sortedShifts }).getEarnings(dates, {
      includesPlanned,
    });
    // The stored calculator supplies the year to date, which it has usually cached.
    const yearToDateWages = calculator.getYearToDateWages(dates);
    return calculatePayPeriod({ ...calculator, dates, earnings, yearToDateWages, includesPlanned });
  }

  const comparisons = listAffectedPeriods(calculator, draft).map((dates) => ({
    before: calculateWithShifts(dates, []),
    after: calculateWithShifts(dates, [draft]),
  }));

  function sumDifferences(field: 'gross' | 'net'): Decimal {
    return sumAmounts(
      comparisons.map(({ before, after }) => Decimal.sub(after[field], before[field]))
    );
  }

  return {
    gross: sumDifferences('gross'),
    net: sumDifferences('net'),
    overtimeMinutes: sumBy(
      comparisons,
      ({ before, after }) => after.earnings.overtimeMinutes - before.earnings.overtimeMinutes
    ),
  };
}
