import type { CalendarDate } from '@/domain/calendar-date';
import type { Timestamp } from '@/domain/local-time';

import type { SqlExecutor } from './sql-database';
import { countRows, queryFirstRow } from './sql-statements';

/** Each branch reads only a covering index, which also fixes the row order. */
const CANDIDATE_SOURCE = `(
  SELECT 'entry' AS recordType, id FROM entries WHERE entry_date >= ? AND entry_date < ?
  UNION ALL
  SELECT 'memoryItem', id FROM memory_items WHERE created_at < ?
)`;

interface CandidateFilter {
  /** `null` means no lower bound. */
  earliestEntryDate: CalendarDate | null;
  entryDateBefore: CalendarDate;
  memoryCreatedBefore: Timestamp;
}

interface RecordReference {
  recordType: 'entry' | 'memoryItem';
  id: string;
}

/** Returns the candidate at `seed` modulo the candidate count, or `null` if there is none. */
export async function findPastRecord(
  executor: SqlExecutor,
  { earliestEntryDate, entryDateBefore, memoryCreatedBefore }: CandidateFilter,
  seed: number,
): Promise<RecordReference | null> {
  const parameters = [earliestEntryDate ?? '', entryDateBefore, memoryCreatedBefore];
  const candidateCount = await countRows(executor, CANDIDATE_SOURCE, parameters);
  if (candidateCount === 0) return null;
  return queryFirstRow(
    executor,
    `SELECT recordType, id FROM ${CANDIDATE_SOURCE} LIMIT 1 OFFSET ?`,
    [...parameters, seed % candidateCount],
  );
}
