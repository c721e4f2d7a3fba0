import {
  purgeDeletedContent,
  scheduleFileDeletions,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { cancelPendingDeletion } from '@/infrastructure/database/pending-deletion-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { createMediaPath, moveFileToMedia } from '@/infrastructure/files/media-files';

/**
 * Moves `sourceUri` into the media directory and runs `writeRow`. The file's deletion is scheduled
 * beforehand and cancelled by the commit, so neither a failure nor a killed process orphans it.
 */
export async function commitMediaFile(
  runtime: Runtime,
  sourceUri: string,
  writeRow: (transaction: SqlExecutor, mediaPath: string) => Promise<void>,
): Promise<void> {
  const { database, fileSystem } = runtime;
  const mediaPath = createMediaPath(sourceUri);
  try {
    await scheduleFileDeletions(database, [mediaPath]);
    await database.runTransaction(async (transaction) => {
      // The transaction excludes runPendingDeletions while the file has no row.
      await moveFileToMedia(fileSystem, sourceUri, mediaPath);
      await writeRow(transaction, mediaPath);
      await cancelPendingDeletion(transaction, mediaPath);
    });
  } catch (error) {
    await Promise.allSettled([fileSystem.deleteFile(sourceUri), purgeDeletedContent(runtime)]);
    throw error;
  }
}
