import { useEffect, type ReactElement } from 'react';

import { SecretEntry, type SecretPrompt } from '../../components/lock/SecretEntry';
import { SECRET_NAMES } from '../../constants/labels';
import { MS_PER_SECOND } from '../../engine/dates';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getLockoutMs } from '../../lib/lockPolicy';
import type { EnabledLock } from '../../store/lockSlice';
import { refreshLock, verifySecret } from '../../store/thunks/lock';

interface CurrentSecretEntryProps extends SecretPrompt {
  lock: EnabledLock;
  onVerified?: () => void;
}

/** Checks the current secret under the attempt limit, for both unlocking and changing the lock. */
export function CurrentSecretEntry({
  lock,
  onVerified,
  ...prompt
}: CurrentSecretEntryProps): ReactElement {
  const dispatch = useAppDispatch();
  const { secretType, lockedUntil, failedAttempts } = lock;
  const now = useCurrentTime(lockedUntil === null ? null : MS_PER_SECOND);
  const lockoutMs = Math.max(0, (lockedUntil ?? now) - now);
  const wasClockMovedBack = lockoutMs > getLockoutMs(failedAttempts);

  useEffect(() => {
    if (wasClockMovedBack) void dispatch(refreshLock());
  }, [wasClockMovedBack, dispatch]);

  async function checkSecret(secret: string): Promise<string | null> {
    try {
      if (!(await dispatch(verifySecret(secret)))) {
        return `Wrong ${SECRET_NAMES[secretType]}. Try again.`;
      }
    } catch {
      return 'Secure storage didn’t respond. Try again, or restart your phone.';
    }
    onVerified?.();
    return null;
  }

  return (
    <SecretEntry
      {...prompt}
      secretType={secretType}
      lockoutSeconds={Math.ceil(lockoutMs / MS_PER_SECOND)}
      onSubmit={checkSecret}
    />
  );
}
