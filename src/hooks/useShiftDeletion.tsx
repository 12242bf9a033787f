import { useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useShiftActions } from './useShiftActions';
import { IconCircle } from '../components/ui/IconCircle';
import type { Shift } from '../engine/records';
import { isPlanned } from '../engine/shifts';
import { formatDate, formatDateRange } from '../lib/dateFormat';
import { formatCount } from '../lib/numberFormat';
import { selectShifts } from '../store/selectors/records';

function listLaterRepeats(shift: Shift, sortedShifts: readonly Shift[]): Shift[] {
  if (!shift.seriesId || !isPlanned(shift)) return [];
  return sortedShifts.filter(
    (other) => other.seriesId === shift.seriesId && other.date > shift.date && isPlanned(other)
  );
}

/** Returns a function that deletes a shift, offering its later repeats. It resolves to true if it did. */
export function useShiftDeletion(): (shift: Shift) => Promise<boolean> {
  const sortedShifts = useAppSelector(selectShifts);
  const { requestChoice } = useDialogs();
  const { deleteWithUndo } = useShiftActions();

  return async (shift) => {
    const laterRepeats = listLaterRepeats(shift, sortedShifts);
    const lastRepeat = laterRepeats.at(-1);
    if (!lastRepeat) return deleteWithUndo([shift]);
    const scope = await requestChoice({
      title: 'Delete a repeating shift',
      options: [
        {
          value: 'single',
          label: 'Delete only this shift',
          description: formatDate(shift.date, 'weekdayMonthDay'),
          leading: <IconCircle icon="trash-can-outline" tone="error" size={34} />,
        },
        {
          value: 'series',
          label: `Delete this and ${formatCount(laterRepeats.length, 'later repeat')}`,
          description: formatDateRange({ start: shift.date, end: lastRepeat.date }, shift.date),
          leading: <IconCircle icon="delete-sweep-outline" tone="error" size={34} />,
        },
      ],
    });
    return (
      scope !== null && deleteWithUndo(scope === 'single' ? [shift] : [shift, ...laterRepeats])
    );
  };
}
