import type { CalendarDate } from '@/domain/calendar-date';
import type { MoodLog } from '@/domain/mood-log';

import type { SqlExecutor } from './sql-database';
import { type IdentifiedRow, insertRows, queryFirstRow, updateRow } from './sql-statements';

export type MoodLogRow = Omit<MoodLog, 'emotions'> & { emotions: string };

export const MOOD_LOG_COLUMNS = 'id, date, score, emotions, note, updated_at AS updatedAt';

export function deserializeMoodLog(row: MoodLogRow): MoodLog {
  return { ...row, emotions: JSON.parse(row.emotions) as string[] };
}

function serializeMoodLog({ id, date, score, emotions, note, updatedAt }: MoodLog): IdentifiedRow {
  return { id, date, score, emotions: JSON.stringify(emotions), note, updated_at: updatedAt };
}

export async function findMoodLog(
  executor: SqlExecutor,
  date: CalendarDate,
): Promise<MoodLog | null> {
  const sql = `SELECT ${MOOD_LOG_COLUMNS} FROM mood_logs WHERE date = ?`;
  const row = await queryFirstRow<MoodLogRow>(executor, sql, [date]);
  return row && deserializeMoodLog(row);
}

export function insertMoodLogs(executor: SqlExecutor, moodLogs: readonly MoodLog[]): Promise<void> {
  return insertRows(executor, 'mood_logs', moodLogs.map(serializeMoodLog));
}

export function updateMoodLog(executor: SqlExecutor, moodLog: MoodLog): Promise<void> {
  return updateRow(executor, 'mood_logs', serializeMoodLog(moodLog));
}
