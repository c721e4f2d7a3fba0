import { useCurrentDate } from '@/application/date/use-current-date';
import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { getSettings, useSettings } from '@/application/settings/settings';
import { canShowBackupReminder } from '@/domain/backup/backup-reminder';
import type { CalendarDate } from '@/domain/calendar-date';
import { convertToLocalDateTime, getDayStartEpochMs } from '@/domain/local-time';
import { hasContentBetween } from '@/infrastructure/database/backup-repository';
import { listReadableDrafts } from '@/infrastructure/storage/draft-repository';

const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** Content from `date` itself does not count, so that saving an entry never summons the reminder. */
async function hasContentSinceBackup(runtime: Runtime, date: CalendarDate): Promise<boolean> {
  const start = getSettings(runtime).lastBackupAt ?? EPOCH_TIMESTAMP;
  const end = new Date(getDayStartEpochMs(date, runtime.clock)).toISOString();
  if (await hasContentBetween(runtime.database, start, end)) return true;
  const drafts = await listReadableDrafts(runtime.keyValueStore);
  return drafts.some(({ updatedAt }) => updatedAt > start && updatedAt < end);
}

export function useLastBackupDate(): CalendarDate | null {
  const { clock } = useRuntime();
  const { lastBackupAt } = useSettings();
  return lastBackupAt && convertToLocalDateTime(Date.parse(lastBackupAt), clock).date;
}

/** Returns `undefined` while the first read is pending. Only rendering the card uses up the month. */
export function useIsBackupReminderDue(): boolean | undefined {
  const currentDate = useCurrentDate();
  const { backupReminderShownOn: shownOn, backupReminderDismissedOn: dismissedOn } = useSettings();
  const lastBackupOn = useLastBackupDate();
  const canShow = canShowBackupReminder({ lastBackupOn, shownOn, dismissedOn }, currentDate);
  const hasContent = useScreenQuery(
    ['backup-reminder', currentDate, canShow],
    async (runtime) => canShow && hasContentSinceBackup(runtime, currentDate),
  );
  return canShow && hasContent;
}
