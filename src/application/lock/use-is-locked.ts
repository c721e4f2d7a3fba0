import { useStore } from 'zustand';

import { useRuntime } from '@/application/runtime/runtime';

/** True while the lock screen covers the app. Screens stay mounted under it. */
export function useIsLocked(): boolean {
  return useStore(useRuntime().lockStore, (state) => state.isLocked);
}
