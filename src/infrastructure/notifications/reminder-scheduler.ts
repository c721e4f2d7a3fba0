import type { PlannedNotification } from '@/domain/notification-plan';

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system's request if it still can, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Makes `notifications` the only pending ones. */
  replaceNotifications(notifications: readonly PlannedNotification[]): Promise<void>;
  /** Removes pending and delivered notifications. */
  clearNotifications(): Promise<void>;
  /** Returns a function that removes `listener`. */
  addPressListener(listener: () => void): () => void;
}
