// A restore spans several keys, and `multiSet` is not atomic on iOS. Writing the whole backup to
// one key is therefore the commit point; `completeRestore` is idempotent and can be repeated.
import type { AppData } from './appData';
import { serializeBackup, type Backup } from './backupFormat';
import { assertByteLimit, serializeCollection } from './collectionStorage';
import { COLLECTION_KEYS, PENDING_RESTORE_KEY } from './keys';
import type { KeyValueStore } from './keyValueStore';

/** Fits a full `shifts` collection plus the others, within Android's 2 MiB cursor window. */
const MAX_PENDING_RESTORE_BYTES = 2_000_000;

/** Throws `ValueTooLargeError` when the backup, or one of its collections, cannot be stored. */
export function serializePendingRestore(backup: Backup): string {
  for (const key of COLLECTION_KEYS) serializeCollection(key, backup.data[key]);
  const text = serializeBackup(backup);
  assertByteLimit(PENDING_RESTORE_KEY, text, MAX_PENDING_RESTORE_BYTES);
  return text;
}

export async function completeRestore(storage: KeyValueStore, data: AppData): Promise<void> {
  for (const key of COLLECTION_KEYS) await storage.set(key, serializeCollection(key, data[key]));
  await storage.remove(PENDING_RESTORE_KEY);
}
