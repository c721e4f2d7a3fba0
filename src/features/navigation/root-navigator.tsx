import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '@/application/settings/settings';
import { useSettingsRecovery } from '@/application/settings/use-settings-recovery';

/** Offers either onboarding or the journal, so that no link leads from one to the other. */
export function RootNavigator(): ReactNode {
  const { onboardingCompleted } = useSettings();
  useSettingsRecovery();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={onboardingCompleted}>
        <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingCompleted}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
