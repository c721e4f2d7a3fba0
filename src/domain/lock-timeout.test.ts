import { hasLockTimedOut } from './lock-timeout';

it.each([
  ['59.999 s on both clocks', 59_999, 59_999, false],
  ['60 s on both clocks', 60_000, 60_000, true],
  ['60 s on the wall clock only', 60_000, 1_000, true],
  ['60 s with the wall clock set back to hide it', 1_000, 60_000, true],
  ['a wall clock earlier than the start', -1, 1_000, true],
])('decides after %s', (_description, wallElapsedMs, monotonicElapsedMs, expected) => {
  const backgroundedAt = { epochMs: 1_000_000, monotonicMs: 500 };
  const resumedAt = { epochMs: 1_000_000 + wallElapsedMs, monotonicMs: 500 + monotonicElapsedMs };

  expect(hasLockTimedOut(backgroundedAt, resumedAt)).toBe(expected);
});
