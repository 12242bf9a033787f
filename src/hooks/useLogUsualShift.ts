import { useLogWorkedShift } from './useLogWorkedShift';
import { useShiftConfirmation } from './useShiftConfirmation';
import type { Shift } from '../engine/records';
import { isPlanned } from '../engine/shifts';
import { markShiftsWorked, saveShifts } from '../store/thunks/shifts';

/** Returns a function that logs one result of `rankUsualShifts`. */
export function useLogUsualShift(): (shift: Shift) => Promise<boolean> {
  const logWorkedShift = useLogWorkedShift();
  const confirmNewShifts = useShiftConfirmation();
  return async (shift) => {
    if (isPlanned(shift)) return logWorkedShift(markShiftsWorked([shift]));
    const replacedShifts = await confirmNewShifts([shift]);
    return replacedShifts !== null && logWorkedShift(saveShifts([shift], replacedShifts));
  };
}
