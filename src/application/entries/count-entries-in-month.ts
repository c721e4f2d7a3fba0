import { addDays, type CalendarDate, getMonthRange } from '@/domain/calendar-date';
import { getDayStartEpochMs, type TimeZone } from '@/domain/local-time';
import { countEntriesCreatedBetween } from '@/infrastructure/database/entry-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';

/** Counts the entries that were first saved in the local month of `date`. */
export function countEntriesInMonth(
  executor: SqlExecutor,
  date: CalendarDate,
  timeZone: TimeZone,
): Promise<number> {
  const { startDate, endDate } = getMonthRange(date);
  return countEntriesCreatedBetween(
    executor,
    new Date(getDayStartEpochMs(startDate, timeZone)).toISOString(),
    new Date(getDayStartEpochMs(addDays(endDate, 1), timeZone)).toISOString(),
  );
}
