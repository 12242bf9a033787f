import { SECRET_TYPES, type SecretType } from './appData';
import {
  allowNull,
  createEnumGuard,
  decodeFields,
  isNonEmptyString,
  isNonNegativeInteger,
  parseJson,
  type FieldGuards,
} from './guards';
import type { KeyValueStore } from './keyValueStore';

export const LOCK_RECORD_KEY = 'lock';

export interface LockRecord {
  lockType: SecretType;
  /** Hex SHA-256 of `secretSalt` followed by the secret. */
  secretHash: string;
  secretSalt: string;
  failedAttempts: number;
  lockedUntil: number | null;
}

const LOCK_RECORD_GUARDS: FieldGuards<LockRecord> = {
  lockType: createEnumGuard(SECRET_TYPES),
  secretHash: isNonEmptyString,
  secretSalt: isNonEmptyString,
  failedAttempts: isNonNegativeInteger,
  lockedUntil: allowNull(isNonNegativeInteger),
};

/** Resolves to null when there is no record. Rejects when the record is unreadable or invalid. */
export async function readLockRecord(secureStorage: KeyValueStore): Promise<LockRecord | null> {
  const text = await secureStorage.get(LOCK_RECORD_KEY);
  if (text === null) return null;
  const record = decodeFields<LockRecord>(parseJson(text), LOCK_RECORD_GUARDS);
  if (!record) throw new Error(`Secure storage key "${LOCK_RECORD_KEY}" holds an invalid record`);
  return record;
}

export function writeLockRecord(secureStorage: KeyValueStore, record: LockRecord): Promise<void> {
  return secureStorage.set(LOCK_RECORD_KEY, JSON.stringify(record));
}

export async function deleteLockRecord(secureStorage: KeyValueStore): Promise<void> {
  await secureStorage.remove(LOCK_RECORD_KEY);
  // On iOS, a failed delete resolves without an error.
  if ((await secureStorage.get(LOCK_RECORD_KEY)) !== null) {
    throw new Error(`Secure storage key "${LOCK_RECORD_KEY}" still exists after its removal`);
  }
}
