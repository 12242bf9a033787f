import type { AppData } from './appData';
import { decodeCollection, encodeCollection, type DecodeResult } from './collectionCodecs';
import { NewerVersionError, ValueTooLargeError } from './errors';
import { isObject, parseJson } from './guards';
import { getCorruptCopyKey, STORAGE_KEYS, type CollectionKey } from './keys';
import type { KeyValueStore } from './keyValueStore';

const STORAGE_VERSION = 1;

/** Android's AsyncStorage writes a value above its 2 MiB cursor window but cannot read it back. */
const MAX_COLLECTION_BYTES = 1_900_000;

export function assertByteLimit(source: string, text: string, maxByteCount: number): void {
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > maxByteCount) throw new ValueTooLargeError(source, byteCount, maxByteCount);
}

/** Throws `ValueTooLargeError` when the text exceeds `MAX_COLLECTION_BYTES`. */
export function serializeCollection<Key extends CollectionKey>(
  key: Key,
  value: AppData[Key]
): string {
  const text = JSON.stringify({ version: STORAGE_VERSION, data: encodeCollection(key, value) });
  assertByteLimit(key, text, MAX_COLLECTION_BYTES);
  return text;
}

/** Throws `NewerVersionError` for text that a later release wrote. */
export function parseCollection<Key extends CollectionKey>(
  key: Key,
  text: string
): DecodeResult<AppData[Key]> {
  const envelope = parseJson(text);
  const { version, data } = isObject(envelope) ? envelope : { version: null, data: null };
  if (typeof version === 'number' && version > STORAGE_VERSION) {
    throw new NewerVersionError(key, version, STORAGE_VERSION);
  }
  return decodeCollection(key, version === STORAGE_VERSION ? data : null);
}

/** Removes `pendingRestore` first and `settings` last. */
export async function removeAllKeys(storage: KeyValueStore): Promise<void> {
  for (const key of STORAGE_KEYS) {
    await storage.remove(getCorruptCopyKey(key));
    await storage.remove(key);
  }
}
