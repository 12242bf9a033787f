import { getChangedFields } from '../collections';
import { addDays, getWeekday } from '../dates';
import { DEFAULT_SHIFT_PAY } from '../defaults';
import type { DecimalString } from '../money';
import type { Shift } from '../records';
import { getShiftPay, isPaidLeave, sliceShiftsByDate } from '../shifts';
import { listFulfilledPlans } from './overlap';

const LOOKBACK_DAYS = 28;
const START_TOLERANCE_MINUTES = 90;

function startsAtSimilarTime(left: Shift, right: Shift): boolean {
  if (left.startMinute === null || right.startMinute === null) {
    return left.startMinute === right.startMinute;
  }
  return Math.abs(left.startMinute - right.startMinute) <= START_TOLERANCE_MINUTES;
}

/**
 * Among the job's recent shifts with a similar start, returns the differential of the latest one on
 * the same weekday, or else the one that all of them share, or else `"0"`.
 */
export function findUsualDifferential(shift: Shift, sortedShifts: readonly Shift[]): DecimalString {
  const recentShifts = sliceShiftsByDate(sortedShifts, {
    start: addDays(shift.date, -LOOKBACK_DAYS),
    end: shift.date,
  });
  const similarShifts = recentShifts.filter(
    (other) =>
      other.jobId === shift.jobId && !isPaidLeave(other) && startsAtSimilarTime(shift, other)
  );
  const sameWeekdayShift = similarShifts.findLast(
    ({ date }) => getWeekday(date) === getWeekday(shift.date)
  );
  const sources = sameWeekdayShift ? [sameWeekdayShift] : similarShifts;
  const differentials = [
    ...new Set(sources.map((source) => getShiftPay(source).differentialPerHour)),
  ];
  return differentials.length === 1 ? differentials[0] : '0';
}

/** Fills the note and pay fields that `shift` leaves at their defaults. Planned tips are estimates. */
export function inheritFromPlan(shift: Shift, sortedShifts: readonly Shift[]): Shift {
  const plan = listFulfilledPlans(shift, sortedShifts).at(0);
  if (!plan) return shift;
  const { paycheckTips, cashTips, ...plannedPay } = getShiftPay(plan);
  const ownPay = getChangedFields(DEFAULT_SHIFT_PAY, getShiftPay(shift));
  return { ...shift, ...plannedPay, ...ownPay, note: shift.note || plan.note };
}

/** Without a plan, a clocked shift takes the usual differential and any holiday premium of its date. */
export function inferClockedPay(shift: Shift, sortedShifts: readonly Shift[]): Shift {
  if (listFulfilledPlans(shift, sortedShifts).length > 0) {
    return inheritFromPlan(shift, sortedShifts);
  }
  const holidayShift = sliceShiftsByDate(sortedShifts, { start: shift.date, end: shift.date }).find(
    (other) => other.jobId === shift.jobId && other.payType === 'premium'
  );
  const { payType, premiumMultiplier } = getShiftPay(holidayShift ?? {});
  return {
    ...shift,
    payType,
    premiumMultiplier,
    differentialPerHour: findUsualDifferential(shift, sortedShifts),
  };
}
