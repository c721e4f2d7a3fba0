import { useEffect } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useRuntime } from '@/application/runtime/runtime';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

/** Asks the app store at launch, on a new day, on foreground and when it reports a change. */
export function useEntitlementRefresh(): void {
  const { billing, entitlementStore } = useRuntime();
  const { refreshEntitlement } = entitlementStore.getState();
  const currentDate = useCurrentDate();

  useEffect(() => {
    void refreshEntitlement();
  }, [refreshEntitlement, currentDate]);

  useEffect(() => billing.addChangeListener(refreshEntitlement), [billing, refreshEntitlement]);

  useAppStateListener((appState) => {
    if (appState === 'active') void refreshEntitlement();
  });
}
