import { useNextAnniversaries } from '@/application/anniversary/use-anniversaries';
import { useIsBackupReminderDue } from '@/application/backup/use-backup-reminder';
import { useCurrentDate } from '@/application/date/use-current-date';
import type { PastMemory } from '@/application/past-memory/find-past-memory';
import { usePastMemory } from '@/application/past-memory/use-past-memory';
import { useSettings } from '@/application/settings/settings';
import type { Anniversary } from '@/domain/anniversary';

type TodayCard =
  | { kind: 'anniversary'; anniversaries: Anniversary[] }
  | { kind: 'backup' }
  | { kind: 'pastMemory'; pastMemory: PastMemory };

/** Selects at most one optional card. A pending read blocks the cards of lower priority. */
export function useTodayCard(): TodayCard | null {
  const currentDate = useCurrentDate();
  const { todayCardDismissedOn } = useSettings();
  const anniversaries = useNextAnniversaries();
  const isBackupReminderDue = useIsBackupReminderDue();
  const pastMemory = usePastMemory();

  if (!anniversaries) return null;
  if (anniversaries.length > 0) return { kind: 'anniversary', anniversaries };
  if (todayCardDismissedOn === currentDate || isBackupReminderDue === undefined) return null;
  if (isBackupReminderDue) return { kind: 'backup' };
  return pastMemory ? { kind: 'pastMemory', pastMemory } : null;
}
