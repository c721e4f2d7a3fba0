import { type AnniversaryReminder, listAnniversaries } from './anniversary';
import { addDays, type CalendarDate } from './calendar-date';
import {
  convertToEpochMs,
  convertToLocalDateTime,
  type LocalDateTime,
  type TimeOfDay,
  type TimeZone,
} from './local-time';
import type { LovedOne } from './loved-one';

/** Android allows an app fewer than 50 pending triggers, and iOS 64. */
const MAX_NOTIFICATION_COUNT = 49;

/** Leaves the rest of the limit to the daily reminder. */
const MAX_ANNIVERSARY_NOTIFICATION_COUNT = 20;
const ANNIVERSARY_HORIZON_DAY_COUNT = 366;
const ANNIVERSARY_LEAD_DAY_COUNT = 3;
const ANNIVERSARY_TIME: TimeOfDay = '10:00';

/** A lock screen shows these texts, so they hold no name and no word of grief. */
const DAILY_REMINDER_BODY = 'A few quiet minutes, if you’d like them.';
const ANNIVERSARY_BODY = 'A date you marked is a few days away. Go gently.';

interface DatedNotification extends LocalDateTime {
  kind: 'daily-reminder' | 'anniversary';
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
  lovedOnes: readonly LovedOne[];
  anniversaryReminders: readonly AnniversaryReminder[];
  dismissedAnniversaryDates: readonly CalendarDate[];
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

/** Anniversaries on the same date share one notification. */
function listAnniversaryNotifications(input: NotificationPlanInput): DatedNotification[] {
  const startDate = convertToLocalDateTime(input.nowEpochMs, input.timeZone).date;
  const endDate = addDays(startDate, ANNIVERSARY_HORIZON_DAY_COUNT + ANNIVERSARY_LEAD_DAY_COUNT);
  const reminders = input.anniversaryReminders.filter((reminder) => reminder.notificationEnabled);
  const dates = listAnniversaries(input.lovedOnes, reminders, { startDate, endDate })
    .map(({ date }) => date)
    .filter((date) => !input.dismissedAnniversaryDates.includes(date));
  return [...new Set(dates)].map((date) => ({
    kind: 'anniversary',
    date: addDays(date, -ANNIVERSARY_LEAD_DAY_COUNT),
    time: ANNIVERSARY_TIME,
    body: ANNIVERSARY_BODY,
  }));
}

function resolveFutureNotifications(
  notifications: readonly DatedNotification[],
  { nowEpochMs, timeZone }: NotificationPlanInput,
): PlannedNotification[] {
  return notifications
    .map(({ kind, body, ...localDateTime }) => {
      const epochMs = convertToEpochMs(localDateTime, timeZone);
      return { id: `${kind}:${epochMs}`, epochMs, body };
    })
    .filter(({ epochMs }) => epochMs > nowEpochMs);
}

/**
 * Returns the future notifications that fit the limit. Anniversaries take precedence, so that one
 * arrives even if the app stays closed for months. Each notification has its own date, because a
 * repeating Android trigger adds 24 hours and would drift at a daylight saving change.
 */
export function planNotifications(input: NotificationPlanInput): PlannedNotification[] {
  const anniversaries = resolveFutureNotifications(listAnniversaryNotifications(input), input);
  const dailyReminders = resolveFutureNotifications(listDailyReminders(input), input);
  return [...anniversaries.slice(0, MAX_ANNIVERSARY_NOTIFICATION_COUNT), ...dailyReminders]
    .slice(0, MAX_NOTIFICATION_COUNT)
    .sort((first, second) => first.epochMs - second.epochMs);
}
