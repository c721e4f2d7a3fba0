import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { ClockReading } from '@/domain/lock-timeout';

interface LockState {
  isLocked: boolean;
  /** True from a launch or a timeout until the lock screen has prompted once. */
  isAutoPromptPending: boolean;
  /** Changes in the same update as `isLocked`, so no render falls between the overlay and the lock. */
  isAppActive: boolean;
  backgroundedAt: ClockReading | null;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(isLocked: boolean): LockStore {
  return createStore<LockState>(() => ({
    isLocked,
    isAutoPromptPending: isLocked,
    isAppActive: AppState.currentState === 'active',
    backgroundedAt: null,
  }));
}
