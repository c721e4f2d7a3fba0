import { randomUUID } from 'expo-crypto';

import type { FileSystem } from './file-system';
import { appendUriPath } from './file-uri';

const STAGING_DIRECTORY = 'staging';

/** Cache subdirectories that hold private data. The rest of the cache includes fonts in use. */
const PRIVATE_CACHE_DIRECTORIES = [
  STAGING_DIRECTORY,
  'Audio', // expo-audio on Android
  'ExpoAudio', // expo-audio on iOS
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'com.hackemist.SDImageCache', // expo-image on iOS
  'image_manager_disk_cache', // expo-image on Android
];

/** Matches the entries that the iOS document and photo pickers create in `tmp`. */
const PICKER_ENTRY_PATTERN = /-Inbox$|NSItemProvider/;

/** Creates an empty directory that `deleteTemporaryFiles` covers, and returns its URI. */
export async function createStagingDirectory(fileSystem: FileSystem): Promise<string> {
  const uri = appendUriPath(fileSystem.cacheDirectoryUri, `${STAGING_DIRECTORY}/${randomUUID()}`);
  await fileSystem.createDirectory(uri);
  return uri;
}

/** Returns the staging directory for the renamed copy of `sourceUri` that a share sheet reads. */
export function getSharedCopyDirectoryUri(fileSystem: FileSystem, sourceUri: string): string {
  const sourceName = sourceUri.slice(sourceUri.lastIndexOf('/') + 1);
  return appendUriPath(fileSystem.cacheDirectoryUri, `${STAGING_DIRECTORY}/shared-${sourceName}`);
}

/** Never rejects: the next launch repeats a deletion that fails. */
export async function discardStagingDirectory(fileSystem: FileSystem, uri: string): Promise<void> {
  await fileSystem.deleteDirectory(uri).catch(() => undefined);
}

/** Runs `task` with an empty staging directory, which is deleted however the task ends. */
export async function runInStagingDirectory<Result>(
  fileSystem: FileSystem,
  task: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createStagingDirectory(fileSystem);
  try {
    return await task(directoryUri);
  } finally {
    await discardStagingDirectory(fileSystem, directoryUri);
  }
}

/** Deletes the app's own staged files, and leaves the copies that a pending photo pick needs. */
export function deleteStagedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteDirectory(appendUriPath(fileSystem.cacheDirectoryUri, STAGING_DIRECTORY));
}

/** Returns an unused file URI that `deleteTemporaryFiles` covers. Its parent directory exists. */
export async function createStagingFileUri(
  fileSystem: FileSystem,
  extension: string,
): Promise<string> {
  const directoryUri = appendUriPath(fileSystem.cacheDirectoryUri, STAGING_DIRECTORY);
  await fileSystem.createDirectory(directoryUri);
  return appendUriPath(directoryUri, `${randomUUID()}.${extension}`);
}

async function deletePickerCopies(fileSystem: FileSystem): Promise<void> {
  if (fileSystem.systemTemporaryDirectoryUri === null) return;
  const entries = await fileSystem.listDirectory(fileSystem.systemTemporaryDirectoryUri);
  const pickerEntries = entries.filter(({ name }) => PICKER_ENTRY_PATTERN.test(name));
  await Promise.all(
    pickerEntries.map(({ uri, isDirectory }) =>
      isDirectory ? fileSystem.deleteDirectory(uri) : fileSystem.deleteFile(uri),
    ),
  );
}

/**
 * Deletes staged files and the private copies that libraries leave. That includes a recording or
 * a pick in progress, so call it only on erase and at launch, after a pending pick is imported.
 */
export async function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  await Promise.all([
    ...PRIVATE_CACHE_DIRECTORIES.map((name) =>
      fileSystem.deleteDirectory(appendUriPath(fileSystem.cacheDirectoryUri, name)),
    ),
    deletePickerCopies(fileSystem),
  ]);
}
