import { addDays, DAYS_PER_WEEK, type DateRange, type IsoDate } from '../dates';
import { calculateElapsedMinutes } from '../localTime';
import type { Shift } from '../records';
import { hasValidPaidMinutes, isPaidLeave, sliceShiftsByDate } from '../shifts';
import { isAlreadyRecorded } from './overlap';

/** The `id` of a copy until it is saved. */
export const UNSAVED_SHIFT_ID = '';

/** Sets `durationMinutes` to the time that elapses between the shift's clock times on its date. */
export function recalculateDuration(shift: Shift): Shift {
  const { date, startMinute, endMinute } = shift;
  if (startMinute === null || endMinute === null) return shift;
  return { ...shift, durationMinutes: calculateElapsedMinutes(date, startMinute, endMinute) };
}

/** Omits what belongs to one date only: tips, a bonus and a holiday premium. */
export function copyShift(source: Shift, date: IsoDate, overrides: Partial<Shift>): Shift {
  const { bonus, paycheckTips, cashTips, premiumMultiplier, seriesId, ...copiedFields } = source;
  const payType = isPaidLeave(source) ? 'paidLeave' : 'regular';
  return recalculateDuration({
    ...copiedFields,
    id: UNSAVED_SHIFT_ID,
    date,
    payType,
    ...overrides,
  });
}

/** Also drops a copy that a daylight saving transition makes too long or too short. */
export function filterUnrecordedCopies(
  copies: readonly Shift[],
  sortedShifts: readonly Shift[]
): Shift[] {
  return copies.filter(
    (copy) => hasValidPaidMinutes(copy) && !isAlreadyRecorded(copy, sortedShifts)
  );
}

/** Copies the work shifts of the week before `week` into it, as planned shifts. */
export function copyPreviousWeek(sortedShifts: readonly Shift[], week: DateRange): Shift[] {
  const previousWeek = { start: addDays(week.start, -DAYS_PER_WEEK), end: addDays(week.start, -1) };
  return sliceShiftsByDate(sortedShifts, previousWeek)
    .filter((shift) => !isPaidLeave(shift))
    .map((shift) =>
      copyShift(shift, addDays(shift.date, DAYS_PER_WEEK), { status: 'planned', note: '' })
    );
}
