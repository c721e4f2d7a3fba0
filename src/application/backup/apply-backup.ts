import { runPendingDeletions } from '@/application/recovery/pending-deletions';
import { syncNotifications } from '@/application/reminder/reminder-operations';
import type { Runtime } from '@/application/runtime/runtime';
import { updateSettings } from '@/application/settings/settings';
import { ENTRIES_PER_FILE, getMediaFileName } from '@/domain/backup/backup-format';
import { hasPreferenceChanges, type RestorePlan } from '@/domain/backup/restore-plan';
import { insertAlbums } from '@/infrastructure/database/album-repository';
import { insertEntries } from '@/infrastructure/database/entry-repository';
import { insertLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { insertMemoryItems } from '@/infrastructure/database/memory-item-repository';
import { insertMoodLogs } from '@/infrastructure/database/mood-log-repository';
import { upsertProgramProgress } from '@/infrastructure/database/program-progress-repository';
import {
  deleteUndoLog,
  insertUndoLog,
} from '@/infrastructure/database/restore-undo-log-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { truncateWriteAheadLog } from '@/infrastructure/database/sql-statements';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import { moveFileToMedia } from '@/infrastructure/files/media-files';
import type { Clock } from '@/infrastructure/platform/clock';
import { writeUnsavedRecords } from '@/infrastructure/storage/unsaved-records-repository';
import { scaleProgress, type TaskOptions } from '@/shared/async/task-options';

import { type BackupComparison, compareBackup } from './compare-backup';
import type { OpenedBackup } from './open-backup';
import { rollBackRestore } from './roll-back-restore';
import { mapWithProgress, splitIntoBatches } from './task-steps';

async function insertPlannedRows(
  transaction: SqlExecutor,
  clock: Clock,
  plan: RestorePlan,
  options: TaskOptions,
): Promise<void> {
  await insertLovedOnes(transaction, plan.lovedOnes);
  await insertAlbums(transaction, plan.albums);
  await insertMemoryItems(transaction, plan.memoryItems);
  await insertMoodLogs(transaction, plan.moodLogs);
  for (const progress of plan.programProgress) await upsertProgramProgress(transaction, progress);
  await mapWithProgress(clock, splitIntoBatches(plan.entries, ENTRIES_PER_FILE), options, (batch) =>
    insertEntries(transaction, batch),
  );
}

async function finalizeRestore(
  runtime: Runtime,
  { manifest }: OpenedBackup,
  { plan, isLocalJournalEmpty }: BackupComparison,
): Promise<void> {
  await truncateWriteAheadLog(runtime.database);
  // Otherwise the phone can hold older content that this backup lacks.
  if (isLocalJournalEmpty) await updateSettings(runtime, { lastBackupAt: manifest.createdAt });
  const { reminderTime, anniversaryReminders } = plan.preferences;
  if (reminderTime || anniversaryReminders?.some((reminder) => reminder.notificationEnabled)) {
    await runtime.reminderScheduler.requestPermission();
  }
  await syncNotifications(runtime);
}

/**
 * Adds what the phone lacks, wholly or not at all. The undo log lists the writes outside the
 * database, and the transaction that inserts the rows deletes it, so COMMIT decides for all stores.
 */
export async function applyBackup(
  runtime: Runtime,
  backup: OpenedBackup,
  options: TaskOptions = {},
): Promise<void> {
  const { clock, database, fileSystem, keyValueStore } = runtime;
  await rollBackRestore(runtime);
  // Left pending, a deletion would remove the draft or take that this restore brings back.
  await runPendingDeletions(runtime);
  const comparison = await compareBackup(runtime, backup);
  const { plan, mediaPaths, localPreferences } = comparison;
  const hasPreferences = hasPreferenceChanges(plan);
  const previousPreferences = hasPreferences ? localPreferences : null;

  await insertUndoLog(database, { ...plan, mediaPaths, previousPreferences });
  try {
    await mapWithProgress(clock, mediaPaths, scaleProgress(options, 0, 0.3), (mediaPath) => {
      const sourceUri = appendUriPath(backup.contentDirectoryUri, getMediaFileName(mediaPath));
      return moveFileToMedia(fileSystem, sourceUri, mediaPath);
    });
    await database.runTransaction(async (transaction) => {
      await insertPlannedRows(transaction, clock, plan, scaleProgress(options, 0.3, 1));
      await writeUnsavedRecords(keyValueStore, plan);
      if (hasPreferences) await updateSettings(runtime, plan.preferences);
      await deleteUndoLog(transaction);
    });
  } catch (error) {
    // If this fails too, the undo log remains and the next launch repeats the rollback.
    await rollBackRestore(runtime).catch(() => undefined);
    throw error;
  }
  // The restore is committed, so a failure here must not report that it failed.
  await finalizeRestore(runtime, backup, comparison).catch(() => undefined);
}
