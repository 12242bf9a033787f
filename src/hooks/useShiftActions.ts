import { useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import { useServices } from './useServices';
import type { Action } from '../components/ui/TextButton';
import type { Shift } from '../engine/records';
import { formatCount } from '../lib/numberFormat';
import { selectToday } from '../store/selectors/records';
import type { AppThunk } from '../store/store';
import {
  deleteShifts,
  markShiftsWorked,
  undoShiftChange,
  type ShiftChange,
} from '../store/thunks/shifts';

type DescribeChange = (change: ShiftChange) => { message: string; actions?: Action[] };

/** Each function shows a toast with Undo and resolves to false when the write failed. */
interface ShiftActions {
  runUndoableChange(thunk: AppThunk<ShiftChange>, describeChange: DescribeChange): Promise<boolean>;
  markWorked(shifts: readonly Shift[]): Promise<boolean>;
  deleteWithUndo(shifts: readonly Shift[]): Promise<boolean>;
}

export function useShiftActions(): ShiftActions {
  const today = useAppSelector(selectToday);
  const runSave = useSave();
  const { showToast } = useDialogs();
  const { playHaptic } = useServices();

  function createUndoAction(change: ShiftChange): Action {
    // A failed undo offers itself again; nothing else holds the replaced records.
    const undoAction: Action = {
      label: 'Undo',
      onPress: () => void runSave(undoShiftChange(change), [undoAction]),
    };
    return undoAction;
  }

  async function runUndoableChange(
    thunk: AppThunk<ShiftChange>,
    describeChange: DescribeChange
  ): Promise<boolean> {
    const { isSaved, result: change } = await runSave(thunk);
    if (!isSaved) return false;
    // The second tap of a double tap changes nothing and must not replace the first one's Undo.
    if (change.added.length === 0 && change.removed.length === 0) return true;
    if (change.added.length > 0) playHaptic('success');
    const { message, actions = [] } = describeChange(change);
    showToast({ message, actions: [...actions, createUndoAction(change)] });
    return true;
  }

  function markWorked(shifts: readonly Shift[]): Promise<boolean> {
    return runUndoableChange(markShiftsWorked(shifts), ({ added }) => {
      const futureCount = added.filter(({ date }) => date > today).length;
      const futureText = futureCount > 0 ? `, including ${futureCount} in the future` : '';
      return { message: `Marked ${formatCount(added.length, 'shift')} as worked${futureText}` };
    });
  }

  function deleteWithUndo(shifts: readonly Shift[]): Promise<boolean> {
    return runUndoableChange(deleteShifts(shifts), ({ removed }) => ({
      message: `Deleted ${formatCount(removed.length, 'shift')}`,
    }));
  }

  return { runUndoableChange, markWorked, deleteWithUndo };
}
