import type { AppData } from './appData';

export type CollectionKey = keyof AppData;

/** `settings` is last because it holds `lockType`, which must outlive the data in an erase. */
export const COLLECTION_KEYS: readonly CollectionKey[] = [
  'jobs',
  'shifts',
  'payStubs',
  'taxProfile',
  'settings',
];

export const PENDING_RESTORE_KEY = 'pendingRestore';

export type StorageKey = CollectionKey | typeof PENDING_RESTORE_KEY;

export const STORAGE_KEYS: readonly StorageKey[] = [PENDING_RESTORE_KEY, ...COLLECTION_KEYS];

/** The first corrupt text of a key is kept until an erase; a later one replaces only the second copy. */
export function getCorruptCopyKeys(key: StorageKey): [firstCopyKey: string, latestCopyKey: string] {
  return [`${key}.corrupt`, `${key}.corrupt.latest`];
}
