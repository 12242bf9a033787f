import { addDays, countDaysBetween, MINUTES_PER_DAY } from '../dates';
import { calculateWallClockMinutes } from '../localTime';
import type { Shift } from '../records';
import { isPaidLeave, isPlanned, isWorked, sliceShiftsByDate } from '../shifts';

// In this module, `sortedShifts` must be in `compareShifts` order and may belong to any job.

/** Equal for two shifts of the same job with the same times, or the same duration without times. */
export function getTimeSlotKey({ jobId, startMinute, endMinute, durationMinutes }: Shift): string {
  return startMinute === null
    ? `${jobId}/${durationMinutes}`
    : `${jobId}/${startMinute}-${endMinute}`;
}

export function areDuplicates(left: Shift, right: Shift): boolean {
  return left.date === right.date && getTimeSlotKey(left) === getTimeSlotKey(right);
}

/** A shift without clock times overlaps only its duplicate. */
function haveOverlap(left: Shift, right: Shift): boolean {
  if (left.startMinute === null || left.endMinute === null) return areDuplicates(left, right);
  if (right.startMinute === null || right.endMinute === null) return false;
  const startDifference =
    countDaysBetween(left.date, right.date) * MINUTES_PER_DAY +
    right.startMinute -
    left.startMinute;
  return (
    startDifference < calculateWallClockMinutes(left.startMinute, left.endMinute) &&
    -startDifference < calculateWallClockMinutes(right.startMinute, right.endMinute)
  );
}

function listAdjacentShifts(shift: Shift, sortedShifts: readonly Shift[]): Shift[] {
  const adjacentDays = { start: addDays(shift.date, -1), end: addDays(shift.date, 1) };
  return sliceShiftsByDate(sortedShifts, adjacentDays).filter(({ id }) => id !== shift.id);
}

export function findOverlappingShift(
  shift: Shift,
  sortedShifts: readonly Shift[]
): Shift | undefined {
  return listAdjacentShifts(shift, sortedShifts).find((other) => haveOverlap(shift, other));
}

/**
 * Returns the job's planned shifts that the worked `shift` most likely fulfills: all that overlap it,
 * or else one that shares its date when either has no clock times.
 */
export function listFulfilledPlans(shift: Shift, sortedShifts: readonly Shift[]): Shift[] {
  if (!isWorked(shift)) return [];
  const plans = listAdjacentShifts(shift, sortedShifts).filter(
    (other) =>
      other.jobId === shift.jobId && isPlanned(other) && isPaidLeave(other) === isPaidLeave(shift)
  );
  const overlappingPlans = plans.filter((plan) => haveOverlap(shift, plan));
  if (overlappingPlans.length > 0) return overlappingPlans;
  return plans
    .filter(
      (plan) =>
        plan.date === shift.date && (plan.startMinute === null || shift.startMinute === null)
    )
    .slice(0, 1);
}

/** True when the job already has a shift at this time, other than a plan that `shift` fulfills. */
export function isAlreadyRecorded(shift: Shift, sortedShifts: readonly Shift[]): boolean {
  return sliceShiftsByDate(sortedShifts, { start: shift.date, end: shift.date }).some(
    (other) =>
      other.jobId === shift.jobId &&
      !(isWorked(shift) && isPlanned(other)) &&
      haveOverlap(shift, other)
  );
}
