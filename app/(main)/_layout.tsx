import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PendingPickRecovery } from '@/features/memorial/photos/pending-pick-recovery';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* From iOS 26 a swipe anywhere goes back, which would take the viewer's own swipe. */}
        <Stack.Screen
          name="photo/[id]"
          options={{ animation: 'fade', fullScreenGestureEnabled: false }}
        />
      </Stack>
      <PendingPickRecovery />
    </>
  );
}
