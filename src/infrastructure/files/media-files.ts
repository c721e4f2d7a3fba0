import { randomUUID } from 'expo-crypto';

import { JOURNAL_DIRECTORY, MEDIA_DIRECTORY, mediaPathSchema } from '@/domain/media-path';

import type { FileSystem } from './file-system';
import { getFileExtension, joinUri } from './file-uri';
import { createStagingFileUri } from './temporary-files';

export function getJournalDirectoryUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectoryUri, JOURNAL_DIRECTORY);
}

/** Resolves `mediaPath` for file operations and sharing. */
export function getMediaFileUri(fileSystem: FileSystem, mediaPath: string): string {
  return joinUri(fileSystem.documentDirectoryUri, mediaPath);
}

/** Resolves `mediaPath` for expo-image and expo-audio. */
export function getLoadableMediaUri(fileSystem: FileSystem, mediaPath: string): string {
  return fileSystem.getLoadableUri(getMediaFileUri(fileSystem, mediaPath));
}

/**
 * Moves a file into the media directory atomically and returns `mediaPath`, by default a new path
 * with the extension of `sourceUri`. A failure leaves the source in place.
 */
export async function moveFileToMedia(
  fileSystem: FileSystem,
  sourceUri: string,
  mediaPath = `${MEDIA_DIRECTORY}/${randomUUID()}.${getFileExtension(sourceUri)}`,
): Promise<string> {
  const destinationUri = getMediaFileUri(fileSystem, mediaPathSchema.parse(mediaPath));
  await fileSystem.createDirectory(joinUri(fileSystem.documentDirectoryUri, MEDIA_DIRECTORY));
  await fileSystem.moveFile(sourceUri, destinationUri);
  return mediaPath;
}

/** Returns the new media path. The copy is staged, so a crash leaves no partial media file. */
export async function copyFileToMedia(fileSystem: FileSystem, sourceUri: string): Promise<string> {
  const stagedUri = await createStagingFileUri(fileSystem, getFileExtension(sourceUri));
  try {
    await fileSystem.copyFile(sourceUri, stagedUri);
    return await moveFileToMedia(fileSystem, stagedUri);
  } catch (error) {
    await fileSystem.deleteFile(stagedUri);
    throw error;
  }
}

/** A missing file is not an error. Rejects a path outside the media directory. */
export async function deleteMediaFile(fileSystem: FileSystem, mediaPath: string): Promise<void> {
  await fileSystem.deleteFile(getMediaFileUri(fileSystem, mediaPathSchema.parse(mediaPath)));
}
