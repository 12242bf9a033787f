import { useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import { useShiftActions } from './useShiftActions';
import type { Job } from '../engine/records';
import { isPlanned } from '../engine/shifts';
import { formatCount } from '../lib/numberFormat';
import { selectShifts } from '../store/selectors/records';
import { saveJob } from '../store/thunks/jobs';

/** Returns a function that archives or restores a job. It resolves to false when the write failed. */
export function useJobArchiving(): (job: Job) => Promise<boolean> {
  const shifts = useAppSelector(selectShifts);
  const { requestConfirmation, showToast } = useDialogs();
  const runSave = useSave();
  const { deleteWithUndo } = useShiftActions();

  function confirmPlannedDeletion(shiftCount: number): Promise<boolean> {
    return requestConfirmation({
      icon: 'calendar-remove-outline',
      title: `Delete its ${formatCount(shiftCount, 'planned shift')}?`,
      message:
        'The job is archived, but planned shifts still count toward your upcoming paychecks.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
  }

  return async (job) => {
    if (!(await runSave(saveJob({ ...job, archived: !job.archived }))).isSaved) return false;
    const plannedShifts = shifts.filter((shift) => shift.jobId === job.id && isPlanned(shift));
    if (job.archived) {
      showToast({ message: 'Job restored' });
    } else if (plannedShifts.length > 0 && (await confirmPlannedDeletion(plannedShifts.length))) {
      await deleteWithUndo(plannedShifts);
    } else {
      showToast({ message: 'Job archived. It stays in History.' });
    }
    return true;
  };
}
