import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { STORAGE_KEY_NAMES } from '../constants/labels';
import { formatList } from '../lib/text';
import { updateRuntime } from '../store/runtimeSlice';
import { selectIsLocked } from '../store/selectors/lock';
import { repairCorruptKeys } from '../store/thunks/launch';

/** Tells the user once, after unlocking, which collections launch found to be corrupt. */
export function useCorruptDataNotice(): void {
  const dispatch = useAppDispatch();
  const { showMessage } = useDialogs();
  const isLocked = useAppSelector(selectIsLocked);
  const corruptKeys = useAppSelector((state) => state.runtime.unreportedCorruptKeys);

  useEffect(() => {
    if (isLocked || corruptKeys.length === 0) return;
    dispatch(updateRuntime({ unreportedCorruptKeys: [] }));
    const names = formatList(corruptKeys.map((key) => STORAGE_KEY_NAMES[key]));
    const extentText = corruptKeys.includes('jobs')
      ? 'The shifts of those jobs are kept, but can’t be shown.'
      : 'Everything else is here.';
    void showMessage({
      icon: 'database-alert-outline',
      tone: 'warning',
      title: 'Some saved data was damaged',
      message: `Some of your ${names} couldn’t be read. ${extentText} If something is missing, restore a backup in Settings.`,
    }).then(() => dispatch(repairCorruptKeys(corruptKeys)));
  }, [corruptKeys, dispatch, isLocked, showMessage]);
}
