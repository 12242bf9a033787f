import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDialogs } from './useDialogs';
import { STORAGE_KEY_NAMES } from '../constants/labels';
import { formatList } from '../lib/text';
import { updateRuntime } from '../store/runtimeSlice';
import { selectIsLocked } from '../store/selectors/lock';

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
    void showMessage({
      icon: 'database-alert-outline',
      tone: 'warning',
      title: 'Some saved data was damaged',
      message: `Some of your ${names} couldn’t be read. Everything else is here. If something is missing, restore a backup in Settings.`,
    });
  }, [corruptKeys, dispatch, isLocked, showMessage]);
}
