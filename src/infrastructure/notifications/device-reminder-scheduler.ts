import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import type { PlannedNotification } from '@/domain/notification-plan';
import type { Clock } from '@/infrastructure/platform/clock';
import { createTaskQueue } from '@/shared/async/task-queue';

import type { ReminderScheduler } from './reminder-scheduler';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders' };

/** plugins/with-notification-icon.ts creates this drawable. */
const ANDROID_ICON_NAME = 'ic_notification';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifee.isChannelBlocked(ANDROID_CHANNEL.id));
}

async function requestPermission(): Promise<boolean> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.requestPermission({ badge: false, carPlay: false });
  return hasPermission();
}

async function scheduleNotification({ id, epochMs, body }: PlannedNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      body,
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: ANDROID_ICON_NAME,
        // Without pressAction, a tap does not open the app.
        pressAction: { id: 'default' },
      },
    },
    // The trigger is inexact: `alarmManager` would need the exact-alarm permission.
    { type: TriggerType.TIMESTAMP, timestamp: epochMs },
  );
}

/** Call it while the bundle loads: Android delivers background events before any component mounts. */
export function createDeviceReminderScheduler(clock: Clock): ReminderScheduler {
  const enqueueTask = createTaskQueue();
  const pressListeners = new Set<() => void>();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) pressListeners.forEach((listener) => listener());
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function reconcileTriggers(notifications: readonly PlannedNotification[]): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const plannedIds = notifications.map(({ id }) => id);
    for (const id of pendingIds) {
      if (!plannedIds.includes(id)) await notifee.cancelTriggerNotification(id);
    }
    const missingNotifications = notifications.filter(({ id }) => !pendingIds.includes(id));
    if (missingNotifications.length > 0) await notifee.createChannel(ANDROID_CHANNEL);
    for (const notification of missingNotifications) {
      // Notifee throws for a time that has passed since it was planned.
      if (notification.epochMs > clock.getEpochMs()) await scheduleNotification(notification);
    }
  }

  return {
    hasPermission,
    requestPermission,
    replaceNotifications: (notifications) => enqueueTask(() => reconcileTriggers(notifications)),
    clearNotifications: () => enqueueTask(() => notifee.cancelAllNotifications()),
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
