import { getSettings } from '@/application/settings/settings';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import {
  applyAppState,
  disableLock,
  enableLock,
  requestUnlock,
  verifyOwner,
} from './lock-operations';

const isLocked = ({ lockStore }) => lockStore.getState().isLocked;

async function createUnlockedRuntime() {
  const runtime = await createSeededRuntime({ settings: { lockEnabled: true } });
  await requestUnlock(runtime);
  return runtime;
}

/** Applies each app state for its duration, then returns to the foreground. */
function applyAppStates(runtime, ...steps) {
  for (const [appState, durationMs] of steps) {
    applyAppState(runtime, appState);
    runtime.clock.advanceTime(durationMs);
  }
  applyAppState(runtime, 'active');
}

describe('applyAppState', () => {
  it('never locks while the lock is off', async () => {
    const runtime = await createSeededRuntime();

    applyAppStates(runtime, ['background', 120_000]);

    expect(isLocked(runtime)).toBe(false);
  });

  it('does not count time that the app is only inactive', async () => {
    const runtime = await createUnlockedRuntime();

    applyAppStates(runtime, ['inactive', 120_000]);

    expect(isLocked(runtime)).toBe(false);
  });

  it('counts from the first of several background events', async () => {
    const runtime = await createUnlockedRuntime();

    applyAppStates(runtime, ['background', 30_000], ['inactive', 0], ['background', 30_000]);

    expect(isLocked(runtime)).toBe(true);
  });

  it('locks when the wall clock is set back to hide the absence', async () => {
    const runtime = await createUnlockedRuntime();
    applyAppState(runtime, 'background');
    runtime.clock.advanceTime(120_000);
    runtime.clock.setTime('2027-03-15T12:00:05Z');

    applyAppState(runtime, 'active');

    expect(isLocked(runtime)).toBe(true);
  });

  it('does not relock after a slow passcode prompt that backgrounded the app', async () => {
    const runtime = await createSeededRuntime({ settings: { lockEnabled: true } });
    const unlockPromise = requestUnlock(runtime);
    applyAppState(runtime, 'background');
    runtime.clock.advanceTime(90_000);
    await unlockPromise;

    applyAppState(runtime, 'active');

    expect(isLocked(runtime)).toBe(false);
  });
});

describe('verifyOwner', () => {
  it.each([
    ['success', true],
    ['no-passcode', true],
    ['cancel', false],
  ])('resolves %s to %s', async (unlockResult, expected) => {
    const runtime = await createSeededRuntime({ unlockResult });

    expect(await verifyOwner(runtime, 'Prompt')).toBe(expected);
  });

  it.each([
    ['lockout', 'UnlockLockout'],
    ['failure', 'UnlockFailed'],
  ])('rejects %s with %s', async (unlockResult, code) => {
    const runtime = await createSeededRuntime({ unlockResult });

    await expect(verifyOwner(runtime, 'Prompt')).rejects.toMatchObject({ code });
  });
});

it('leaves the lock off when enableLock is canceled', async () => {
  const runtime = await createSeededRuntime({ unlockResult: 'cancel' });

  await enableLock(runtime);

  expect(getSettings(runtime).lockEnabled).toBe(false);
});

it.each(['cancel', 'lockout', 'failure'])(
  'leaves the lock on when disableLock ends in %s',
  async (unlockResult) => {
    const runtime = await createSeededRuntime({ settings: { lockEnabled: true }, unlockResult });

    await Promise.allSettled([disableLock(runtime)]);

    expect(getSettings(runtime).lockEnabled).toBe(true);
  },
);
