import type { Decimal } from 'decimal.js';

import { isInRange, type DateRange } from './dates';
import {
  groupIntoLines,
  isOvertimeLine,
  listSegments,
  sumMinutes,
  type EarningsLine,
} from './earningsLines';
import { sumAmounts } from './money';
import { allocateOvertime } from './overtime';
import { calculateQualifiedOvertime } from './qualifiedOvertime';
import type { Job, Shift } from './records';
import { getShiftPay } from './shifts';
import { groupByWorkweek } from './workweeks';

export interface Earnings {
  lines: EarningsLine[];
  /** Minutes of every earnings type. */
  paidMinutes: number;
  /** Excludes holiday premium and paid leave. */
  regularMinutes: number;
  /** Includes double time. */
  overtimeMinutes: number;
  bonus: Decimal;
  paycheckTips: Decimal;
  cashTips: Decimal;
  gross: Decimal;
  /** The amount that qualifies for the federal overtime deduction, before its annual cap. */
  qualifiedOvertime: Decimal;
}

interface EarningsInput {
  job: Job;
  range: DateRange;
  /** The counted shifts of every workweek that overlaps `range`, in `compareShifts` order. */
  workweekShifts: readonly Shift[];
  weekStart: number;
}

/** Returns the earnings of the shifts dated within `range`. */
export function calculateEarnings({
  job,
  range,
  workweekShifts,
  weekStart,
}: EarningsInput): Earnings {
  const workweeks = groupByWorkweek(job, workweekShifts, weekStart).map(({ shifts }) =>
    allocateOvertime(job, shifts)
  );
  const lines = groupIntoLines(workweeks.flatMap((workweek) => listSegments(workweek, range)));
  const shiftPays = workweekShifts.filter((shift) => isInRange(shift.date, range)).map(getShiftPay);
  const bonus = sumAmounts(shiftPays.map((pay) => pay.bonus));
  const paycheckTips = sumAmounts(shiftPays.map((pay) => pay.paycheckTips));
  const cashTips = sumAmounts(shiftPays.map((pay) => pay.cashTips));
  return {
    lines,
    paidMinutes: sumMinutes(lines),
    regularMinutes: sumMinutes(lines.filter(({ type }) => type === 'regular')),
    overtimeMinutes: sumMinutes(lines.filter(isOvertimeLine)),
    bonus,
    paycheckTips,
    cashTips,
    gross: sumAmounts([...lines.map((line) => line.amount), bonus, paycheckTips, cashTips]),
    qualifiedOvertime: sumAmounts(
      workweeks.map((workweek) => calculateQualifiedOvertime(workweek, range))
    ),
  };
}
