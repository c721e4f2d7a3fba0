import type { Runtime } from '@/application/runtime/runtime';
import { AppError, getErrorCode } from '@/domain/app-error';
import { findManifestPath } from '@/domain/backup/archive-paths';
import { MAX_JSON_FILE_BYTES, sumSizeBytes } from '@/domain/backup/backup-format';
import type { PickedDocument } from '@/infrastructure/files/document-picker';
import { assertFreeSpace } from '@/infrastructure/files/file-system';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import {
  createStagingDirectory,
  discardStagingDirectory,
} from '@/infrastructure/files/temporary-files';

const ZIP_SIGNATURE = 'PK';

/** A restore stores text as the body and as search text, each in the database and in its WAL. */
const DATABASE_BYTES_PER_JSON_BYTE = 4;

/** A staged copy of an archive that lists a manifest. The caller discards `directoryUri`. */
export interface PickedBackup {
  directoryUri: string;
  archiveUri: string;
  name: string;
  sizeBytes: number;
  manifestPath: string;
  /** False for a backup that was zipped again without a password. */
  isEncrypted: boolean;
}

/** Runs every check that needs neither the password nor an extraction. */
async function inspectArchive(
  { archiver, fileSystem }: Runtime,
  { uri, sizeBytes }: PickedDocument,
): Promise<Pick<PickedBackup, 'manifestPath' | 'isEncrypted'>> {
  if (sizeBytes === 0) throw new AppError('EmptyFile', 'sizeBytes is 0');
  const header = await fileSystem.readFileHeader(uri, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...header) !== ZIP_SIGNATURE) {
    throw new AppError('NotABackup', 'The file has no ZIP signature');
  }

  const entries = await archiver.listEntries(uri);
  // A truncated archive can open without an error, but with no central directory to list.
  if (entries.length === 0) throw new AppError('DamagedBackup', 'The archive lists no entries');
  const manifestPath = findManifestPath(entries.map(({ path }) => path));
  const jsonEntries = entries.filter(({ path }) => path.endsWith('.json'));
  await assertFreeSpace(
    fileSystem,
    sumSizeBytes(entries) + sumSizeBytes(jsonEntries) * DATABASE_BYTES_PER_JSON_BYTE,
  );
  if (jsonEntries.some((entry) => entry.sizeBytes > MAX_JSON_FILE_BYTES)) {
    throw new AppError('InvalidBackupRecord', `A JSON file exceeds ${MAX_JSON_FILE_BYTES} bytes`);
  }
  return { manifestPath, isEncrypted: entries.some(({ isEncrypted }) => isEncrypted) };
}

async function stageBackup(runtime: Runtime, file: PickedDocument): Promise<PickedBackup> {
  const { fileSystem } = runtime;
  let directoryUri: string | undefined;
  try {
    const inspection = await inspectArchive(runtime, file);
    directoryUri = await createStagingDirectory(fileSystem);
    const archiveUri = appendUriPath(directoryUri, 'backup.zip');
    await fileSystem.moveFile(file.uri, archiveUri);
    return { ...inspection, directoryUri, archiveUri, name: file.name, sizeBytes: file.sizeBytes };
  } catch (error) {
    if (directoryUri) await discardStagingDirectory(fileSystem, directoryUri);
    await fileSystem.deleteFile(file.uri);
    throw error;
  }
}

/** Resolves to null if the writer closes the picker. */
export async function pickBackup(runtime: Runtime): Promise<PickedBackup | null> {
  try {
    const file = await runtime.documentPicker.pickDocument({
      // A renamed backup can have any type.
      mimeTypes: ['*/*'],
      maxSizeBytes: await runtime.fileSystem.getFreeBytes(),
    });
    return file && (await stageBackup(runtime, file));
  } catch (error) {
    if (!['FileTooLarge', 'StorageFull'].includes(getErrorCode(error))) throw error;
    throw new AppError('BackupTooLarge', 'The backup exceeds the free space', { cause: error });
  }
}
