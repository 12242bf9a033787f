import { createQueuedThunk, ignoreFailure, type QueuedTaskContext } from './queuedThunk';
import { getLockoutMs } from '../../lib/lockPolicy';
import type { SecretType } from '../../storage/appData';
import {
  deleteLockRecord,
  LOCK_RECORD_KEY,
  readLockRecord,
  writeLockRecord,
  type LockRecord,
} from '../../storage/lockRecord';
import { hasStaleLockMarker, removeStaleLockMarker } from '../../storage/staleLockRecord';
import { markAuthenticated, setLockConfiguration } from '../lockSlice';
import type { AppThunk, StoreServices } from '../store';

function hashSecret(services: StoreServices, salt: string, secret: string): Promise<string> {
  // Keyboards differ in whether they emit composed or decomposed accents.
  return services.computeSha256(salt + secret.normalize('NFC'));
}

function dispatchLockConfiguration({ dispatch }: QueuedTaskContext, record: LockRecord): void {
  const { lockType, failedAttempts, lockedUntil } = record;
  dispatch(
    setLockConfiguration({ status: 'enabled', secretType: lockType, failedAttempts, lockedUntil })
  );
}

/** Shortens a lockout that a clock moved backward has stretched past its length. */
async function readClampedRecord({ services }: QueuedTaskContext): Promise<LockRecord | null> {
  const record = await readLockRecord(services.secureStorage);
  if (!record || record.lockedUntil === null) return record;
  const maxLockedUntil = services.getTimestamp() + getLockoutMs(record.failedAttempts);
  if (record.lockedUntil <= maxLockedUntil) return record;
  const clampedRecord = { ...record, lockedUntil: maxLockedUntil };
  await ignoreFailure(writeLockRecord(services.secureStorage, clampedRecord));
  return clampedRecord;
}

/** The secure record is authoritative, and every unlock retries this copy of its type. */
async function mirrorLockType(context: QueuedTaskContext, { lockType }: LockRecord): Promise<void> {
  if (context.getData().settings.lockType === lockType) return;
  await ignoreFailure(context.writeSettings({ lockType }));
}

export async function loadLockConfiguration(context: QueuedTaskContext): Promise<void> {
  try {
    const record = await readClampedRecord(context);
    if (record) {
      dispatchLockConfiguration(context, record);
    } else {
      const expectsRecord = context.getData().settings.lockType !== 'none';
      context.dispatch(
        setLockConfiguration({ status: expectsRecord ? 'recordMissing' : 'disabled' })
      );
    }
  } catch {
    context.dispatch(setLockConfiguration({ status: 'recordUnreadable' }));
  }
}

export function refreshLock(): AppThunk {
  return createQueuedThunk(loadLockConfiguration);
}

/** Authenticates on a match. Resolves to false for a wrong secret or during a lockout. */
export function verifySecret(secret: string): AppThunk<boolean> {
  return createQueuedThunk(async (context) => {
    const { services } = context;
    const record = await readClampedRecord(context);
    if (!record) throw new Error(`Secure storage key "${LOCK_RECORD_KEY}" is missing`);
    const now = services.getTimestamp();
    if (record.lockedUntil !== null && now < record.lockedUntil) {
      dispatchLockConfiguration(context, record);
      return false;
    }

    // The attempt is stored as failed before the comparison, so neither a killed process nor a
    // rejected write yields an uncounted guess.
    const failedAttempts = record.failedAttempts + 1;
    const lockoutMs = getLockoutMs(failedAttempts);
    const failedRecord = {
      ...record,
      failedAttempts,
      lockedUntil: lockoutMs > 0 ? now + lockoutMs : null,
    };
    await writeLockRecord(services.secureStorage, failedRecord);
    if ((await hashSecret(services, record.secretSalt, secret)) !== record.secretHash) {
      dispatchLockConfiguration(context, failedRecord);
      return false;
    }

    const resetRecord = { ...record, failedAttempts: 0, lockedUntil: null };
    await ignoreFailure(writeLockRecord(services.secureStorage, resetRecord));
    dispatchLockConfiguration(context, resetRecord);
    context.dispatch(markAuthenticated());
    await mirrorLockType(context, record);
    return true;
  });
}

/** Commits by writing the secure record. */
export function setLock(lockType: SecretType, secret: string): AppThunk {
  return createQueuedThunk(async (context) => {
    const { services } = context;
    const secretSalt = await services.generateSalt();
    const secretHash = await hashSecret(services, secretSalt, secret);
    const record = { lockType, secretHash, secretSalt, failedAttempts: 0, lockedUntil: null };
    const replacesStaleRecord = await hasStaleLockMarker(services.storage);
    await writeLockRecord(services.secureStorage, record);
    if (replacesStaleRecord) await removeStaleLockMarker(services.storage);
    context.dispatch(markAuthenticated());
    dispatchLockConfiguration(context, record);
    await mirrorLockType(context, record);
  });
}

/** Settings go first: a lock in settings without a secure record could never be opened. */
export function removeLock(): AppThunk {
  return createQueuedThunk(async ({ services, dispatch, writeSettings }) => {
    await writeSettings({ lockType: 'none' });
    await deleteLockRecord(services.secureStorage);
    dispatch(setLockConfiguration({ status: 'disabled' }));
  });
}
