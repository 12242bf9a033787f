import { compareStrings, groupByKey } from '../collections';
import { addDays, getWeekday, MINUTES_PER_HOUR, type IsoDate } from '../dates';
import { endsNextDay, type LocalHour } from '../localTime';
import type { Shift } from '../records';
import {
  hasValidPaidMinutes,
  isPaidLeave,
  isPlanned,
  isWorked,
  sliceShiftsByDate,
} from '../shifts';
import { findOverlappingShift, getTimeSlotKey } from './overlap';
import { copyShift } from './shiftCopies';

const LOOKBACK_DAYS = 56;
const LAST_NIGHT_GRACE_MINUTES = 4 * MINUTES_PER_HOUR;
const MAX_USUAL_SHIFT_COUNT = 3;

interface Candidate {
  shift: Shift;
  sameWeekdayCount: number;
  totalCount: number;
  latestDate: IsoDate;
}

/** Returns today, or yesterday for an overnight shift that is still running or has just ended. */
function getLoggingDate(
  { startMinute, endMinute }: Shift,
  { today, hourOfDay }: LocalHour
): IsoDate {
  if (startMinute === null || endMinute === null || !endsNextDay(startMinute, endMinute)) {
    return today;
  }
  return hourOfDay * MINUTES_PER_HOUR < endMinute + LAST_NIGHT_GRACE_MINUTES
    ? addDays(today, -1)
    : today;
}

/** `slotShifts` share one time slot and are in date order. Returns null once `date` is logged. */
function createCandidate(slotShifts: readonly Shift[], date: IsoDate): Candidate | null {
  const shiftsOnDate = slotShifts.filter((shift) => shift.date === date);
  if (shiftsOnDate.some(isWorked)) return null;
  const sameWeekdayShifts = slotShifts.filter(
    (shift) => getWeekday(shift.date) === getWeekday(date)
  );
  const latestShift = slotShifts[slotShifts.length - 1];
  // The same weekday is the better source because differentials often depend on the day.
  const source = sameWeekdayShifts.at(-1) ?? latestShift;
  return {
    shift: shiftsOnDate.at(0) ?? copyShift(source, date, { hourlyRateOverride: null, note: '' }),
    sameWeekdayCount: sameWeekdayShifts.length,
    totalCount: slotShifts.length,
    latestDate: latestShift.date,
  };
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(isPlanned(right.shift)) - Number(isPlanned(left.shift)) ||
    right.sameWeekdayCount - left.sameWeekdayCount ||
    right.totalCount - left.totalCount ||
    compareStrings(right.latestDate, left.latestDate)
  );
}

/**
 * Returns the shifts of `jobIds` that the worker is most likely to log now, best first. Each is
 * either a stored planned shift or an unsaved worked copy of a recent shift.
 */
export function rankUsualShifts(
  sortedShifts: readonly Shift[],
  jobIds: readonly string[],
  now: LocalHour
): Shift[] {
  const recentShifts = sliceShiftsByDate(sortedShifts, {
    start: addDays(now.today, -LOOKBACK_DAYS),
    end: now.today,
  });
  const workedShifts = recentShifts.filter(isWorked);
  const sourceShifts = recentShifts
    .filter((shift) => jobIds.includes(shift.jobId) && !isPaidLeave(shift))
    .filter((shift) => isWorked(shift) || shift.date === getLoggingDate(shift, now));
  return [...groupByKey(sourceShifts, getTimeSlotKey).values()]
    .flatMap((slotShifts) => createCandidate(slotShifts, getLoggingDate(slotShifts[0], now)) ?? [])
    .sort(compareCandidates)
    .map(({ shift }) => shift)
    .filter((shift) => hasValidPaidMinutes(shift) && !findOverlappingShift(shift, workedShifts))
    .slice(0, MAX_USUAL_SHIFT_COUNT);
}
