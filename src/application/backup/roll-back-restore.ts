import type { Runtime } from '@/application/runtime/runtime';
import { updateSettings } from '@/application/settings/settings';
import { listMediaPaths } from '@/domain/backup/journal-records';
import { deleteUndoLog, findUndoLog } from '@/infrastructure/database/restore-undo-log-repository';
import { truncateWriteAheadLog } from '@/infrastructure/database/sql-statements';
import { deleteMediaFile } from '@/infrastructure/files/media-files';
import { deleteUnchangedRecords } from '@/infrastructure/storage/unsaved-records-repository';

import { readJournalRecords } from './read-journal-records';

/** Undoes what an uncommitted restore wrote outside the database. Each step can be repeated. */
export async function rollBackRestore(runtime: Runtime): Promise<void> {
  const { database, fileSystem, keyValueStore } = runtime;
  const undoLog = await findUndoLog(database);
  if (!undoLog) return;

  await deleteUnchangedRecords(keyValueStore, undoLog);
  // A file that a record references is kept, whatever has happened since the log was written.
  const referencedPaths = new Set(listMediaPaths(await readJournalRecords(runtime)));
  for (const mediaPath of undoLog.mediaPaths) {
    if (!referencedPaths.has(mediaPath)) await deleteMediaFile(fileSystem, mediaPath);
  }
  if (undoLog.previousPreferences) await updateSettings(runtime, undoLog.previousPreferences);
  await deleteUndoLog(database);
  await truncateWriteAheadLog(database);
}
