import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getStartOfWeek,
  getWeekday,
  listDates,
  type DateRange,
  type IsoDate,
} from '../dates';
import { calculateElapsedMinutes } from '../localTime';
import type { Shift } from '../records';
import { hasValidPaidMinutes, isPaidLeave, sliceShiftsByDate } from '../shifts';
import { findDuplicateShift } from './overlap';

/** The `id` of a copy until it is saved. */
export const UNSAVED_SHIFT_ID = '';

export interface RepeatRule {
  weekdays: number[];
  intervalWeeks: 1 | 2;
  /** Inclusive. */
  endDate: IsoDate;
}

/** Copies the times, break and hourly pay of `source`. Tips and bonuses belong to one shift only. */
export function copyShift(source: Shift, date: IsoDate, overrides: Partial<Shift>): Shift {
  const { bonus, paycheckTips, cashTips, seriesId, ...copiedFields } = source;
  const { startMinute, endMinute } = source;
  const durationMinutes =
    startMinute === null || endMinute === null
      ? source.durationMinutes
      : calculateElapsedMinutes(date, startMinute, endMinute);
  return { ...copiedFields, id: UNSAVED_SHIFT_ID, date, durationMinutes, ...overrides };
}

/** Drops duplicates, and any copy that a daylight saving transition makes too long or too short. */
export function filterSavableCopies(
  copies: readonly Shift[],
  sortedShifts: readonly Shift[]
): Shift[] {
  return copies.filter(
    (copy) => hasValidPaidMinutes(copy) && !findDuplicateShift(copy, sortedShifts)
  );
}

function listRepeatDates(startDate: IsoDate, rule: RepeatRule, weekStart: number): IsoDate[] {
  const dates = listDates({ start: startDate, end: rule.endDate }).filter((date) =>
    rule.weekdays.includes(getWeekday(date))
  );
  const firstWeekStart = getStartOfWeek(dates[0] ?? startDate, weekStart);
  return dates.filter((date) => {
    const weekIndex = Math.floor(countDaysBetween(firstWeekStart, date) / DAYS_PER_WEEK);
    return weekIndex % rule.intervalWeeks === 0;
  });
}

interface RepeatInput {
  draft: Shift;
  /** A stored shift is always saved. A new one is saved only when the rule selects its date. */
  isStored: boolean;
  rule: RepeatRule;
  sortedShifts: readonly Shift[];
  today: IsoDate;
  weekStart: number;
}

/** Returns the shifts that saving `draft` with `rule` writes. Future ones are planned. */
export function expandRepeat({
  draft,
  isStored,
  rule,
  sortedShifts,
  today,
  weekStart,
}: RepeatInput): Shift[] {
  const seriesId = draft.seriesId ?? draft.id;
  const occurrences = listRepeatDates(draft.date, rule, weekStart).map((date): Shift => {
    const status = date > today ? 'planned' : draft.status;
    return date === draft.date
      ? { ...draft, status, seriesId }
      : copyShift(draft, date, { status, seriesId });
  });
  const otherShifts = isStored ? sortedShifts.filter(({ id }) => id !== draft.id) : sortedShifts;
  const newShifts = filterSavableCopies(occurrences, otherShifts);
  return isStored
    ? [{ ...draft, seriesId }, ...newShifts.filter(({ id }) => id !== draft.id)]
    : newShifts;
}

/** Copies the work shifts of the week before `week` into it, as planned shifts at regular pay. */
export function copyPreviousWeek(sortedShifts: readonly Shift[], week: DateRange): Shift[] {
  const previousWeek = { start: addDays(week.start, -DAYS_PER_WEEK), end: addDays(week.start, -1) };
  return sliceShiftsByDate(sortedShifts, previousWeek)
    .filter((shift) => !isPaidLeave(shift))
    .map((shift) =>
      copyShift(shift, addDays(shift.date, DAYS_PER_WEEK), {
        status: 'planned',
        payType: 'regular',
        note: '',
      })
    );
}
