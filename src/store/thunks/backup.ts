import { createQueuedThunk, ignoreFailure } from './queuedThunk';
import { updateSettings } from './settings';
import { getLocalDate } from '../../engine/localTime';
import { createFileName } from '../../lib/fileNames';
import type { PickedDirectory, PickedFile } from '../../services/types';
import {
  getRestoredData,
  MAX_BACKUP_FILE_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
} from '../../storage/backupFormat';
import { serializeAppData } from '../../storage/collectionStorage';
import { assertByteLimit } from '../../storage/errors';
import { commitRestore } from '../../storage/pendingRestore';
import { replaceCollections } from '../dataSlice';
import { updateRuntime } from '../runtimeSlice';
import type { AppThunk } from '../store';

export function saveBackupFile(directory: PickedDirectory): AppThunk {
  return async (dispatch, getState, { services }) => {
    const now = services.getTimestamp();
    const date = getLocalDate(now);
    directory.writeFile({
      name: createFileName('backup', now, 'json'),
      mimeType: 'application/json',
      text: serializeBackup({ date, data: getState().data }),
    });
    await ignoreFailure(dispatch(updateSettings({ lastBackupDate: date })));
  };
}

async function readRestorableBackup(file: PickedFile): Promise<Backup> {
  assertByteLimit('backup file', file.byteCount, MAX_BACKUP_FILE_BYTES);
  const backup = parseBackup(await file.readText());
  // Throws when the records exceed the storage limits.
  serializeAppData(backup.data);
  return backup;
}

/** Writes nothing. Resolves to null when the user cancels, and rejects for an unusable file. */
export function readBackupFile(): AppThunk<Backup | null> {
  return async (_dispatch, _getState, { services }) => {
    const file = await services.files.pickFile();
    if (!file) return null;
    try {
      return await readRestorableBackup(file);
    } finally {
      file.releaseFile();
    }
  };
}

/** Commits by writing `pendingRestore`. The next write or launch finishes an interrupted restore. */
export function restoreBackup(backup: Backup): AppThunk {
  return createQueuedThunk(async ({ services, dispatch, getData, flushPendingRestore }) => {
    await commitRestore(services.storage, backup);
    dispatch(replaceCollections(getRestoredData(backup, getData().settings.lockType)));
    dispatch(updateRuntime({ isRestorePending: true }));
    await ignoreFailure(flushPendingRestore());
  });
}
