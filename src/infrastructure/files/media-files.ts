import { randomUUID } from 'expo-crypto';

import { JOURNAL_DIRECTORY, MEDIA_DIRECTORY, mediaPathSchema } from '@/domain/media-path';

import type { FileSystem } from './file-system';
import { getFileExtension, appendUriPath } from './file-uri';
import { getSharedCopyDirectoryUri } from './temporary-files';

export function getJournalDirectoryUri(fileSystem: FileSystem): string {
  return appendUriPath(fileSystem.documentDirectoryUri, JOURNAL_DIRECTORY);
}

/** Resolves `mediaPath` for file operations and sharing. */
export function getMediaFileUri(fileSystem: FileSystem, mediaPath: string): string {
  return appendUriPath(fileSystem.documentDirectoryUri, mediaPath);
}

/** Resolves `mediaPath` for expo-image and expo-audio. */
export function getLoadableMediaUri(fileSystem: FileSystem, mediaPath: string): string {
  return fileSystem.getLoadableUri(getMediaFileUri(fileSystem, mediaPath));
}

function getMediaDirectoryUri(fileSystem: FileSystem): string {
  return appendUriPath(fileSystem.documentDirectoryUri, MEDIA_DIRECTORY);
}

export function createMediaDirectory(fileSystem: FileSystem): Promise<void> {
  return fileSystem.createDirectory(getMediaDirectoryUri(fileSystem));
}

/** Keeps only the extension of `sourceUri`. */
export function createMediaPath(sourceUri: string, id: string = randomUUID()): string {
  return `${MEDIA_DIRECTORY}/${id}.${getFileExtension(sourceUri)}`;
}

/** Returns the path that `createMediaPath` made from `id`, or null if no such file exists. */
export async function findMediaPath(fileSystem: FileSystem, id: string): Promise<string | null> {
  const entries = await fileSystem.listDirectory(getMediaDirectoryUri(fileSystem));
  const entry = entries.find(({ name }) => name.startsWith(`${id}.`));
  return entry ? `${MEDIA_DIRECTORY}/${entry.name}` : null;
}

/** Moves atomically and returns `mediaPath`. A failure leaves the source unchanged. */
export async function moveFileToMedia(
  fileSystem: FileSystem,
  sourceUri: string,
  mediaPath = createMediaPath(sourceUri),
): Promise<string> {
  const destinationUri = getMediaFileUri(fileSystem, mediaPathSchema.parse(mediaPath));
  await createMediaDirectory(fileSystem);
  await fileSystem.moveFile(sourceUri, destinationUri);
  return mediaPath;
}

/**
 * Deletes the file and the copy that sharing it left. A missing file is not an error. Rejects a
 * path outside the media directory.
 */
export async function deleteMediaFile(fileSystem: FileSystem, mediaPath: string): Promise<void> {
  const uri = getMediaFileUri(fileSystem, mediaPathSchema.parse(mediaPath));
  await fileSystem.deleteFile(uri);
  await fileSystem.deleteDirectory(getSharedCopyDirectoryUri(fileSystem, uri));
}
