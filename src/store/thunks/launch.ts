import { loadLockConfiguration } from './lock';
import { createQueuedThunk, ignoreFailure, type QueuedTaskContext } from './queuedThunk';
import { getLocalHour } from '../../engine/localTime';
import { removeAllKeys } from '../../storage/collectionStorage';
import { NewerVersionError } from '../../storage/errors';
import { PENDING_RESTORE_KEY, type StorageKey } from '../../storage/keys';
import { loadAppData } from '../../storage/loadAppData';
import { discardLockRecord, hasStaleLockMarker } from '../../storage/staleLockRecord';
import { replaceCollections } from '../dataSlice';
import { setLockConfiguration } from '../lockSlice';
import { updateRuntime } from '../runtimeSlice';
import type { AppThunk } from '../store';

async function loadStoredState(context: QueuedTaskContext): Promise<void> {
  const { services, dispatch } = context;
  dispatch(updateRuntime(getLocalHour(services.getTimestamp())));
  try {
    const { data, hasStoredKeys, isRestorePending, corruptKeys } = await loadAppData(
      services.storage
    );
    dispatch(replaceCollections(data));
    dispatch(updateRuntime({ isRestorePending, unreportedCorruptKeys: corruptKeys }));
    await ignoreFailure(context.flushPendingRestore());
    if (hasStoredKeys && !(await hasStaleLockMarker(services.storage))) {
      await loadLockConfiguration(context);
    } else {
      await ignoreFailure(discardLockRecord(services.storage, services.secureStorage));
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

/** Replaces each corrupt value with its valid records, so that the next launch does not report it. */
export function repairCorruptKeys(keys: readonly StorageKey[]): AppThunk {
  return createQueuedThunk(async ({ services, getData, writeCollection }) => {
    for (const key of keys) {
      await ignoreFailure(
        key === PENDING_RESTORE_KEY
          ? services.storage.remove(key)
          : writeCollection(key, getData()[key])
      );
    }
  });
}
