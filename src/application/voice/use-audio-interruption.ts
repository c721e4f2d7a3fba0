import { useEffect, useEffectEvent } from 'react';

import { useIsLocked } from '@/application/lock/use-is-locked';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

/**
 * Calls `stopAudio` on background, on lock and on unmount. expo-audio only pauses in the
 * background, and would restart on foreground, behind the lock.
 */
export function useAudioInterruption(stopAudio: () => void): void {
  const isLocked = useIsLocked();
  const handleInterruption = useEffectEvent(stopAudio);
  useAppStateListener((appState) => {
    if (appState === 'background') stopAudio();
  });
  useEffect(() => {
    if (!isLocked) return () => handleInterruption();
  }, [isLocked]);
}
