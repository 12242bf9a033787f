import { compareStrings, sumBy } from './collections';
import { MINUTES_PER_DAY, type DateRange } from './dates';
import { DEFAULT_SHIFT_PAY } from './defaults';
import type { Shift, ShiftPay } from './records';

export function getShiftPay(shift: Partial<ShiftPay>): ShiftPay {
  return {
    payType: shift.payType ?? DEFAULT_SHIFT_PAY.payType,
    premiumMultiplier: shift.premiumMultiplier ?? DEFAULT_SHIFT_PAY.premiumMultiplier,
    hourlyRateOverride: shift.hourlyRateOverride ?? DEFAULT_SHIFT_PAY.hourlyRateOverride,
    differentialPerHour: shift.differentialPerHour ?? DEFAULT_SHIFT_PAY.differentialPerHour,
    bonus: shift.bonus ?? DEFAULT_SHIFT_PAY.bonus,
    paycheckTips: shift.paycheckTips ?? DEFAULT_SHIFT_PAY.paycheckTips,
    cashTips: shift.cashTips ?? DEFAULT_SHIFT_PAY.cashTips,
  };
}

type ShiftLength = Pick<Shift, 'durationMinutes' | 'breakMinutes'>;

export function getPaidMinutes(shift: ShiftLength): number {
  return shift.durationMinutes - shift.breakMinutes;
}

export function hasValidPaidMinutes(shift: ShiftLength): boolean {
  const paidMinutes = getPaidMinutes(shift);
  return paidMinutes > 0 && paidMinutes <= MINUTES_PER_DAY;
}

export function sumPaidMinutes(shifts: readonly Shift[]): number {
  return sumBy(shifts, getPaidMinutes);
}

export function isWorked(shift: Shift): boolean {
  return shift.status === 'worked';
}

export function isPlanned(shift: Shift): boolean {
  return shift.status === 'planned';
}

export function isPaidLeave(shift: Shift): boolean {
  return shift.payType === 'paidLeave';
}

/** Orders by `date`, then `startMinute` (null as 0), then `id`. */
export function compareShifts(left: Shift, right: Shift): number {
  return (
    compareStrings(left.date, right.date) ||
    (left.startMinute ?? 0) - (right.startMinute ?? 0) ||
    compareStrings(left.id, right.id)
  );
}

/** Binary search for the first index at which the monotonic `predicate` is true. */
function findPartitionIndex(
  sortedShifts: readonly Shift[],
  predicate: (shift: Shift) => boolean
): number {
  let lowIndex = 0;
  let highIndex = sortedShifts.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(sortedShifts[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** `sortedShifts` must be in `compareShifts` order. */
export function sliceShiftsByDate(sortedShifts: readonly Shift[], range: DateRange): Shift[] {
  return sortedShifts.slice(
    findPartitionIndex(sortedShifts, (shift) => shift.date >= range.start),
    findPartitionIndex(sortedShifts, (shift) => shift.date > range.end)
  );
}
