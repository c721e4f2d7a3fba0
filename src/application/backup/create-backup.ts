import type { Runtime } from '@/application/runtime/runtime';
import {
  BACKUP_FORMAT_VERSION,
  ENTRIES_PER_FILE,
  getEntriesFileName,
  getMediaFileName,
  type Manifest,
  MANIFEST_FILE_NAME,
  type ManifestFile,
  RECORDS_FILE_NAME,
  sumSizeBytes,
} from '@/domain/backup/backup-format';
import { normalizePassword } from '@/domain/backup/backup-password';
import type { Timestamp } from '@/domain/local-time';
import { assertFreeSpace, type FileSystem } from '@/infrastructure/files/file-system';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import { runInStagingDirectory } from '@/infrastructure/files/temporary-files';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { scaleProgress, type TaskOptions } from '@/shared/async/task-options';

import { findMediaFiles, readJournalRecords } from './read-journal-records';
import { authorizeExport, type JournalExport, stageArchive } from './staged-archive';
import { mapWithProgress, splitIntoBatches } from './task-steps';

export interface CreatedBackup extends JournalExport {
  createdAt: Timestamp;
}

async function writeJsonFile(
  fileSystem: FileSystem,
  directoryUri: string,
  name: string,
  value: unknown,
): Promise<ManifestFile> {
  const uri = appendUriPath(directoryUri, name);
  await fileSystem.writeTextFile(uri, JSON.stringify(value));
  const md5 = await fileSystem.computeMd5(uri);
  return { name, sizeBytes: (await fileSystem.getFileSize(uri)) ?? 0, md5 };
}

/** Writes the encrypted archive. Media is read where it is, so only the JSON files are staged. */
export async function createBackup(
  runtime: Runtime,
  password: string,
  options: TaskOptions = {},
): Promise<CreatedBackup> {
  const { clock, fileSystem } = runtime;
  await authorizeExport(runtime, 'Back up your journal');
  const createdAt = getCurrentTimestamp(clock);
  const records = await readJournalRecords(runtime);
  const { entries, ...otherRecords } = records;
  const { mediaFiles, missingPaths } = await findMediaFiles(runtime, records);

  return runInStagingDirectory(fileSystem, async (directoryUri) => {
    const writeJson = (name: string, value: unknown): Promise<ManifestFile> =>
      writeJsonFile(fileSystem, directoryUri, name, value);
    const recordsFile = await writeJson(RECORDS_FILE_NAME, otherRecords);
    const entryFiles = await mapWithProgress(
      clock,
      splitIntoBatches(entries, ENTRIES_PER_FILE),
      scaleProgress(options, 0, 0.1),
      (batch, index) => writeJson(getEntriesFileName(index), batch),
    );
    // The iOS archiver ignores a failed write, so a full disk has to be ruled out beforehand.
    await assertFreeSpace(fileSystem, sumSizeBytes([recordsFile, ...entryFiles, ...mediaFiles]));

    const manifestFile = await writeJson(MANIFEST_FILE_NAME, {
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt,
      recordsFile,
      entryFiles,
      mediaFiles: await mapWithProgress(
        clock,
        mediaFiles,
        scaleProgress(options, 0.1, 0.3),
        async ({ mediaPath, sizeBytes, uri }) => ({
          name: getMediaFileName(mediaPath),
          sizeBytes,
          md5: await fileSystem.computeMd5(uri),
        }),
      ),
    } satisfies Manifest);

    const archive = await stageArchive(runtime, 'Rosemary backup', {
      ...scaleProgress(options, 0.3, 1),
      password: normalizePassword(password),
      sourceUris: [
        ...[manifestFile, recordsFile, ...entryFiles].map(({ name }) =>
          appendUriPath(directoryUri, name),
        ),
        ...mediaFiles.map(({ uri }) => uri),
      ],
    });
    return { archive, createdAt, missingFileCount: missingPaths.length };
  });
}
