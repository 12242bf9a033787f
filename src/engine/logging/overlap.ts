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
 * Returns the planned shift that the worked `shift` most likely fulfills: one of the same job that
 * overlaps it, or that shares its date when either has no clock times.
 */
export function findFulfilledPlannedShift(
  shift: Shift,
  sortedShifts: readonly Shift[]
): Shift | undefined {
  if (!isWorked(shift)) return undefined;
  return listAdjacentShifts(shift, sortedShifts).find((other) => {
    if (other.jobId !== shift.jobId || !isPlanned(other)) return false;
    if (isPaidLeave(other) !== isPaidLeave(shift)) return false;
    const haveTimes = shift.startMinute !== null && other.startMinute !== null;
    return haveTimes ? haveOverlap(shift, other) : shift.date === other.date;
  });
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
