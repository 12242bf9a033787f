import type { SecretType } from '../../src/storage/appData';
import type { LockRecord } from '../../src/storage/lockRecord';

const SALT = 'dev-salt';

/** SHA-256 of `SALT` followed by the PIN "1234" or the password "payday". */
const HASHES: Record<SecretType, string> = {
  pin: '07a68621c0f87e73d10e232ea1a4036b5c1e7ea1a9986a2d539755792de00836',
  password: 'df69e5ea36196e5221ce8140ed03575f717476fe74782a4da5928f0585d427dd',
};

export function createTestLockRecord(lockType: SecretType): LockRecord {
  return {
    lockType,
    secretHash: HASHES[lockType],
    secretSalt: SALT,
    failedAttempts: 0,
    lockedUntil: null,
  };
}
