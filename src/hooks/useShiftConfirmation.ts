import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import { LONG_SHIFT_MINUTES } from '../constants/limits';
import { findOverlappingShift } from '../engine/logging/overlap';
import type { Shift } from '../engine/records';
import { isPlanned } from '../engine/shifts';
import { formatDate } from '../lib/dateFormat';
import { formatHourCount } from '../lib/numberFormat';
import { formatShiftTitle } from '../lib/shiftFormat';
import { selectJobsById, selectShifts } from '../store/selectors/records';

/** Each function resolves to true when no shift needs confirmation or the user gives it. */
interface ShiftConfirmation {
  confirmLength(shifts: readonly Shift[]): Promise<boolean>;
  confirmOverlap(shifts: readonly Shift[]): Promise<boolean>;
}

export function useShiftConfirmation(): ShiftConfirmation {
  const store = useAppStore();
  const { requestConfirmation } = useDialogs();

  async function confirmLength(shifts: readonly Shift[]): Promise<boolean> {
    const longShift = shifts.find(({ durationMinutes }) => durationMinutes > LONG_SHIFT_MINUTES);
    if (!longShift) return true;
    return requestConfirmation({
      icon: 'clock-alert-outline',
      tone: 'warning',
      title: `Is this shift ${formatHourCount(longShift.durationMinutes)} hours?`,
      message:
        longShift.startMinute === null
          ? 'That’s longer than most shifts.'
          : 'That’s longer than most shifts. Check AM and PM on both times.',
      confirmLabel: 'Save anyway',
    });
  }

  async function confirmOverlap(shifts: readonly Shift[]): Promise<boolean> {
    const state = store.getState();
    const [other, ...furtherOverlaps] = shifts.flatMap(
      (shift) => findOverlappingShift(shift, selectShifts(state)) ?? []
    );
    if (!other) return true;
    const jobName = selectJobsById(state).get(other.jobId)?.name;
    const verb = isPlanned(other) ? 'planned' : 'logged';
    const furtherText =
      furtherOverlaps.length > 0 ? `, and ${furtherOverlaps.length} more like it` : '';
    return requestConfirmation({
      icon: 'calendar-alert',
      tone: 'warning',
      title: 'This overlaps another shift',
      message: `You already ${verb} ${formatShiftTitle(other)} at ${jobName} on ${formatDate(other.date, 'weekdayMonthDay')}${furtherText}.`,
      confirmLabel: 'Save anyway',
    });
  }

  return { confirmLength, confirmOverlap };
}
