import type { AppData } from './appData';
import { decodeCollection, encodeCollection, type DecodeResult } from './collectionCodecs';
import { assertByteLimit, assertNotNewerVersion } from './errors';
import { isObject, parseJson } from './guards';
import { COLLECTION_KEYS, getCorruptCopyKeys, STORAGE_KEYS, type CollectionKey } from './keys';
import type { KeyValueStore } from './keyValueStore';

const STORAGE_VERSION = 1;

/** Android's AsyncStorage writes a value above its 2 MiB cursor window but cannot read it back. */
const MAX_COLLECTION_BYTES = 1_900_000;

/** A restore stores all records under one key, so their total must fit the cursor window too. */
const MAX_RECORD_BYTES = 2_000_000;

/** Returns the text of each key. Throws `ValueTooLargeError` when `data` exceeds either limit. */
export function serializeAppData(data: AppData): Record<CollectionKey, string> {
  const texts = {} as Record<CollectionKey, string>;
  let recordByteCount = 0;
  for (const key of COLLECTION_KEYS) {
    texts[key] = JSON.stringify({
      version: STORAGE_VERSION,
      data: encodeCollection(key, data[key]),
    });
    const byteCount = new TextEncoder().encode(texts[key]).length;
    assertByteLimit(key, byteCount, MAX_COLLECTION_BYTES);
    if (key !== 'settings') recordByteCount += byteCount;
  }
  assertByteLimit('the total of all records', recordByteCount, MAX_RECORD_BYTES);
  return texts;
}

/** Throws `NewerVersionError` for text that a later release wrote. */
export function parseCollection<Key extends CollectionKey>(
  key: Key,
  text: string
): DecodeResult<AppData[Key]> {
  const envelope = parseJson(text);
  const { version, data } = isObject(envelope) ? envelope : { version: null, data: null };
  assertNotNewerVersion(key, version, STORAGE_VERSION);
  return decodeCollection(key, version === STORAGE_VERSION ? data : null);
}

/** Removes `pendingRestore` first and `settings` last. */
export async function removeAllKeys(storage: KeyValueStore): Promise<void> {
  for (const key of STORAGE_KEYS) {
    for (const copyKey of getCorruptCopyKeys(key)) await storage.remove(copyKey);
    await storage.remove(key);
  }
}
