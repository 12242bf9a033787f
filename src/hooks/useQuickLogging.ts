import { useAppNavigation } from './useAppNavigation';
import { useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useJobChoice } from './useJobChoice';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useShiftActions } from './useShiftActions';
import { useShiftConfirmation } from './useShiftConfirmation';
import type { Action } from '../components/ui/TextButton';
import { LONG_SHIFT_MINUTES } from '../constants/limits';
import { isTippedOnDate } from '../engine/jobs';
import { copyShift } from '../engine/logging/shiftCopies';
import { convertToShift } from '../engine/logging/timeClock';
import type { ActiveShift, Shift } from '../engine/records';
import { getPaidMinutes, isPlanned } from '../engine/shifts';
import { formatHours } from '../lib/numberFormat';
import { selectActiveJobs, selectJobsById } from '../store/selectors/records';
import { markShiftsWorked, saveShifts } from '../store/thunks/shifts';
import {
  discardActiveShift,
  setActiveShiftBreak,
  startActiveShift,
} from '../store/thunks/timeClock';

interface QuickLogging {
  logUsualShift(shift: Shift): Promise<void>;
  clockIn(): Promise<void>;
  setOnBreak(isOnBreak: boolean): void;
  clockOut(activeShift: ActiveShift): Promise<void>;
  discardClockedShift(): Promise<void>;
}

/** The two ways to log a shift from Home: a usual shift and the time clock. */
export function useQuickLogging(): QuickLogging {
  const navigation = useAppNavigation();
  const activeJobs = useAppSelector(selectActiveJobs);
  const jobsById = useAppSelector(selectJobsById);
  const { getTimestamp, playHaptic } = useServices();
  const chooseByJob = useJobChoice();
  const { requestConfirmation, showToast } = useDialogs();
  const runSave = useSave();
  const { runUndoableChange } = useShiftActions();
  const { confirmOverlap } = useShiftConfirmation();

  function describeLoggedShift(shift: Shift): { message: string; actions: Action[] } {
    const job = jobsById.get(shift.jobId);
    const addTipsAction = {
      label: 'Add tips',
      onPress: () => navigation.navigate('ShiftEditor', { mode: 'addTips', initialShift: shift }),
    };
    return {
      message: `Logged ${formatHours(getPaidMinutes(shift))} at ${job?.name}`,
      actions: job && isTippedOnDate(job, shift.date) ? [addTipsAction] : [],
    };
  }

  async function logUsualShift(shift: Shift): Promise<void> {
    if (!isPlanned(shift) && !(await confirmOverlap([shift]))) return;
    const thunk = isPlanned(shift) ? markShiftsWorked([shift]) : saveShifts([shift]);
    await runUndoableChange(thunk, ({ added }) => describeLoggedShift(added[0]));
  }

  async function clockIn(): Promise<void> {
    const items = activeJobs.map((job) => ({ job }));
    const choice = await chooseByJob('Clock in at', items);
    if (choice && (await runSave(startActiveShift(choice.job.id))).isSaved) playHaptic('success');
  }

  async function confirmDiscard(message: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'timer-off-outline',
      tone: 'error',
      title: 'Discard this shift?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep running',
    });
    if (isConfirmed) await runSave(discardActiveShift());
  }

  async function clockOut(activeShift: ActiveShift): Promise<void> {
    const shift = convertToShift(activeShift, getTimestamp());
    if (shift.durationMinutes > LONG_SHIFT_MINUTES) {
      // The copy's span is that of the displayed times, even when the clock ran for days.
      const initialShift = copyShift(shift, shift.date, { id: shift.id });
      navigation.navigate('ShiftEditor', { mode: 'clockOut', initialShift });
    } else if (getPaidMinutes(shift) <= 0) {
      await confirmDiscard(
        'There’s less than a minute on the clock, so there’s nothing to log yet.'
      );
    } else if ((await runSave(saveShifts([shift]))).isSaved) {
      playHaptic('success');
      showToast(describeLoggedShift(shift));
    }
  }

  return {
    logUsualShift,
    clockIn,
    setOnBreak: (isOnBreak) => void runSave(setActiveShiftBreak(isOnBreak)),
    clockOut,
    discardClockedShift: () => confirmDiscard('The clock stops and nothing is logged.'),
  };
}
