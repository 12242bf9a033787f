import { getLocalDate } from '../../engine/localTime';
import { removeAllKeys } from '../../storage/collectionStorage';
import { NewerVersionError } from '../../storage/errors';
import { loadAppData } from '../../storage/loadAppData';
import { LOCK_RECORD_KEY } from '../../storage/lockRecord';
import { replaceCollections } from '../dataSlice';
import { setLockConfiguration } from '../lockSlice';
import { updateRuntime } from '../runtimeSlice';
import type { AppThunk } from '../store';
import { loadLockConfiguration } from './lock';
import { createQueuedThunk, ignoreFailure, type QueuedTaskContext } from './queuedThunk';

async function loadStoredState(context: QueuedTaskContext): Promise<void> {
  const { services, dispatch } = context;
  dispatch(updateRuntime({ today: getLocalDate(services.getTimestamp()) }));
  try {
    const { data, hasStoredKeys, isRestorePending, newlyCorruptKeys } = await loadAppData(
      services.storage
    );
    dispatch(replaceCollections(data));
    dispatch(updateRuntime({ isRestorePending, unreportedCorruptKeys: newlyCorruptKeys }));
    await ignoreFailure(context.flushPendingRestore());
    if (hasStoredKeys) {
      await loadLockConfiguration(context);
    } else {
      // There is nothing to protect, and an iOS keychain record can survive an uninstall.
      await ignoreFailure(services.secureStorage.remove(LOCK_RECORD_KEY));
      dispatch(setLockConfiguration({ status: 'disabled' }));
    }
    dispatch(updateRuntime({ launchStatus: 'ready' }));
  } catch (error) {
    dispatch(
      updateRuntime({
        launchStatus: error instanceof NewerVersionError ? 'newerVersion' : 'unreadable',
      })
    );
  }
}

/** Never rejects; `runtime.launchStatus` holds the outcome. */
export function launchApp(): AppThunk {
  return createQueuedThunk(loadStoredState);
}

export function eraseAllData(): AppThunk {
  return createQueuedThunk(async (context) => {
    try {
      await removeAllKeys(context.services.storage);
    } finally {
      // After a full erase, this removes the secure record. After a partial one, it keeps the lock
      // and brings the store in line with the keys that remain.
      await loadStoredState(context);
    }
  });
}
