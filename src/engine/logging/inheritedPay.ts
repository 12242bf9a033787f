import { addDays, getWeekday } from '../dates';
import type { DecimalString } from '../money';
import type { Shift } from '../records';
import { getShiftPay, isPaidLeave, sliceShiftsByDate } from '../shifts';
import { findFulfilledPlannedShift } from './overlap';

const LOOKBACK_DAYS = 28;
const START_TOLERANCE_MINUTES = 90;

function startsAtSimilarTime(left: Shift, right: Shift): boolean {
  if (left.startMinute === null || right.startMinute === null) {
    return left.startMinute === right.startMinute;
  }
  return Math.abs(left.startMinute - right.startMinute) <= START_TOLERANCE_MINUTES;
}

/** Returns the differential of the job's latest similar shift, preferring the same weekday. */
export function findUsualDifferential(shift: Shift, sortedShifts: readonly Shift[]): DecimalString {
  const recentShifts = sliceShiftsByDate(sortedShifts, {
    start: addDays(shift.date, -LOOKBACK_DAYS),
    end: shift.date,
  });
  const similarShifts = recentShifts.filter(
    (other) =>
      other.jobId === shift.jobId && !isPaidLeave(other) && startsAtSimilarTime(shift, other)
  );
  const source =
    similarShifts.findLast(({ date }) => getWeekday(date) === getWeekday(shift.date)) ??
    similarShifts.at(-1);
  return getShiftPay(source ?? {}).differentialPerHour;
}

/** Gives a clocked shift the hourly pay of its planned shift, or else the usual differential. */
export function inheritHourlyPay(shift: Shift, sortedShifts: readonly Shift[]): Shift {
  const plannedShift = findFulfilledPlannedShift(shift, sortedShifts);
  if (!plannedShift) {
    return { ...shift, differentialPerHour: findUsualDifferential(shift, sortedShifts) };
  }
  const { paycheckTips, cashTips, ...hourlyPay } = getShiftPay(plannedShift);
  return { ...shift, ...hourlyPay, note: plannedShift.note };
}
