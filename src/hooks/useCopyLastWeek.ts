import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useShiftActions } from './useShiftActions';
import { useShiftConfirmation } from './useShiftConfirmation';
import { getWeekRange, type IsoDate } from '../engine/dates';
import { copyPreviousWeek, filterUnrecordedCopies } from '../engine/logging/shiftCopies';
import { formatDateRange } from '../lib/dateFormat';
import { formatCount } from '../lib/numberFormat';
import { selectJobsById, selectShifts, selectWeekStart } from '../store/selectors/records';
import { saveShifts } from '../store/thunks/shifts';

/** Returns a function that copies the previous week's shifts into the week of `date`. */
export function useCopyLastWeek(): (date: IsoDate) => Promise<void> {
  const store = useAppStore();
  const { showToast } = useDialogs();
  const { runUndoableChange } = useShiftActions();
  const confirmNewShifts = useShiftConfirmation();

  return async (date) => {
    const state = store.getState();
    const shifts = selectShifts(state);
    const week = getWeekRange(date, selectWeekStart(state));
    const weekText = formatDateRange(week);
    const copies = copyPreviousWeek(shifts, week).filter(
      ({ jobId }) => !selectJobsById(state).get(jobId)?.archived
    );
    const newShifts = filterUnrecordedCopies(copies, shifts);

    if (copies.length === 0) {
      showToast({ type: 'info', message: `The week before ${weekText} has no shifts to copy.` });
    } else if (newShifts.length === 0) {
      showToast({
        type: 'info',
        message: `${weekText} already has those shifts. Pick a day in another week.`,
      });
    } else if ((await confirmNewShifts(newShifts)) !== null) {
      await runUndoableChange(saveShifts(newShifts), ({ added }) => ({
        message: `Planned ${formatCount(added.length, 'shift')} for ${weekText}`,
      }));
    }
  };
}
