import { deleteDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/application/runtime/services';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { DATABASE_FILE_NAME } from '@/infrastructure/database/device-sql-connection';
import { initializeDatabase } from '@/infrastructure/database/initialize-database';
import { getJournalDirectoryUri } from '@/infrastructure/files/media-files';
import { writeSettings } from '@/infrastructure/storage/settings-repository';
import type { PreviewParameters } from '@dev/preview-parameters';

import { insertGeneratedJournal } from './generated-journal';
import { insertSampleJournal } from './sample-journal';

async function deleteStoredData({ fileSystem, openSqlConnection }: Services): Promise<void> {
  localStorage.clear();
  await fileSystem.deleteDirectory(getJournalDirectoryUri(fileSystem));
  // deleteDatabaseAsync rejects unless the database exists and is closed.
  await (await openSqlConnection()).closeConnection();
  await deleteDatabaseAsync(DATABASE_FILE_NAME);
}

/** Replaces all stored data with the journal that `seed` names. */
export async function seedJournal(
  services: Services,
  { seed, seedEntryCount }: PreviewParameters,
): Promise<void> {
  await deleteStoredData(services);
  if (seed === 'none') return;

  await writeSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, onboardingCompleted: true });
  const database = await initializeDatabase(await services.openSqlConnection());
  await database.runTransaction(async (transaction) => {
    if (seed === 'sample') await insertSampleJournal(transaction, services.clock);
    if (seed === 'large') await insertGeneratedJournal(transaction, services.clock, seedEntryCount);
  });
  await database.closeConnection();
}
