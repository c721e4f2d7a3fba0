const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  epochMs: number;
  monotonicMs: number;
}

/** Either clock can end the timeout. A wall clock that was set back ends it at once. */
export function hasLockTimedOut(backgroundedAt: ClockReading, resumedAt: ClockReading): boolean {
  const wallElapsedMs = resumedAt.epochMs - backgroundedAt.epochMs;
  const monotonicElapsedMs = resumedAt.monotonicMs - backgroundedAt.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
