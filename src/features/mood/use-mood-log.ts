import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { CalendarDate } from '@/domain/calendar-date';
import type { MoodLog } from '@/domain/mood-log';
import { findMoodLog } from '@/infrastructure/database/mood-log-repository';

export function useMoodLog(date: CalendarDate): MoodLog | null | undefined {
  return useScreenQuery(['moodLog', date], ({ database }) => findMoodLog(database, date));
}
