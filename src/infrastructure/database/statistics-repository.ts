import type { DateRange } from '@/domain/calendar-date';
import { GRIEF_STAGES } from '@/domain/entry';
import type { MoodPoint } from '@/domain/mood-series';
import type { EmotionCount, StageCount } from '@/domain/statistics';

import type { SqlExecutor } from './sql-database';

/** Returns the check-ins in date order. */
export function listMoodPoints(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<MoodPoint[]> {
  return executor.queryRows(
    'SELECT date, score FROM mood_logs WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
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
