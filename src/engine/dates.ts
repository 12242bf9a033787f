/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export const SUPPORTED_DATES: DateRange = { start: '1970-01-01', end: '2199-12-31' };

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function toDayNumber(date: IsoDate): number {
  // ECMAScript parses a date-only ISO string as UTC, so the result is an integer in every zone.
  return Date.parse(date) / MS_PER_DAY;
}

function formatUtcDate(timestamp: number): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** `month` is 1-based. Out-of-range values carry over: day 0 is the previous month's last day. */
export function createDate(year: number, month: number, day: number): IsoDate {
  return formatUtcDate(Date.UTC(year, month - 1, day));
}

export function isIsoDate(value: unknown): value is IsoDate {
  return (
    typeof value === 'string' &&
    ISO_DATE_PATTERN.test(value) &&
    isInRange(value, SUPPORTED_DATES) &&
    // An impossible date parses to NaN or carries over into the next month.
    new Date(value).getUTCDate() === getDayOfMonth(value)
  );
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate((toDayNumber(date) + dayCount) * MS_PER_DAY);
}

/** The result is negative when `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function getStartOfWeek(date: IsoDate, weekStart: number): IsoDate {
  return addDays(date, -((getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the calendar month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: IsoDate, monthOffset = 0): DateRange {
  const year = getYear(date);
  const month = getMonth(date) + monthOffset;
  return { start: createDate(year, month, 1), end: createDate(year, month + 1, 0) };
}

export function getYearRange(year: number): DateRange {
  return { start: createDate(year, 1, 1), end: createDate(year, 12, 31) };
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}

export function getWeekRange(date: IsoDate, weekStart: number): DateRange {
  const start = getStartOfWeek(date, weekStart);
  return { start, end: addDays(start, DAYS_PER_WEEK - 1) };
}

export function listDates({ start, end }: DateRange): IsoDate[] {
  const dayCount = countDaysBetween(start, end) + 1;
  return Array.from({ length: dayCount }, (_value, dayOffset) => addDays(start, dayOffset));
}

/** Returns the seven weekday indexes in display order. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_value, index) => (weekStart + index) % DAYS_PER_WEEK
  );
}
