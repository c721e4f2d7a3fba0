import type { ReactNode } from 'react';

import { useDateRefresh } from '@/application/date/use-date-refresh';
import { useEntitlementRefresh } from '@/application/plan/use-entitlement-refresh';
import { useNotifications } from '@/application/reminder/use-notifications';
import { LockGate } from '@/features/lock/lock-gate';
import { RootNavigator } from '@/features/navigation/root-navigator';
import { PlaybackLifecycle } from '@/features/voice/playback-lifecycle';
import { WidgetSync } from '@/features/widget/widget-sync';
import { OverlayHost } from '@/shared/overlay/overlay-host';

export default function RootLayout(): ReactNode {
  useDateRefresh();
  useEntitlementRefresh();
  useNotifications();
  return (
    <>
      <WidgetSync />
      <LockGate>
        <OverlayHost>
          <RootNavigator />
          <PlaybackLifecycle />
        </OverlayHost>
      </LockGate>
    </>
  );
}
