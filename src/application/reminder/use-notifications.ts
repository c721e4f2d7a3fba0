import { useEffect } from 'react';

import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { navigateToFirstTab } from '@/shared/navigation/navigate-to-first-tab';

import { syncNotifications } from './reminder-operations';

/** A failure keeps the earlier schedule, and the next return to the foreground retries. */
function refreshSchedule(runtime: Runtime): void {
  syncNotifications(runtime).catch(() => undefined);
}

/** Refreshes the schedule at launch and on foreground, and opens Today on a notification press. */
export function useNotifications(): void {
  const runtime = useRuntime();

  useEffect(() => refreshSchedule(runtime), [runtime]);
  useAppStateListener((appState) => {
    if (appState === 'active') refreshSchedule(runtime);
  });

  useEffect(() => runtime.reminderScheduler.addPressListener(navigateToFirstTab), [runtime]);
}
