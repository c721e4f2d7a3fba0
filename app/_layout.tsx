import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useDateRefresh } from '@/application/date/use-date-refresh';
import { useEntitlementRefresh } from '@/application/plan/use-entitlement-refresh';
import { OverlayHost } from '@/shared/overlay/overlay-host';

export default function RootLayout(): ReactNode {
  useDateRefresh();
  useEntitlementRefresh();
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayHost>
  );
}
