import type { Runtime } from '@/application/runtime/runtime';
import { getSettings, updateSettings } from '@/application/settings/settings';
import type { TimeOfDay } from '@/domain/local-time';
import { planNotifications } from '@/domain/notification-plan';
import { listLovedOnes } from '@/infrastructure/database/loved-one-repository';

const DEFAULT_REMINDER_TIME: TimeOfDay = '20:00';

/** Makes the pending notifications match the settings, the loved ones, the time and the time zone. */
export async function syncNotifications(runtime: Runtime): Promise<void> {
  const { clock, database, reminderScheduler } = runtime;
  const lovedOnes = await listLovedOnes(database);
  await reminderScheduler.replaceNotifications(
    planNotifications({
      ...getSettings(runtime),
      lovedOnes,
      nowEpochMs: clock.getEpochMs(),
      timeZone: clock,
    }),
  );
}

/** A `reminderTime` of null turns the reminder off. */
export async function setReminderTime(
  runtime: Runtime,
  reminderTime: TimeOfDay | null,
): Promise<void> {
  await updateSettings(runtime, { reminderTime });
  await syncNotifications(runtime);
}

/** Resolves to false, with the reminder still off, if permission is denied. */
export async function enableReminder(runtime: Runtime): Promise<boolean> {
  const isGranted = await runtime.reminderScheduler.requestPermission();
  if (isGranted) await setReminderTime(runtime, DEFAULT_REMINDER_TIME);
  return isGranted;
}
