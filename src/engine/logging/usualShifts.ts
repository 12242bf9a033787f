import { groupByKey } from '../collections';
import { addDays, compareStrings, getWeekday, type IsoDate } from '../dates';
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
const MAX_USUAL_SHIFT_COUNT = 3;

interface Candidate {
  shift: Shift;
  sameWeekdayCount: number;
  totalCount: number;
  latestDate: IsoDate;
}

/** `slotShifts` share one time slot and are in date order. */
function createCandidate(slotShifts: readonly Shift[], today: IsoDate): Candidate {
  const weekday = getWeekday(today);
  const sameWeekdayShifts = slotShifts.filter((shift) => getWeekday(shift.date) === weekday);
  const latestShift = slotShifts[slotShifts.length - 1];
  // The same weekday is the better source because differentials often depend on the day.
  const source = sameWeekdayShifts.at(-1) ?? latestShift;
  const shift =
    source.date === today
      ? source
      : copyShift(source, today, { payType: 'regular', hourlyRateOverride: null, note: '' });
  return {
    shift,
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
 * Returns the shifts of `jobIds` that the worker is most likely to log today, best first. Each is
 * either a stored shift that is planned for today or an unsaved worked copy of a recent shift.
 */
export function rankUsualShifts(
  sortedShifts: readonly Shift[],
  jobIds: readonly string[],
  today: IsoDate
): Shift[] {
  const recentShifts = sliceShiftsByDate(sortedShifts, {
    start: addDays(today, -LOOKBACK_DAYS),
    end: today,
  });
  const workedShifts = recentShifts.filter(isWorked);
  const sourceShifts = recentShifts.filter(
    (shift) =>
      jobIds.includes(shift.jobId) &&
      !isPaidLeave(shift) &&
      (isWorked(shift) || shift.date === today)
  );
  return [...groupByKey(sourceShifts, getTimeSlotKey).values()]
    .filter((slotShifts) => !slotShifts.some((shift) => shift.date === today && isWorked(shift)))
    .map((slotShifts) => createCandidate(slotShifts, today))
    .sort(compareCandidates)
    .map(({ shift }) => shift)
    .filter((shift) => hasValidPaidMinutes(shift) && !findOverlappingShift(shift, workedShifts))
    .slice(0, MAX_USUAL_SHIFT_COUNT);
}
