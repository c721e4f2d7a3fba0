import { useEffect } from 'react';
import { AppState, BackHandler } from 'react-native';
import { useStore } from 'zustand';

import type { Runtime } from '@/application/runtime/runtime';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { useBackHandler } from '@/shared/hooks/use-back-handler';

import { applyAppState } from './lock-operations';

/**
 * Runs the lock timeout and the screen protection. Call it above the router: a parent's effect
 * runs last, which gives this Back handler precedence over the router's.
 */
export function useLockLifecycle(runtime: Runtime): void {
  const { lockStore, screenProtection, settingsStore } = runtime;
  const isLocked = useStore(lockStore, (state) => state.isLocked);
  const isLockEnabled = useStore(settingsStore, (state) => state.settings.lockEnabled);

  // The app state can change between the creation of the store and this subscription.
  useEffect(() => applyAppState(runtime, AppState.currentState), [runtime]);
  useAppStateListener((appState) => applyAppState(runtime, appState));

  useBackHandler(() => BackHandler.exitApp(), isLocked);

  useEffect(() => {
    if (!isLockEnabled) return;
    void screenProtection.enableProtection();
    // On Android this rejects if the activity, and its flag with it, is already destroyed.
    return () => void screenProtection.disableProtection().catch(() => undefined);
  }, [screenProtection, isLockEnabled]);
}
