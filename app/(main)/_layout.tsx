import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
