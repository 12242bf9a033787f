const ATTEMPTS_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;
const AUTO_LOCK_TIMEOUT_MS = 60_000;

/** Allows for the small corrections of network time synchronization. */
const CLOCK_DRIFT_TOLERANCE_MS = 2_000;

export interface ClockReading {
  timestamp: number;
  monotonicTime: number;
}

/** Returns the lockout that starts when the count reaches `failedAttempts`, or 0 for none. */
export function getLockoutMs(failedAttempts: number): number {
  if (failedAttempts === 0 || failedAttempts % ATTEMPTS_PER_LOCKOUT !== 0) return 0;
  const earlierLockoutCount = failedAttempts / ATTEMPTS_PER_LOCKOUT - 1;
  return Math.min(FIRST_LOCKOUT_MS * 2 ** earlierLockoutCount, MAX_LOCKOUT_MS);
}

/** Needs both clocks: the user can set the wall clock, and the monotonic one pauses in sleep. */
export function shouldAutoLock(backgrounded: ClockReading, foregrounded: ClockReading): boolean {
  const wallElapsedMs = foregrounded.timestamp - backgrounded.timestamp;
  const monotonicElapsedMs = foregrounded.monotonicTime - backgrounded.monotonicTime;
  const wasClockMovedBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockMovedBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= AUTO_LOCK_TIMEOUT_MS;
}
