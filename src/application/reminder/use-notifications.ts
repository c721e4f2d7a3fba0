import { router } from 'expo-router';
import { useEffect } from 'react';

import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

import { syncNotifications } from './reminder-operations';

/** A failure keeps the earlier schedule, and the next return to the foreground retries. */
function refreshSchedule(runtime: Runtime): void {
  syncNotifications(runtime).catch(() => undefined);
}

function openToday(): void {
  // dismissTo needs a stack to pop, and does not switch tabs without one.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Refreshes the schedule at launch and on foreground, and opens Today on a notification press. */
export function useNotifications(): void {
  const runtime = useRuntime();

  useEffect(() => refreshSchedule(runtime), [runtime]);
  useAppStateListener((appState) => {
    if (appState === 'active') refreshSchedule(runtime);
  });

  useEffect(() => runtime.reminderScheduler.addPressListener(openToday), [runtime]);
}
