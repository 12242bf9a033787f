import { getLockoutMs, shouldAutoLock } from './lockPolicy';

test.each([
  [0, 0],
  [4, 0],
  [5, 30],
  [6, 0],
  [10, 60],
  [15, 120],
  [20, 240],
  [25, 480],
  [30, 900],
  [500, 900],
])('failed attempt %i starts a lockout of %i seconds', (failedAttempts, expectedSeconds) => {
  expect(getLockoutMs(failedAttempts)).toBe(expectedSeconds * 1000);
});

test.each([
  ['a short absence', 59_000, 59_000, false],
  ['a minute asleep', 60_000, 1_000, true],
  ['a wall clock set back to just after leaving', 5_000, 20_000, true],
  ['a small correction by network time', 19_500, 20_000, false],
])(
  'after %s (wall %i ms, monotonic %i ms), shouldAutoLock is %p',
  (_description, timestamp, monotonicTime, expected) => {
    expect(shouldAutoLock({ timestamp: 0, monotonicTime: 0 }, { timestamp, monotonicTime })).toBe(
      expected
    );
  }
);
