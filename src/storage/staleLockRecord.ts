// A secure record is stale after an erase or an iOS reinstall. If it cannot be deleted, a marker in
// ordinary storage stops it from locking the new data with a forgotten secret.
import type { KeyValueStore } from './keyValueStore';
import { LOCK_RECORD_KEY } from './lockRecord';

const MARKER_KEY = 'staleLockRecord';

async function tryDeleteLockRecord(secureStorage: KeyValueStore): Promise<boolean> {
  try {
    await secureStorage.remove(LOCK_RECORD_KEY);
    // On iOS, a failed delete resolves without an error.
    return (await secureStorage.get(LOCK_RECORD_KEY)) === null;
  } catch {
    return false;
  }
}

export async function hasStaleLockMarker(storage: KeyValueStore): Promise<boolean> {
  return (await storage.get(MARKER_KEY)) !== null;
}

export function removeStaleLockMarker(storage: KeyValueStore): Promise<void> {
  return storage.remove(MARKER_KEY);
}

export async function discardLockRecord(
  storage: KeyValueStore,
  secureStorage: KeyValueStore
): Promise<void> {
  if (await tryDeleteLockRecord(secureStorage)) await removeStaleLockMarker(storage);
  else await storage.set(MARKER_KEY, 'true');
}
