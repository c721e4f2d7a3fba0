import { verifyOwner } from '@/application/lock/lock-operations';
import type { Runtime } from '@/application/runtime/runtime';
import { getSettings } from '@/application/settings/settings';
import { AppError } from '@/domain/app-error';
import type { CreateArchiveOptions } from '@/infrastructure/archive/archiver';
import type { ExportedFile } from '@/infrastructure/files/file-exporter';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import {
  createStagingDirectory,
  discardStagingDirectory,
} from '@/infrastructure/files/temporary-files';
import { getCurrentDate } from '@/infrastructure/platform/clock';

/** A finished ZIP file that waits to be saved or shared. The caller discards `directoryUri`. */
export interface StagedArchive extends ExportedFile {
  directoryUri: string;
  sizeBytes: number;
}

export interface JournalExport {
  archive: StagedArchive;
  /** Referenced media files that the phone no longer has. Their records are exported. */
  missingFileCount: number;
}

/** With the lock on, runs the unlock check. Rejects with `Cancelled` if the writer cancels it. */
export async function authorizeExport(runtime: Runtime, promptMessage: string): Promise<void> {
  if (getSettings(runtime).lockEnabled && !(await verifyOwner(runtime, promptMessage))) {
    throw new AppError('Cancelled', 'The unlock check was cancelled');
  }
}

/** Writes `<title> <date>.zip`. A failure leaves no file. */
export async function stageArchive(
  { archiver, clock, fileSystem }: Runtime,
  title: string,
  options: CreateArchiveOptions,
): Promise<StagedArchive> {
  const name = `${title} ${getCurrentDate(clock)}.zip`;
  const directoryUri = await createStagingDirectory(fileSystem);
  const uri = appendUriPath(directoryUri, name);
  try {
    await archiver.createArchive(uri, options);
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (!sizeBytes) throw new Error('createArchive resolved without writing archiveUri');
    return { directoryUri, uri, name, mimeType: 'application/zip', sizeBytes };
  } catch (error) {
    await discardStagingDirectory(fileSystem, directoryUri);
    throw error;
  }
}
