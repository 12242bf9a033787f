import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import type { AppThunk } from '../store/store';

/** Returns a function that runs a file-saving thunk and reports its outcome. A cancel is silent. */
export function useFileSave(): (thunk: AppThunk<boolean>, successMessage: string) => Promise<void> {
  const runSave = useSave();
  const { showToast } = useDialogs();
  return async (thunk, successMessage) => {
    const { result: isFileWritten } = await runSave(thunk);
    if (isFileWritten) showToast({ message: successMessage });
  };
}
