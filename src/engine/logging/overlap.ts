import { addDays, countDaysBetween, MINUTES_PER_DAY } from '../dates';
import { calculateWallClockMinutes } from '../localTime';
import type { Shift } from '../records';
import { sliceShiftsByDate } from '../shifts';

/** A shift entered as a duration has no clock times and overlaps nothing. */
function haveOverlap(left: Shift, right: Shift): boolean {
  if (left.startMinute === null || left.endMinute === null) return false;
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

/** `sortedShifts` must be in `compareShifts` order and may belong to any job. */
export function findOverlappingShift(
  shift: Shift,
  sortedShifts: readonly Shift[]
): Shift | undefined {
  const adjacentDays = { start: addDays(shift.date, -1), end: addDays(shift.date, 1) };
  return sliceShiftsByDate(sortedShifts, adjacentDays).find(
    (other) => other.id !== shift.id && haveOverlap(shift, other)
  );
}

/** Equal for two shifts of the same job with the same times, or the same duration without times. */
export function getTimeSlotKey({ jobId, startMinute, endMinute, durationMinutes }: Shift): string {
  return startMinute === null
    ? `${jobId}/${durationMinutes}`
    : `${jobId}/${startMinute}-${endMinute}`;
}

/** Returns another shift with the same date and time slot. */
export function findDuplicateShift(
  shift: Shift,
  sortedShifts: readonly Shift[]
): Shift | undefined {
  return sliceShiftsByDate(sortedShifts, { start: shift.date, end: shift.date }).find(
    (other) => other.id !== shift.id && getTimeSlotKey(other) === getTimeSlotKey(shift)
  );
}
