// A restore spans several keys, and `multiSet` is not atomic on iOS. Writing the whole backup to
// one key is therefore the commit point; `completeRestore` is idempotent and can be repeated.
import type { AppData } from './appData';
import { serializeBackup, type Backup } from './backupFormat';
import { serializeAppData } from './collectionStorage';
import { COLLECTION_KEYS, PENDING_RESTORE_KEY } from './keys';
import type { KeyValueStore } from './keyValueStore';

export function commitRestore(storage: KeyValueStore, backup: Backup): Promise<void> {
  return storage.set(PENDING_RESTORE_KEY, serializeBackup(backup));
}

export async function completeRestore(storage: KeyValueStore, data: AppData): Promise<void> {
  const texts = serializeAppData(data);
  for (const key of COLLECTION_KEYS) await storage.set(key, texts[key]);
  await storage.remove(PENDING_RESTORE_KEY);
}
