import type { Runtime } from '@/application/runtime/runtime';
import { truncateWriteAheadLog } from '@/infrastructure/database/sql-statements';
import { deleteMediaFile } from '@/infrastructure/files/media-files';

/** Call after the rows that referenced `mediaPaths` are deleted. It never rejects. */
export async function purgeDeletedContent(
  { database, fileSystem }: Runtime,
  mediaPaths: readonly (string | null)[],
): Promise<void> {
  await truncateWriteAheadLog(database);
  await Promise.allSettled(
    mediaPaths.filter((path) => path !== null).map((path) => deleteMediaFile(fileSystem, path)),
  );
}
