import { commitMediaFile } from '@/application/memories/commit-media-file';
import {
  purgeDeletedContent,
  scheduleFileDeletions,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import { findLovedOne, updateLovedOne } from '@/infrastructure/database/loved-one-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { assertFileExists } from '@/infrastructure/files/file-system';
import { getFileExtension } from '@/infrastructure/files/file-uri';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';

async function replaceCoverPath(
  transaction: SqlExecutor,
  lovedOneId: string,
  coverPhotoPath: string | null,
): Promise<void> {
  const lovedOne = await findLovedOne(transaction, lovedOneId);
  if (!lovedOne) throw new AppError('NotFound', `No loved one has id ${lovedOneId}`);
  await updateLovedOne(transaction, { ...lovedOne, coverPhotoPath });
  await scheduleFileDeletions(transaction, [lovedOne.coverPhotoPath]);
}

/** Moves `sourceUri` and deletes the previous cover. A null `sourceUri` restores the illustration. */
export async function setCoverPhoto(
  runtime: Runtime,
  lovedOneId: string,
  sourceUri: string | null,
): Promise<void> {
  const writeRow = (transaction: SqlExecutor, mediaPath: string | null = null): Promise<void> =>
    replaceCoverPath(transaction, lovedOneId, mediaPath);
  if (sourceUri === null) await runtime.database.runTransaction(writeRow);
  else await commitMediaFile(runtime, sourceUri, writeRow);
  await purgeDeletedContent(runtime);
}

/** The cover gets its own file, so it and the memory can be deleted independently. */
export async function copyPhotoToCover(
  runtime: Runtime,
  { lovedOneId, filePath }: { lovedOneId: string; filePath: string },
): Promise<void> {
  const { fileSystem } = runtime;
  const sourceUri = getMediaFileUri(fileSystem, filePath);
  await assertFileExists(fileSystem, sourceUri);
  const stagedUri = await createStagingFileUri(fileSystem, getFileExtension(filePath));
  await fileSystem.copyFile(sourceUri, stagedUri);
  await setCoverPhoto(runtime, lovedOneId, stagedUri);
}
