import type { CalendarDate, DateRange } from '@/domain/calendar-date';
import { GRIEF_STAGES } from '@/domain/entry';
import type { MoodPoint } from '@/domain/mood-series';
import type { EmotionCount, EntryTotals, StageCount } from '@/domain/statistics';

import type { SqlExecutor } from './sql-database';
import { countRows, queryFirstRow } from './sql-statements';

export function countMoodLogs(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'mood_logs');
}

/** Returns the check-ins in date order. */
export async function listMoodPoints(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<MoodPoint[]> {
  // One JSON value crosses from SQLite much faster than thousands of rows.
  const row = await queryFirstRow<{ json: string }>(
    executor,
    `SELECT json_group_array(json_object('date', date, 'score', score)) AS json
     FROM (SELECT date, score FROM mood_logs WHERE date BETWEEN ? AND ? ORDER BY date)`,
    [startDate, endDate],
  );
  return JSON.parse(row?.json ?? '[]') as MoodPoint[];
}

/** Returns the entry count of every stage, zero included, highest first. */
export function listStageCounts(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<StageCount[]> {
  return executor.queryRows(
    `SELECT stages.value AS stage,
       (SELECT count(*) FROM entries
        WHERE entries.stage = stages.value AND entry_date BETWEEN ? AND ?) AS count
     FROM json_each(?) AS stages
     ORDER BY count DESC, stage`,
    [startDate, endDate, JSON.stringify(GRIEF_STAGES)],
  );
}

/** Returns the `limit` most frequent emotions, highest count first. */
export function listEmotionCounts(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
  limit: number,
): Promise<EmotionCount[]> {
  return executor.queryRows(
    `SELECT value AS emotion, count(*) AS count
     FROM mood_logs, json_each(mood_logs.emotions)
     WHERE date BETWEEN ? AND ?
     GROUP BY emotion
     ORDER BY count DESC, emotion
     LIMIT ?`,
    [startDate, endDate, limit],
  );
}

export async function getEntryTotals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<EntryTotals> {
  const totals = await queryFirstRow<EntryTotals>(
    executor,
    `SELECT count(*) AS entryCount, count(DISTINCT entry_date) AS entryDayCount
     FROM entries WHERE entry_date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return totals ?? { entryCount: 0, entryDayCount: 0 };
}

/** Omits the days without an entry. */
export function listDayEntryCounts(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<{ date: CalendarDate; count: number }[]> {
  return executor.queryRows(
    `SELECT entry_date AS date, count(*) AS count
     FROM entries WHERE entry_date BETWEEN ? AND ?
     GROUP BY entry_date`,
    [startDate, endDate],
  );
}

/** Returns the years that have a check-in or an entry, in ascending order. */
export async function listRecordYears(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ year: string }>(
    `SELECT substr(date, 1, 4) AS year FROM mood_logs
     UNION SELECT substr(entry_date, 1, 4) FROM entries
     ORDER BY year`,
  );
  return rows.map(({ year }) => year);
}
