import { useAppNavigation } from './useAppNavigation';
import { useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useJobChoice } from './useJobChoice';
import { useLogWorkedShift } from './useLogWorkedShift';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { LONG_BREAK_MINUTES, LONG_SHIFT_MINUTES } from '../constants/limits';
import { inferClockedPay } from '../engine/logging/inheritedPay';
import { listFulfilledPlans } from '../engine/logging/overlap';
import { recalculateDuration } from '../engine/logging/shiftCopies';
import { convertToShift } from '../engine/logging/timeClock';
import type { ActiveShift, Shift } from '../engine/records';
import { getPaidMinutes } from '../engine/shifts';
import { formatHourCount } from '../lib/numberFormat';
import { selectActiveJobs, selectShifts } from '../store/selectors/records';
import { saveShifts } from '../store/thunks/shifts';
import {
  discardActiveShift,
  setActiveShiftBreak,
  startActiveShift,
} from '../store/thunks/timeClock';

interface TimeClock {
  clockIn(): Promise<void>;
  setOnBreak(isOnBreak: boolean): void;
  clockOut(activeShift: ActiveShift): Promise<void>;
  confirmDiscard(message?: string): Promise<void>;
}

/** Returns null for a shift that can be logged without a correction. */
function describeLikelyMistake(
  { durationMinutes, breakMinutes }: Shift,
  isOnBreak: boolean
): string | null {
  if (durationMinutes > LONG_SHIFT_MINUTES) {
    return `The clock ran for ${formatHourCount(durationMinutes, 1)} hours. Set the time you really finished.`;
  }
  if (isOnBreak && breakMinutes > LONG_BREAK_MINUTES) {
    return `Your break ran for ${formatHourCount(breakMinutes, 1)} hours. Set how long it really was.`;
  }
  return null;
}

export function useTimeClock(): TimeClock {
  const navigation = useAppNavigation();
  const activeJobs = useAppSelector(selectActiveJobs);
  const sortedShifts = useAppSelector(selectShifts);
  const { getTimestamp, playHaptic } = useServices();
  const { closeAllOverlays, requestConfirmation } = useDialogs();
  const chooseByJob = useJobChoice();
  const logWorkedShift = useLogWorkedShift();
  const runSave = useSave();

  async function clockIn(): Promise<void> {
    // The previous clock-out's Undo could not resume its clock once another one is running.
    closeAllOverlays();
    const items = activeJobs.map((job) => ({ job }));
    const choice = await chooseByJob('Clock in at', items);
    if (choice && (await runSave(startActiveShift(choice.job.id))).isSaved) playHaptic('success');
  }

  async function confirmDiscard(message = 'The clock stops and nothing is logged.'): Promise<void> {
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
    const shift = inferClockedPay(convertToShift(activeShift, getTimestamp()), sortedShifts);
    const warning = describeLikelyMistake(shift, activeShift.breakStartedAt !== null);
    if (warning) {
      // The editor's span is that of the displayed times, even when the clock ran for days.
      navigation.navigate('ShiftEditor', {
        mode: 'clockOut',
        initialShift: recalculateDuration(shift),
        warning,
      });
    } else if (getPaidMinutes(shift) <= 0) {
      await confirmDiscard(
        'There’s less than a minute on the clock, so there’s nothing to log yet.'
      );
    } else {
      await logWorkedShift(saveShifts([shift], listFulfilledPlans(shift, sortedShifts)));
    }
  }

  return {
    clockIn,
    setOnBreak: (isOnBreak) => void runSave(setActiveShiftBreak(isOnBreak)),
    clockOut,
    confirmDiscard,
  };
}
