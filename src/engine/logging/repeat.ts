import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getStartOfWeek,
  getWeekday,
  listDates,
  listWeekdays,
  type IsoDate,
} from '../dates';
import { isNonzero } from '../money';
import type { Shift } from '../records';
import { getShiftPay } from '../shifts';
import { copyShift, filterUnrecordedCopies } from './shiftCopies';

export interface RepeatRule {
  weekdays: number[];
  intervalWeeks: 1 | 2;
  /** Inclusive. */
  endDate: IsoDate;
}

interface RepeatInput {
  draft: Shift;
  isStored: boolean;
  rule: RepeatRule;
  sortedShifts: readonly Shift[];
  today: IsoDate;
  weekStart: number;
}

/** Returns `weekStart`, moved back so that consecutive chosen days, such as a weekend, stay together. */
function findBlockStartWeekday(weekdays: readonly number[], weekStart: number): number {
  if (!weekdays.includes(weekStart)) return weekStart;
  const lastFreeWeekday = listWeekdays(weekStart).findLast(
    (weekday) => !weekdays.includes(weekday)
  );
  return lastFreeWeekday === undefined ? weekStart : (lastFreeWeekday + 1) % DAYS_PER_WEEK;
}

function listRepeatDates(startDate: IsoDate, rule: RepeatRule, weekStart: number): IsoDate[] {
  const dates = listDates({ start: startDate, end: rule.endDate }).filter((date) =>
    rule.weekdays.includes(getWeekday(date))
  );
  if (dates.length === 0) return [];
  const firstBlockStart = getStartOfWeek(dates[0], findBlockStartWeekday(rule.weekdays, weekStart));
  return dates.filter((date) => {
    const weekIndex = Math.floor(countDaysBetween(firstBlockStart, date) / DAYS_PER_WEEK);
    return weekIndex % rule.intervalWeeks === 0;
  });
}

function hasTipsOrBonus(shift: Shift): boolean {
  const { paycheckTips, cashTips, bonus } = getShiftPay(shift);
  return [paycheckTips, cashTips, bonus].some(isNonzero);
}

/**
 * Returns the shifts that saving `draft` with `rule` writes, in date order. Future ones are planned.
 * `draft` itself is subject to the rule like any copy, unless it is stored or has tips or a bonus.
 */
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
  const newShifts = filterUnrecordedCopies(occurrences, otherShifts);
  if (!isStored && !hasTipsOrBonus(draft)) return newShifts;
  return [{ ...draft, seriesId }, ...newShifts.filter(({ id }) => id !== draft.id)];
}
