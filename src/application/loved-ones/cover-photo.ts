import { commitMediaFile } from '@/application/memories/commit-media-file';
import { purgeDeletedContent } from '@/application/memories/purge-deleted-content';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import { findLovedOne, updateLovedOne } from '@/infrastructure/database/loved-one-repository';
import { assertFileExists } from '@/infrastructure/files/file-system';
import { copyFileToMedia, getMediaFileUri } from '@/infrastructure/files/media-files';

/** Deletes the previous cover's file. A null `coverPhotoPath` restores the illustration. */
export async function setCoverPhoto(
  runtime: Runtime,
  lovedOneId: string,
  coverPhotoPath: string | null,
): Promise<void> {
  const previousPath = await runtime.database.runTransaction(async (transaction) => {
    const lovedOne = await findLovedOne(transaction, lovedOneId);
    if (!lovedOne) throw new AppError('NotFound', `No loved one has id ${lovedOneId}`);
    await updateLovedOne(transaction, { ...lovedOne, coverPhotoPath });
    return lovedOne.coverPhotoPath;
  });
  await purgeDeletedContent(runtime, [previousPath]);
}

/** The cover gets its own file, so it and the memory can be deleted independently. */
export async function copyPhotoToCover(
  runtime: Runtime,
  { lovedOneId, filePath }: { lovedOneId: string; filePath: string },
): Promise<void> {
  const { fileSystem } = runtime;
  const sourceUri = getMediaFileUri(fileSystem, filePath);
  await assertFileExists(fileSystem, sourceUri);
  const coverPath = await copyFileToMedia(fileSystem, sourceUri);
  await commitMediaFile(fileSystem, coverPath, () => setCoverPhoto(runtime, lovedOneId, coverPath));
}
