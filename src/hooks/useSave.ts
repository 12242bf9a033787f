import { useAppDispatch } from './useAppStore';
import { useDialogs } from './useDialogs';
import type { Action } from '../components/ui/TextButton';
import { SAVE_FAILED_MESSAGE } from '../constants/labels';
import { ValueTooLargeError } from '../storage/errors';
import type { AppThunk } from '../store/store';

type SaveOutcome<Result> = { isSaved: true; result: Result } | { isSaved: false; result?: never };

type RunSave = <Result>(
  thunk: AppThunk<Result>,
  failureActions?: Action[]
) => Promise<SaveOutcome<Result>>;

/** Returns a function that dispatches a writing thunk and reports its failure to the user. */
export function useSave(): RunSave {
  const dispatch = useAppDispatch();
  const { dismissErrorToast, showMessage, showToast } = useDialogs();

  return async (thunk, failureActions) => {
    dismissErrorToast();
    try {
      return { isSaved: true, result: await dispatch(thunk) };
    } catch (error) {
      if (error instanceof ValueTooLargeError) {
        void showMessage({
          icon: 'database-alert-outline',
          tone: 'error',
          title: 'There’s no room to save this',
          message:
            'Shiftworth holds about 8,000 shifts. Save a backup in Settings, then delete an old job or shifts you no longer need.',
        });
      } else {
        showToast({ message: SAVE_FAILED_MESSAGE, type: 'error', actions: failureActions });
      }
      return { isSaved: false };
    }
  };
}
