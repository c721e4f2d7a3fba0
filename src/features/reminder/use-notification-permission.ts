import { useRuntime } from '@/application/runtime/runtime';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { usePermissionDialog } from '@/shared/overlay/use-permission-dialog';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Read again on foreground, because the writer changes it in the system settings. */
  isDenied: boolean;
  showDeniedDialog: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { queryClient } = useRuntime();
  const showPermissionDialog = usePermissionDialog();
  // A failed check gives null, so that it does not replace the app with the failure screen.
  const hasPermission = useScreenQuery(
    QUERY_KEY,
    ({ reminderScheduler }) => reminderScheduler.hasPermission().catch(() => null),
    { staleTime: 0 },
  );

  useAppStateListener((appState) => {
    if (appState === 'active') void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });

  return {
    isDenied: hasPermission === false,
    showDeniedDialog: () =>
      showPermissionDialog({
        icon: 'bell',
        title: 'Notifications are off',
        message:
          'To get a reminder, allow notifications for Rosemary in your phone’s settings. A reminder never shows a name or anything you wrote.',
      }),
  };
}
