import { MS_PER_MINUTE } from '../dates';
import { getLocalDate, getLocalMinuteOfDay } from '../localTime';
import type { ActiveShift, Shift } from '../records';

export function createActiveShift(id: string, jobId: string, now: number): ActiveShift {
  return {
    id,
    jobId,
    date: getLocalDate(now),
    startMinute: getLocalMinuteOfDay(now),
    startedAt: now,
    breakStartedAt: null,
    completedBreakMs: 0,
  };
}

export function getBreakMs({ completedBreakMs, breakStartedAt }: ActiveShift, now: number): number {
  return completedBreakMs + Math.max(0, now - (breakStartedAt ?? now));
}

export function getPaidMs(activeShift: ActiveShift, now: number): number {
  return Math.max(0, now - activeShift.startedAt - getBreakMs(activeShift, now));
}

export function setBreakRunning(
  activeShift: ActiveShift,
  isOnBreak: boolean,
  now: number
): ActiveShift {
  return {
    ...activeShift,
    completedBreakMs: getBreakMs(activeShift, now),
    breakStartedAt: isOnBreak ? now : null,
  };
}

/** The result is not validated: it can have no paid minutes, or more than a day of them. */
export function convertToShift(activeShift: ActiveShift, now: number): Shift {
  const { id, jobId, date, startMinute, startedAt } = activeShift;
  return {
    id,
    jobId,
    date,
    startMinute,
    endMinute: getLocalMinuteOfDay(now),
    // Both instants are truncated to the minute, so the span agrees with the displayed times.
    durationMinutes: Math.floor(now / MS_PER_MINUTE) - Math.floor(startedAt / MS_PER_MINUTE),
    breakMinutes: Math.round(getBreakMs(activeShift, now) / MS_PER_MINUTE),
    status: 'worked',
    note: '',
    createdAt: now,
    updatedAt: now,
  };
}
