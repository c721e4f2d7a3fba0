import type { DateRange } from '@/domain/calendar-date';
import type { SummaryEntry } from '@/domain/therapist-summary';

import type { SqlExecutor } from './sql-database';

/** Returns the entries newest first. Without `includesBodies`, no body leaves the database. */
export function listSummaryEntries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
  includesBodies: boolean,
): Promise<SummaryEntry[]> {
  return executor.queryRows(
    `SELECT id, entry_date AS entryDate, title, stage, prompt_id AS promptId,
       ${includesBodies ? 'body' : 'NULL'} AS body
     FROM entries
     WHERE entry_date BETWEEN ? AND ?
     ORDER BY entry_date DESC, created_at DESC, id DESC`,
    [startDate, endDate],
  );
}
