import { addDays } from './calendar-date';
import {
  convertToEpochMs,
  convertToLocalDateTime,
  type LocalDateTime,
  type TimeOfDay,
  type TimeZone,
} from './local-time';

/** Android allows an app fewer than 50 pending triggers, and iOS 64. */
const MAX_NOTIFICATION_COUNT = 49;

/** A lock screen shows this text, so it holds no name and no word of grief. */
const DAILY_REMINDER_BODY = 'A few quiet minutes, if you’d like them.';

interface DatedNotification extends LocalDateTime {
  kind: 'daily-reminder';
  body: string;
}

export interface PlannedNotification {
  /** Includes `epochMs`, so a notification whose time changes is replaced. */
  id: string;
  epochMs: number;
  body: string;
}

interface NotificationPlanInput {
  reminderTime: TimeOfDay | null;
  nowEpochMs: number;
  timeZone: TimeZone;
}

function listDailyReminders({
  reminderTime,
  nowEpochMs,
  timeZone,
}: NotificationPlanInput): DatedNotification[] {
  if (reminderTime === null) return [];
  const currentDate = convertToLocalDateTime(nowEpochMs, timeZone).date;
  // One more than the limit, because today's time may have passed.
  return Array.from({ length: MAX_NOTIFICATION_COUNT + 1 }, (_, dayOffset) => ({
    kind: 'daily-reminder',
    date: addDays(currentDate, dayOffset),
    time: reminderTime,
    body: DAILY_REMINDER_BODY,
  }));
}

/**
 * Returns the earliest future notifications that fit the limit. Each has its own date, because a
 * repeating Android trigger adds 24 hours and would drift at a daylight saving change.
 */
export function planNotifications(input: NotificationPlanInput): PlannedNotification[] {
  return listDailyReminders(input)
    .map(({ kind, body, ...localDateTime }) => {
      const epochMs = convertToEpochMs(localDateTime, input.timeZone);
      return { id: `${kind}:${epochMs}`, epochMs, body };
    })
    .filter(({ epochMs }) => epochMs > input.nowEpochMs)
    .sort((first, second) => first.epochMs - second.epochMs)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
