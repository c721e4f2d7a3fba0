import type { z } from 'zod';

import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import {
  entriesFileSchema,
  type Manifest,
  MANIFEST_FILE_NAME,
  type ManifestFile,
  parseBackupJson,
  parseManifestJson,
  parseRecords,
  recordsFileSchema,
} from '@/domain/backup/backup-format';
import type { JournalRecords } from '@/domain/backup/journal-records';
import { assertRecordIntegrity } from '@/domain/backup/record-integrity';
import type { FileSystem } from '@/infrastructure/files/file-system';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import { scaleProgress, type TaskOptions } from '@/shared/async/task-options';

import { mapWithProgress } from './task-steps';

/** A symbolic link is not extracted, so it counts as missing too. */
async function locateFile(
  fileSystem: FileSystem,
  directoryUri: string,
  name: string,
): Promise<string> {
  const uri = appendUriPath(directoryUri, name);
  if ((await fileSystem.getFileSize(uri)) === null) {
    throw new AppError('DamagedBackup', `${name} is missing from the archive`);
  }
  return uri;
}

async function verifyChecksum(
  fileSystem: FileSystem,
  directoryUri: string,
  { name, md5 }: ManifestFile,
): Promise<void> {
  if ((await fileSystem.computeMd5(await locateFile(fileSystem, directoryUri, name))) !== md5) {
    throw new AppError('DamagedBackup', `${name} does not match its md5`);
  }
}

async function readRecordFile<Records>(
  fileSystem: FileSystem,
  directoryUri: string,
  file: ManifestFile,
  schema: z.ZodType<Records>,
): Promise<Records> {
  const uri = await locateFile(fileSystem, directoryUri, file.name);
  const value = parseBackupJson(await fileSystem.readTextFile(uri));
  const records = parseRecords(value, schema);
  if ((await fileSystem.computeMd5(uri)) !== file.md5) {
    // The checksum is of the compact form, so indentation, CRLF or a byte-order mark is harmless.
    await fileSystem.writeTextFile(uri, JSON.stringify(value));
    await verifyChecksum(fileSystem, directoryUri, file);
  }
  return records;
}

export async function readManifest(
  fileSystem: FileSystem,
  directoryUri: string,
): Promise<Manifest> {
  const uri = await locateFile(fileSystem, directoryUri, MANIFEST_FILE_NAME);
  return parseManifestJson(await fileSystem.readTextFile(uri));
}

/** Checks every file that the manifest names, media included, and returns the records. */
export async function readVerifiedRecords(
  { clock, fileSystem }: Runtime,
  directoryUri: string,
  { recordsFile, entryFiles, mediaFiles }: Manifest,
  options: TaskOptions,
): Promise<JournalRecords> {
  const otherRecords = await readRecordFile(
    fileSystem,
    directoryUri,
    recordsFile,
    recordsFileSchema,
  );
  const entryBatches = await mapWithProgress(
    clock,
    entryFiles,
    scaleProgress(options, 0, 0.5),
    (file) => readRecordFile(fileSystem, directoryUri, file, entriesFileSchema),
  );
  const records = { ...otherRecords, entries: entryBatches.flat() };
  assertRecordIntegrity(records);
  await mapWithProgress(clock, mediaFiles, scaleProgress(options, 0.5, 1), (file) =>
    verifyChecksum(fileSystem, directoryUri, file),
  );
  return records;
}
