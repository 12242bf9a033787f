import { getLocalDate } from '../../engine/localTime';
import { createFileName } from '../../lib/fileNames';
import {
  getRestoredData,
  MAX_BACKUP_FILE_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
} from '../../storage/backupFormat';
import { ValueTooLargeError } from '../../storage/errors';
import { PENDING_RESTORE_KEY } from '../../storage/keys';
import { serializePendingRestore } from '../../storage/pendingRestore';
import { replaceCollections } from '../dataSlice';
import { updateRuntime } from '../runtimeSlice';
import type { AppThunk } from '../store';
import { createQueuedThunk, ignoreFailure } from './queuedThunk';
import { updateSettings } from './settings';

/** A backup that is valid and small enough to store. */
export interface RestorableBackup extends Backup {
  pendingRestoreText: string;
}

/** Resolves to false when the user cancels. */
export function saveBackupFile(): AppThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    const now = services.getTimestamp();
    const date = getLocalDate(now);
    const isSaved = await services.files.saveFile({
      name: createFileName('backup', now, 'json'),
      mimeType: 'application/json',
      text: serializeBackup({ date, data: getState().data }),
    });
    if (isSaved) await ignoreFailure(dispatch(updateSettings({ lastBackupDate: date })));
    return isSaved;
  };
}

/** Writes nothing. Resolves to null when the user cancels, and rejects for an unusable file. */
export function readBackupFile(): AppThunk<RestorableBackup | null> {
  return async (_dispatch, _getState, { services }) => {
    const file = await services.files.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_FILE_BYTES) {
      throw new ValueTooLargeError('backup file', file.byteCount, MAX_BACKUP_FILE_BYTES);
    }
    const backup = parseBackup(await file.readText());
    return { ...backup, pendingRestoreText: serializePendingRestore(backup) };
  };
}

/** Commits by writing `pendingRestore`. The next write or launch finishes an interrupted restore. */
export function restoreBackup(backup: RestorableBackup): AppThunk {
  return createQueuedThunk(async ({ services, dispatch, getData, flushPendingRestore }) => {
    await services.storage.set(PENDING_RESTORE_KEY, backup.pendingRestoreText);
    dispatch(replaceCollections(getRestoredData(backup, getData().settings.lockType)));
    dispatch(updateRuntime({ isRestorePending: true }));
    await ignoreFailure(flushPendingRestore());
  });
}
