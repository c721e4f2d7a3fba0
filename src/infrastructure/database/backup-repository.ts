import type { Album } from '@/domain/album';
import type { RecordCounts, SavedRecords } from '@/domain/backup/journal-records';
import type { Timestamp } from '@/domain/local-time';
import type { MemoryItem } from '@/domain/memory-item';

import { ALBUM_COLUMNS } from './album-repository';
import { deserializeEntry, ENTRY_COLUMNS, type EntryRow } from './entry-repository';
import { listLovedOnes } from './loved-one-repository';
import { MEMORY_ITEM_COLUMNS } from './memory-item-repository';
import { deserializeMoodLog, MOOD_LOG_COLUMNS, type MoodLogRow } from './mood-log-repository';
import { listProgramProgress } from './program-progress-repository';
import type { SqlExecutor } from './sql-database';
import { countRows } from './sql-statements';

/** Reads every row in insertion order. Pass a transaction, so that the tables agree. */
export async function readSavedRecords(executor: SqlExecutor): Promise<SavedRecords> {
  const readTable = <Row>(columns: string, table: string): Promise<Row[]> =>
    executor.queryRows(`SELECT ${columns} FROM ${table} ORDER BY rowid`);
  return {
    entries: (await readTable<EntryRow>(ENTRY_COLUMNS, 'entries')).map(deserializeEntry),
    moodLogs: (await readTable<MoodLogRow>(MOOD_LOG_COLUMNS, 'mood_logs')).map(deserializeMoodLog),
    lovedOnes: await listLovedOnes(executor),
    albums: await readTable<Album>(ALBUM_COLUMNS, 'albums'),
    memoryItems: await readTable<MemoryItem>(MEMORY_ITEM_COLUMNS, 'memory_items'),
    programProgress: await listProgramProgress(executor),
  };
}

export async function countSavedRecords(
  executor: SqlExecutor,
): Promise<Omit<RecordCounts, 'draft'>> {
  return {
    entry: await countRows(executor, 'entries'),
    moodLog: await countRows(executor, 'mood_logs'),
    lovedOne: await countRows(executor, 'loved_ones'),
    album: await countRows(executor, 'albums'),
    photo: await countRows(executor, "memory_items WHERE kind = 'photo'"),
    voice: await countRows(executor, "memory_items WHERE kind = 'voice'"),
    text: await countRows(executor, "memory_items WHERE kind = 'text'"),
    program: await countRows(executor, 'program_progress'),
  };
}

/** Tells whether an entry, a mood log or a memory was written strictly between the two instants. */
export async function hasContentBetween(
  executor: SqlExecutor,
  start: Timestamp,
  end: Timestamp,
): Promise<boolean> {
  const rows = await executor.queryRows(
    `SELECT 1 FROM entries WHERE updated_at > ?1 AND updated_at < ?2
     UNION ALL SELECT 1 FROM memory_items WHERE created_at > ?1 AND created_at < ?2
     UNION ALL SELECT 1 FROM mood_logs WHERE updated_at > ?1 AND updated_at < ?2
     LIMIT 1`,
    [start, end],
  );
  return rows.length > 0;
}
