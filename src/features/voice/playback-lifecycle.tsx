import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/application/runtime/runtime';
import { useAudioInterruption } from '@/application/voice/use-audio-interruption';
import { ScreenWakeLock } from '@/shared/components/screen-wake-lock';

/** Ends playback on navigation, background and lock. Mounted once, in the root layout. */
export function PlaybackLifecycle(): ReactNode {
  const { playbackStore } = useRuntime();
  const isPlaying = useStore(playbackStore, (state) => state.isPlaying);
  const releasePlayback = useStore(playbackStore, (state) => state.releasePlayback);
  const pathname = usePathname();
  useAudioInterruption(releasePlayback);
  useEffect(() => releasePlayback, [pathname, releasePlayback]);
  return isPlaying && <ScreenWakeLock />;
}
