import { getWeekRange, type DateRange, type IsoDate } from './dates';
import { getJobTerms } from './jobs';
import type { Job, Shift } from './records';

interface Workweek extends DateRange {
  shifts: Shift[];
}

function getFirstWeekday(job: Job, date: IsoDate, weekStart: number): number {
  return getJobTerms(job, date).workweekStart ?? weekStart;
}

export function getWorkweekRange(job: Job, date: IsoDate, weekStart: number): DateRange {
  return getWeekRange(date, getFirstWeekday(job, date, weekStart));
}

/** Extends `range` to whole workweeks, which hold every shift that can affect its overtime. */
export function expandToWorkweeks(job: Job, range: DateRange, weekStart: number): DateRange {
  return {
    start: getWorkweekRange(job, range.start, weekStart).start,
    end: getWorkweekRange(job, range.end, weekStart).end,
  };
}

/** A dated change of `workweekStart` ends the open workweek. */
export function groupByWorkweek(
  job: Job,
  sortedShifts: readonly Shift[],
  weekStart: number
): Workweek[] {
  const workweeks: Workweek[] = [];
  let openWorkweek: Workweek | undefined;
  let openFirstWeekday: number | undefined;
  for (const shift of sortedShifts) {
    const firstWeekday = getFirstWeekday(job, shift.date, weekStart);
    if (!openWorkweek || shift.date > openWorkweek.end || firstWeekday !== openFirstWeekday) {
      openWorkweek = { ...getWeekRange(shift.date, firstWeekday), shifts: [] };
      openFirstWeekday = firstWeekday;
      workweeks.push(openWorkweek);
    }
    openWorkweek.shifts.push(shift);
  }
  return workweeks;
}
