import { usePlanAccess } from '@/application/plan/plan-access';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { CalendarDate, DateRange } from '@/domain/calendar-date';
import type { MoodScore } from '@/domain/mood-log';
import {
  listDayEntryCounts,
  listMoodPoints,
} from '@/infrastructure/database/statistics-repository';

export interface MonthMarks {
  scores: Map<CalendarDate, MoodScore>;
  entryCounts: Map<CalendarDate, number>;
}

/** Reads the mood and entry count of each day in `month` that the plan shows. */
export function useMonthMarks(month: DateRange): MonthMarks | undefined {
  const { earliestVisibleDate } = usePlanAccess();
  const range =
    earliestVisibleDate !== null && earliestVisibleDate > month.startDate
      ? { ...month, startDate: earliestVisibleDate }
      : month;
  return useScreenQuery(['monthMarks', range], async ({ database }) => {
    const moodPoints = await listMoodPoints(database, range);
    const dayEntryCounts = await listDayEntryCounts(database, range);
    return {
      scores: new Map(moodPoints.map(({ date, score }) => [date, score])),
      entryCounts: new Map(dayEntryCounts.map(({ date, count }) => [date, count])),
    };
  });
}
