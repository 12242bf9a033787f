import { useAppDispatch } from './useAppStore';
import { useDialogs } from './useDialogs';
import { EraseDialog } from '../components/settings/EraseDialog';
import { eraseAllData } from '../store/thunks/launch';

/** Returns a function that asks for the typed confirmation and then erases everything. */
export function useEraseAllData(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { openDialog, showToast } = useDialogs();
  return async () => {
    const isConfirmed = await openDialog<boolean>((closeDialog) => (
      <EraseDialog onClose={closeDialog} />
    ));
    if (!isConfirmed) return;
    try {
      await dispatch(eraseAllData());
    } catch {
      showToast({ type: 'error', message: 'Couldn’t erase everything — try again' });
    }
  };
}
