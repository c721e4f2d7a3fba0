import { z } from 'zod';

import { AppError } from '@/domain/app-error';
import { timestampSchema } from '@/domain/local-time';
import { MEDIA_DIRECTORY, mediaPathSchema } from '@/domain/media-path';

import { journalRecordsSchema } from './journal-records';

export const BACKUP_FORMAT_VERSION = 1;

/** File names are readable without the password, so this one identifies a backup. */
export const MANIFEST_FILE_NAME = 'rosemary-backup.json';
/** Identifies a readable copy in the same way. */
export const JOURNAL_PAGE_FILE_NAME = 'rosemary-journal.html';
export const RECORDS_FILE_NAME = 'records.json';

/** Keeps each synchronous JSON step short, so that progress renders and Cancel responds. */
export const ENTRIES_PER_FILE = 500;
/** A JSON file is read whole, so a larger one could exhaust memory. */
export const MAX_JSON_FILE_BYTES = 128 * 1024 ** 2;

export function getEntriesFileName(fileIndex: number): string {
  return `entries-${fileIndex + 1}.json`;
}

export function getMediaFileName(mediaPath: string): string {
  return mediaPath.slice(MEDIA_DIRECTORY.length + 1);
}

export function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

const manifestFileSchema = z.object({
  name: z.string(),
  sizeBytes: z.int().nonnegative(),
  md5: z.hash('md5'),
});

export type ManifestFile = z.infer<typeof manifestFileSchema>;

const versionSchema = z.object({ formatVersion: z.int().positive() });

const manifestSchema = versionSchema.extend({
  createdAt: timestampSchema,
  recordsFile: manifestFileSchema.refine(({ name }) => name === RECORDS_FILE_NAME),
  entryFiles: z.array(manifestFileSchema.refine(({ name }) => /^entries-\d+\.json$/.test(name))),
  mediaFiles: z.array(
    manifestFileSchema.refine(({ name }) => mediaPathSchema.safeParse(getMediaPath(name)).success),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const recordsFileSchema = journalRecordsSchema.omit({ entries: true });
export const entriesFileSchema = journalRecordsSchema.shape.entries;

export function parseBackupJson(text: string): unknown {
  try {
    // trim also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    // The SyntaxError is not kept as the cause, because its message quotes the text.
    throw new AppError('DamagedBackup', 'text is not valid JSON');
  }
}

/** Checks the version first, because a newer manifest can have any other shape. */
export function parseManifestJson(text: string): Manifest {
  const value = parseBackupJson(text);
  const formatVersion = versionSchema.safeParse(value).data?.formatVersion;
  if (formatVersion !== undefined && formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion ${formatVersion} is newer than ${BACKUP_FORMAT_VERSION}`;
    throw new AppError('NewerBackupFormat', message);
  }
  const { data } = manifestSchema.safeParse(value);
  if (!data) throw new AppError('DamagedBackup', `${MANIFEST_FILE_NAME} fails its schema`);
  return data;
}

export function parseRecords<Records>(value: unknown, schema: z.ZodType<Records>): Records {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw new AppError('InvalidBackupRecord', `The value at "${fieldPath}" fails its schema`);
}

export function sumSizeBytes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}
