import { addMonths, type CalendarDate } from '@/domain/calendar-date';

interface ReminderHistory {
  lastBackupOn: CalendarDate | null;
  shownOn: CalendarDate | null;
  dismissedOn: CalendarDate | null;
}

/** The reminder stays for one day, at least a month after the last reminder and the last backup. */
export function canShowBackupReminder(
  { lastBackupOn, shownOn, dismissedOn }: ReminderHistory,
  currentDate: CalendarDate,
): boolean {
  const isMonthAgo = (date: CalendarDate | null): boolean =>
    date === null || addMonths(date, 1) <= currentDate;
  return (
    isMonthAgo(lastBackupOn) &&
    isMonthAgo(dismissedOn) &&
    (shownOn === currentDate || isMonthAgo(shownOn))
  );
}
