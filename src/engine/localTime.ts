// The only engine module that depends on the device time zone. Pay calculations do not use it.
import {
  addDays,
  createDate,
  getDayOfMonth,
  getMonth,
  getYear,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type IsoDate,
} from './dates';

export function getLocalDate(timestamp: number): IsoDate {
  const instant = new Date(timestamp);
  return createDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export interface LocalHour {
  today: IsoDate;
  hourOfDay: number;
}

export function getLocalHour(timestamp: number): LocalHour {
  return { today: getLocalDate(timestamp), hourOfDay: new Date(timestamp).getHours() };
}

export function getLocalMinuteOfDay(timestamp: number): number {
  const instant = new Date(timestamp);
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

/** Returns the instant at which the local wall clock shows `minuteOfDay` on `date`. */
export function createLocalInstant(date: IsoDate, minuteOfDay = MINUTES_PER_DAY / 2): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDayOfMonth(date), 0, minuteOfDay);
}

export function endsNextDay(startMinute: number, endMinute: number): boolean {
  return endMinute <= startMinute;
}

/** Returns the span between two clock times, ignoring daylight saving transitions. */
export function calculateWallClockMinutes(startMinute: number, endMinute: number): number {
  return endMinute - startMinute + (endsNextDay(startMinute, endMinute) ? MINUTES_PER_DAY : 0);
}

/** Returns the elapsed span, which includes any daylight saving transition. */
export function calculateElapsedMinutes(
  date: IsoDate,
  startMinute: number,
  endMinute: number
): number {
  const endDate = endsNextDay(startMinute, endMinute) ? addDays(date, 1) : date;
  const startTime = createLocalInstant(date, startMinute).getTime();
  const endTime = createLocalInstant(endDate, endMinute).getTime();
  return (endTime - startTime) / MS_PER_MINUTE;
}
