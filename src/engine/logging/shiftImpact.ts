import { Decimal } from 'decimal.js';

import { sumBy } from '../collections';
import { calculateEarnings } from '../earnings';
import { sumAmounts } from '../money';
import type { PayCalculator } from '../payCalculator';
import { calculatePayPeriod, type PayPeriod } from '../paycheck';
import { getPeriodDates, type PeriodDates } from '../paySchedule';
import type { Shift } from '../records';
import { compareShifts, isPlanned, isWorked } from '../shifts';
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
  const { job, taxProfile, weekStart } = calculator;
  const includesPlanned = isPlanned(draft);

  function calculateWithShifts(dates: PeriodDates, addedShifts: Shift[]): PayPeriod {
    const workweekShifts = calculator
      .getShifts(expandToWorkweeks(job, dates, weekStart))
      .filter((shift) => shift.id !== draft.id && (includesPlanned || isWorked(shift)))
      .concat(addedShifts)
      .sort(compareShifts);
    const earnings = calculateEarnings({ job, range: dates, workweekShifts, weekStart });
    const yearToDateWages = calculator.getYearToDateWages(dates);
    return calculatePayPeriod({
      job,
      taxProfile,
      dates,
      earnings,
      yearToDateWages,
      includesPlanned,
    });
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
