import { z } from 'zod';

import { preferencesSchema, unsavedRecordsSchema } from '@/domain/backup/journal-records';
import { mediaPathSchema } from '@/domain/media-path';

import type { SqlExecutor } from './sql-database';
import { queryFirstRow } from './sql-statements';

/** What a restore is about to write outside the database. */
const undoLogSchema = unsavedRecordsSchema.extend({
  mediaPaths: z.array(mediaPathSchema),
  /** Null if the restore changes no preference. */
  previousPreferences: preferencesSchema.nullable(),
});

export type RestoreUndoLog = z.infer<typeof undoLogSchema>;

export function insertUndoLog(executor: SqlExecutor, undoLog: RestoreUndoLog): Promise<void> {
  const json = JSON.stringify(undoLogSchema.parse(undoLog));
  return executor.runStatement('INSERT INTO restore_undo_log (json) VALUES (?)', [json]);
}

export async function findUndoLog(executor: SqlExecutor): Promise<RestoreUndoLog | null> {
  const row = await queryFirstRow<{ json: string }>(executor, 'SELECT json FROM restore_undo_log');
  return row && undoLogSchema.parse(JSON.parse(row.json));
}

export function deleteUndoLog(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM restore_undo_log');
}
