import type { PlannedNotification } from '@/domain/notification-plan';
import type { ReminderScheduler } from '@/infrastructure/notifications/reminder-scheduler';

/** Records the schedule and delivers nothing. */
export class FakeReminderScheduler implements ReminderScheduler {
  notifications: readonly PlannedNotification[] = [];
  permissionRequestCount = 0;
  private readonly pressListeners = new Set<() => void>();

  constructor(public isPermissionGranted = true) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async replaceNotifications(notifications: readonly PlannedNotification[]): Promise<void> {
    this.notifications = notifications;
  }

  async clearNotifications(): Promise<void> {
    this.notifications = [];
  }

  addPressListener(listener: () => void): () => void {
    this.pressListeners.add(listener);
    return () => void this.pressListeners.delete(listener);
  }

  emitPress(): void {
    this.pressListeners.forEach((listener) => listener());
  }
}
