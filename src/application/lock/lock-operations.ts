import type { AppStateStatus } from 'react-native';

import type { Runtime } from '@/application/runtime/runtime';
import { getSettings, updateSettings } from '@/application/settings/settings';
import { AppError } from '@/domain/app-error';
import { type ClockReading, hasLockTimedOut } from '@/domain/lock-timeout';
import type { Settings } from '@/domain/settings';
import type { AuthenticationResult } from '@/infrastructure/platform/authenticator';

function readClock({ clock }: Runtime): ClockReading {
  return { epochMs: clock.getEpochMs(), monotonicMs: clock.getMonotonicMs() };
}

/** Only `background` starts the timeout: iOS reports `inactive` for the unlock prompt itself. */
export function applyAppState(runtime: Runtime, appState: AppStateStatus): void {
  const { lockStore } = runtime;
  const { backgroundedAt } = lockStore.getState();
  const now = readClock(runtime);
  if (appState === 'background') {
    lockStore.setState({ isAppActive: false, backgroundedAt: backgroundedAt ?? now });
  } else if (appState === 'active') {
    const shouldLock =
      getSettings(runtime).lockEnabled && backgroundedAt && hasLockTimedOut(backgroundedAt, now);
    lockStore.setState({
      isAppActive: true,
      backgroundedAt: null,
      ...(shouldLock && { isLocked: true, isAutoPromptPending: true }),
    });
  } else {
    lockStore.setState({ isAppActive: false });
  }
}

/** Locks without an automatic prompt, which face unlock would answer at once. */
export function lockJournal({ lockStore }: Runtime): void {
  lockStore.setState({ isLocked: true });
}

function unlockJournal(runtime: Runtime): void {
  runtime.lockStore.setState(({ backgroundedAt }) => ({
    isLocked: false,
    isAutoPromptPending: false,
    // Android's passcode prompt backgrounds the app, and that time must not count.
    backgroundedAt: backgroundedAt && readClock(runtime),
  }));
}

/** Shows the system prompt, and unlocks the journal if it succeeds. */
export async function requestUnlock(
  runtime: Runtime,
  promptMessage = 'Unlock your journal',
): Promise<AuthenticationResult> {
  runtime.lockStore.setState({ isAutoPromptPending: false });
  const result = await runtime.authenticator.authenticateOwner(promptMessage);
  if (result === 'success') unlockJournal(runtime);
  return result;
}

/** Unlocks if the phone still has no passcode, and prompts as usual if it has one again. */
export async function requestUnlockWithoutPasscode(
  runtime: Runtime,
): Promise<AuthenticationResult> {
  const result = await requestUnlock(runtime);
  if (result === 'no-passcode') unlockJournal(runtime);
  return result;
}

function assertPromptCompleted(result: AuthenticationResult): void {
  if (result === 'lockout') throw new AppError('UnlockLockout', 'Authentication is locked out');
  if (result === 'failure') throw new AppError('UnlockFailed', 'Authentication failed');
}

/**
 * The unlock check before a sensitive operation, whatever the lock setting. Resolves to false on
 * cancellation and rejects on failure. A phone without a passcode passes.
 */
export async function verifyOwner(runtime: Runtime, promptMessage: string): Promise<boolean> {
  const result = await requestUnlock(runtime, promptMessage);
  assertPromptCompleted(result);
  return result !== 'cancel';
}

/** Stores `otherChanges` in the same write. A cancellation changes nothing. */
export async function enableLock(
  runtime: Runtime,
  otherChanges: Partial<Settings> = {},
): Promise<void> {
  const result = await requestUnlock(runtime, 'Turn on the lock');
  assertPromptCompleted(result);
  if (result === 'no-passcode') throw new AppError('PasscodeRequired', 'No passcode is enrolled');
  if (result === 'cancel') return;
  await updateSettings(runtime, { ...otherChanges, lockEnabled: true });
}

export async function disableLock(runtime: Runtime): Promise<void> {
  if (!(await verifyOwner(runtime, 'Turn off the lock'))) return;
  await updateSettings(runtime, { lockEnabled: false });
}
