import type { CalendarDate } from '@/domain/calendar-date';
import type { Program } from '@/domain/program';
import { getDisplayedDay, type ProgramProgress } from '@/domain/program-progress';

/** `progress` is `undefined` for a program that was never started. */
export function formatProgramStatus(
  { lengthDays }: Program,
  progress: ProgramProgress | undefined,
  date: CalendarDate,
): string {
  switch (progress?.status) {
    case undefined:
      return `${lengthDays} days`;
    case 'active':
      return `Day ${getDisplayedDay(progress, date)} of ${lengthDays}`;
    case 'paused':
      return `Paused at day ${progress.currentDay}`;
    case 'finished':
      return 'Finished';
  }
}
