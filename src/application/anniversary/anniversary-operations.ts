import { syncNotifications } from '@/application/reminder/reminder-operations';
import type { Runtime } from '@/application/runtime/runtime';
import { updateSettings } from '@/application/settings/settings';
import type { AnniversaryReminder } from '@/domain/anniversary';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Settings } from '@/domain/settings';
import { getCurrentDate } from '@/infrastructure/platform/clock';

function listOtherReminders(settings: Settings, lovedOneId: string): AnniversaryReminder[] {
  return settings.anniversaryReminders.filter((reminder) => reminder.lovedOneId !== lovedOneId);
}

/** Resolves to false, with nothing changed, if `reminder` needs a permission that is denied. */
export async function saveAnniversaryReminder(
  runtime: Runtime,
  reminder: AnniversaryReminder,
): Promise<boolean> {
  if (reminder.notificationEnabled && !(await runtime.reminderScheduler.requestPermission())) {
    return false;
  }
  await updateSettings(runtime, (settings) => ({
    anniversaryReminders: [...listOtherReminders(settings, reminder.lovedOneId), reminder],
  }));
  await syncNotifications(runtime);
  return true;
}

/** Removes the card and any pending notification for the anniversaries on `date`. */
export async function dismissAnniversaries(runtime: Runtime, date: CalendarDate): Promise<void> {
  await updateSettings(runtime, ({ dismissedAnniversaryDates }) => ({
    dismissedAnniversaryDates: [...dismissedAnniversaryDates, date],
    todayCardDismissedOn: getCurrentDate(runtime.clock),
  }));
  await syncNotifications(runtime);
}

export async function deleteAnniversaryReminder(
  runtime: Runtime,
  lovedOneId: string,
): Promise<void> {
  await updateSettings(runtime, (settings) => ({
    anniversaryReminders: listOtherReminders(settings, lovedOneId),
  }));
  await syncNotifications(runtime);
}
