import { useAppSelector } from './useAppStore';
import { useFormSheet } from './useFormSheet';
import { useSave } from './useSave';
import { useShiftActions } from './useShiftActions';
import { TipFields } from '../components/shifts/TipFields';
import { isTippedOnDate } from '../engine/jobs';
import type { Job, Shift } from '../engine/records';
import { getShiftPay } from '../engine/shifts';
import { SHIFT_TIPS_FORM } from '../forms/shiftTipsForm';
import { describeNewShift } from '../lib/shiftFormat';
import { selectJobsById } from '../store/selectors/records';
import type { AppThunk } from '../store/store';
import { saveShifts, type ShiftChange } from '../store/thunks/shifts';

/** Returns a function that logs one shift without the editor. For a tipped job, it offers tips. */
export function useLogWorkedShift(): (thunk: AppThunk<ShiftChange>) => Promise<boolean> {
  const jobsById = useAppSelector(selectJobsById);
  const openFormSheet = useFormSheet();
  const runSave = useSave();
  const { runUndoableChange } = useShiftActions();

  async function addTips(job: Job, shift: Shift): Promise<void> {
    await openFormSheet({
      title: `Tips at ${job.name}`,
      form: SHIFT_TIPS_FORM,
      model: getShiftPay(shift),
      fields: <TipFields hasAutoFocus />,
      saveModel: async (tips) => (await runSave(saveShifts([{ ...shift, ...tips }]))).isSaved,
    });
  }

  return (thunk) =>
    runUndoableChange(thunk, ({ added: [shift] }) => {
      const job = jobsById.get(shift.jobId);
      const actions =
        job && isTippedOnDate(job, shift.date)
          ? [{ label: 'Add tips', onPress: () => addTips(job, shift) }]
          : [];
      return { message: describeNewShift(shift), actions };
    });
}
