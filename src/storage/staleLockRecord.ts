// A secure record is stale after an erase or an iOS reinstall. If it cannot be deleted, a marker in
// ordinary storage stops it from locking the new data with a forgotten secret.
import type { KeyValueStore } from './keyValueStore';
import { deleteLockRecord } from './lockRecord';

const MARKER_KEY = 'staleLockRecord';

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
  try {
    await deleteLockRecord(secureStorage);
  } catch {
    return storage.set(MARKER_KEY, 'true');
  }
  return removeStaleLockMarker(storage);
}
