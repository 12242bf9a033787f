import { EMPTY_APP_DATA, type AppData } from './appData';
import { getRestoredData, InvalidBackupError, parseBackup, type Backup } from './backupFormat';
import { parseCollection } from './collectionStorage';
import {
  getCorruptCopyKeys,
  PENDING_RESTORE_KEY,
  STORAGE_KEYS,
  type CollectionKey,
  type StorageKey,
} from './keys';
import type { KeyValueStore } from './keyValueStore';

interface LoadResult {
  data: AppData;
  hasStoredKeys: boolean;
  /** True when `data` comes from a committed restore whose writes are incomplete. */
  isRestorePending: boolean;
  corruptKeys: StorageKey[];
}

async function copyCorruptText(
  storage: KeyValueStore,
  key: StorageKey,
  text: string
): Promise<void> {
  const [firstCopyKey, latestCopyKey] = getCorruptCopyKeys(key);
  const firstCopy = await storage.get(firstCopyKey);
  if (firstCopy !== text) {
    await storage.set(firstCopy === null ? firstCopyKey : latestCopyKey, text);
  }
}

/** Rejects when a key is unreadable, has a newer version, or is corrupt and cannot be copied. */
export async function loadAppData(storage: KeyValueStore): Promise<LoadResult> {
  const texts = await Promise.all(STORAGE_KEYS.map((key) => storage.get(key)));
  const corruptTexts = new Map<StorageKey, string>();

  function readCollection<Key extends CollectionKey>(key: Key): AppData[Key] {
    const text = texts[STORAGE_KEYS.indexOf(key)];
    if (text === null) return EMPTY_APP_DATA[key];
    const { value, isIntact } = parseCollection(key, text);
    if (!isIntact) corruptTexts.set(key, text);
    return value;
  }

  function readPendingBackup(): Backup | null {
    const text = texts[STORAGE_KEYS.indexOf(PENDING_RESTORE_KEY)];
    if (text === null) return null;
    try {
      return parseBackup(text);
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      corruptTexts.set(PENDING_RESTORE_KEY, text);
      return null;
    }
  }

  const storedData: AppData = {
    jobs: readCollection('jobs'),
    shifts: readCollection('shifts'),
    payStubs: readCollection('payStubs'),
    taxProfile: readCollection('taxProfile'),
    settings: readCollection('settings'),
  };
  const pendingBackup = readPendingBackup();
  for (const [key, text] of corruptTexts) await copyCorruptText(storage, key, text);
  return {
    data: pendingBackup ? getRestoredData(pendingBackup, storedData.settings.lockType) : storedData,
    hasStoredKeys: texts.some((text) => text !== null),
    isRestorePending: pendingBackup !== null,
    corruptKeys: [...corruptTexts.keys()],
  };
}
