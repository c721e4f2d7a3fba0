import type { Runtime } from '@/application/runtime/runtime';
import { AppError, getErrorCode } from '@/domain/app-error';
import type { Manifest } from '@/domain/backup/backup-format';
import { normalizePassword } from '@/domain/backup/backup-password';
import type { JournalRecords } from '@/domain/backup/journal-records';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import { discardStagingDirectory } from '@/infrastructure/files/temporary-files';
import { scaleProgress, type TaskOptions } from '@/shared/async/task-options';

import type { PickedBackup } from './pick-backup';
import { readManifest, readVerifiedRecords } from './read-extracted-backup';

/** An extracted backup whose checksums and records are all valid. */
export interface OpenedBackup {
  /** Holds the files that `manifest` names. It is inside `PickedBackup.directoryUri`. */
  contentDirectoryUri: string;
  manifest: Manifest;
  records: JournalRecords;
}

/** The password has opened the manifest, so a later `WrongPassword` means a damaged entry. */
function throwExtractionError(error: unknown): never {
  if (getErrorCode(error) !== 'WrongPassword') throw error;
  throw new AppError('DamagedBackup', 'An entry failed to decrypt', { cause: error });
}

/** Changes nothing in the journal. After a failure it can be called again with another password. */
export async function openBackup(
  runtime: Runtime,
  { backup, password }: { backup: PickedBackup; password: string },
  options: TaskOptions = {},
): Promise<OpenedBackup> {
  const { archiver, fileSystem } = runtime;
  const { archiveUri, manifestPath } = backup;
  const outputDirectoryUri = appendUriPath(backup.directoryUri, 'content');
  const contentDirectoryUri = manifestPath
    .split('/')
    .slice(0, -1)
    .filter((segment) => segment !== '.')
    .reduce((uri, segment) => appendUriPath(uri, segment), outputDirectoryUri);
  const extraction = {
    outputDirectoryUri,
    password: backup.isEncrypted ? normalizePassword(password) : undefined,
  };

  try {
    await fileSystem.createDirectory(outputDirectoryUri);
    await archiver.extractArchive(archiveUri, { ...extraction, entryPath: manifestPath });
    const manifest = await readManifest(fileSystem, contentDirectoryUri);
    await archiver
      .extractArchive(archiveUri, { ...extraction, ...scaleProgress(options, 0, 0.7) })
      .catch(throwExtractionError);
    const verification = scaleProgress(options, 0.7, 1);
    const records = await readVerifiedRecords(runtime, contentDirectoryUri, manifest, verification);
    return { contentDirectoryUri, manifest, records };
  } catch (error) {
    await discardStagingDirectory(fileSystem, outputDirectoryUri);
    throw error;
  }
}
