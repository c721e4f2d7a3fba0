import type { CalendarDate } from '@/domain/calendar-date';
import type { Entry } from '@/domain/entry';
import type { Timestamp } from '@/domain/local-time';
import { foldSearchText } from '@/domain/search';

import type { SqlExecutor } from './sql-database';
import {
  countRows,
  type IdentifiedRow,
  insertRows,
  queryFirstRow,
  updateRow,
} from './sql-statements';

export type EntryRow = Omit<Entry, 'isDraft'>;

export const ENTRY_COLUMNS = `id, created_at AS createdAt, updated_at AS updatedAt,
  entry_date AS entryDate, title, body, prompt_id AS promptId, stage,
  loved_one_id AS lovedOneId, mood_log_id AS moodLogId`;

export function deserializeEntry(row: EntryRow): Entry {
  return { ...row, isDraft: false };
}

function serializeEntry(entry: Entry): IdentifiedRow {
  return {
    id: entry.id,
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
    entry_date: entry.entryDate,
    prompt_id: entry.promptId,
    stage: entry.stage,
    loved_one_id: entry.lovedOneId,
    mood_log_id: entry.moodLogId,
    title: entry.title,
    search_text: foldSearchText(`${entry.title}\n${entry.body}`),
    body: entry.body,
  };
}

export async function findEntry(executor: SqlExecutor, id: string): Promise<Entry | null> {
  const sql = `SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ?`;
  const row = await queryFirstRow<EntryRow>(executor, sql, [id]);
  return row && deserializeEntry(row);
}

export function insertEntries(executor: SqlExecutor, entries: readonly Entry[]): Promise<void> {
  return insertRows(executor, 'entries', entries.map(serializeEntry));
}

export function updateEntry(executor: SqlExecutor, entry: Entry): Promise<void> {
  return updateRow(executor, 'entries', serializeEntry(entry));
}

export function deleteEntry(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM entries WHERE id = ?', [id]);
}

/** `start` is inclusive and `end` is exclusive. */
export function countEntriesCreatedBetween(
  executor: SqlExecutor,
  start: Timestamp,
  end: Timestamp,
): Promise<number> {
  return countRows(executor, 'entries WHERE created_at >= ? AND created_at < ?', [start, end]);
}

export function countEntriesBefore(
  executor: SqlExecutor,
  date: CalendarDate,
  lovedOneId?: string,
): Promise<number> {
  return lovedOneId
    ? countRows(executor, 'entries WHERE loved_one_id = ? AND entry_date < ?', [lovedOneId, date])
    : countRows(executor, 'entries WHERE entry_date < ?', [date]);
}

export interface PromptAnswer {
  promptId: string;
  answeredAt: Timestamp;
}

/** Returns the latest answer to each answered prompt. */
export function listLatestPromptAnswers(executor: SqlExecutor): Promise<PromptAnswer[]> {
  return executor.queryRows(
    `SELECT prompt_id AS promptId, max(created_at) AS answeredAt
     FROM entries WHERE prompt_id IS NOT NULL GROUP BY prompt_id`,
  );
}
