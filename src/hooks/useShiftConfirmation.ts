import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import { LONG_SHIFT_MINUTES } from '../constants/limits';
import { listFulfilledPlans, findOverlappingShift } from '../engine/logging/overlap';
import type { Shift } from '../engine/records';
import { isPlanned } from '../engine/shifts';
import { formatDate } from '../lib/dateFormat';
import { formatHourCount } from '../lib/numberFormat';
import { formatShiftTitle } from '../lib/shiftFormat';
import { selectJobsById, selectShifts } from '../store/selectors/records';

/** Resolves to the planned shifts that the new ones replace, or to null when the user cancels. */
type ConfirmNewShifts = (shifts: readonly Shift[]) => Promise<Shift[] | null>;

/** Returns a function that asks about a very long shift, a fulfilled plan and an overlap, in turn. */
export function useShiftConfirmation(): ConfirmNewShifts {
  const store = useAppStore();
  const { requestChoice, requestConfirmation } = useDialogs();

  function describeExistingShifts([shift, ...furtherShifts]: readonly Shift[]): string {
    const jobName = selectJobsById(store.getState()).get(shift.jobId)?.name;
    const verb = isPlanned(shift) ? 'planned' : 'logged';
    const furtherText =
      furtherShifts.length > 0 ? `, and ${furtherShifts.length} more like it` : '';
    return `You already ${verb} ${formatShiftTitle(shift)} at ${jobName} on ${formatDate(shift.date, 'weekdayMonthDay')}${furtherText}.`;
  }

  async function confirmLength(shifts: readonly Shift[]): Promise<boolean> {
    const longShift = shifts.find(({ durationMinutes }) => durationMinutes > LONG_SHIFT_MINUTES);
    if (!longShift) return true;
    const timesAdvice = longShift.startMinute === null ? '' : ' Check AM and PM on both times.';
    return requestConfirmation({
      icon: 'clock-alert-outline',
      tone: 'warning',
      title: `Is this shift ${formatHourCount(longShift.durationMinutes)} hours?`,
      message: `That’s longer than most shifts.${timesAdvice}`,
      confirmLabel: 'Save anyway',
    });
  }

  async function chooseReplacedShifts(plannedShifts: Shift[]): Promise<Shift[] | null> {
    if (plannedShifts.length === 0) return [];
    const choice = await requestChoice({
      title: 'Is this the shift you planned?',
      message: describeExistingShifts(plannedShifts),
      options: [
        {
          value: 'replace',
          label: 'Yes, replace the plan',
          description: 'Keeps the plan’s pay and note',
        },
        { value: 'keep', label: 'No, keep both' },
      ],
    });
    if (choice === null) return null;
    return choice === 'replace' ? plannedShifts : [];
  }

  async function confirmOverlap(overlappingShifts: readonly Shift[]): Promise<boolean> {
    if (overlappingShifts.length === 0) return true;
    return requestConfirmation({
      icon: 'calendar-alert',
      tone: 'warning',
      title: 'This overlaps another shift',
      message: describeExistingShifts(overlappingShifts),
      confirmLabel: 'Save anyway',
    });
  }

  return async (shifts) => {
    const storedShifts = selectShifts(store.getState());
    const plannedShifts = shifts.flatMap((shift) => listFulfilledPlans(shift, storedShifts));
    const otherShifts = storedShifts.filter((shift) => !plannedShifts.includes(shift));
    const overlappingShifts = shifts.flatMap(
      (shift) => findOverlappingShift(shift, otherShifts) ?? []
    );
    const isConfirmed = (await confirmLength(shifts)) && (await confirmOverlap(overlappingShifts));
    return isConfirmed ? chooseReplacedShifts(plannedShifts) : null;
  };
}
