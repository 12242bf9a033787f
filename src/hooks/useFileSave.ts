import { useAppDispatch } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useRunAsUnfinishedTask } from './useUnfinishedTasks';
import type { AppThunk } from '../store/store';

/** Returns a function that runs a file-saving thunk and reports its outcome. A cancel is silent. */
export function useFileSave(): (thunk: AppThunk<boolean>, successMessage: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { showMessage, showToast } = useDialogs();
  const runAsUnfinishedTask = useRunAsUnfinishedTask();
  return (thunk, successMessage) =>
    runAsUnfinishedTask(async () => {
      try {
        if (await dispatch(thunk)) showToast({ message: successMessage });
      } catch {
        await showMessage({
          icon: 'file-alert-outline',
          tone: 'error',
          title: 'Couldn’t save the file',
          message: 'Try again with another folder, or free up some space on this phone.',
        });
      }
    });
}
