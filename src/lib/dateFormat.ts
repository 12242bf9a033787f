import { format } from 'date-fns/format';

import { padToTwoDigits } from './numberFormat';
import { joinDetails } from './text';
import {
  countDaysBetween,
  getDayOfMonth,
  getMonthRange,
  getYear,
  isInRange,
  MINUTES_PER_HOUR,
  type DateRange,
  type IsoDate,
} from '../engine/dates';
import { createLocalInstant } from '../engine/localTime';
import type { PeriodDates } from '../engine/paySchedule';

const DATE_PATTERNS = {
  monthDay: 'MMM d',
  weekdayMonthDay: 'EEE, MMM d',
  longWeekdayMonthDay: 'EEEE, MMM d',
  long: 'EEEE, MMMM d',
  monthDayYear: 'MMM d, yyyy',
  weekday: 'EEE',
  shortMonth: 'MMM',

  shortMonthYear: 'MMM yyyy',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
};

function formatYearSuffix(date: IsoDate, today: IsoDate | undefined): string {
  return today && getYear(today) !== getYear(date) ? `, ${getYear(date)}` : '';
}

/** With `today`, appends the year to a date in another year. */
export function formatDate(
  date: IsoDate,
  style: keyof typeof DATE_PATTERNS,
  today?: IsoDate
): string {
  return format(createLocalInstant(date), DATE_PATTERNS[style]) + formatYearSuffix(date, today);
}

/** With `today`, appends the year to a range that ends in another year. */
export function formatDateRange({ start, end }: DateRange, today?: IsoDate): string {
  if (start === end) return formatDate(end, 'monthDay', today);
  const endText = isInRange(end, getMonthRange(start))
    ? getDayOfMonth(end)
    : formatDate(end, 'monthDay');
  return `${formatDate(start, 'monthDay')} – ${endText}${formatYearSuffix(end, today)}`;
}

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  const dateText = formatDate(date, 'weekdayMonthDay', today);
  return dayName ? `${dayName}, ${dateText}` : dateText;
}

/** `date` must not precede `today`. */
export function formatDaysUntil(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  return RELATIVE_DAY_NAMES[dayCount]?.toLowerCase() ?? `in ${dayCount} days`;
}

export function getMeridiem(minuteOfDay: number): 'AM' | 'PM' {
  return minuteOfDay < 12 * MINUTES_PER_HOUR ? 'AM' : 'PM';
}

/** Formats as `h:mm` on a 12-hour clock. */
export function formatClockDigits(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR) % 12 || 12;
  return `${hour}:${padToTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

export function formatTime(minuteOfDay: number): string {
  return `${formatClockDigits(minuteOfDay)} ${getMeridiem(minuteOfDay)}`;
}

export function formatPeriodWithPayday(dates: PeriodDates): string {
  return joinDetails(formatDateRange(dates), `pays ${formatDate(dates.payday, 'monthDay')}`);
}
