import { eraseStoredData } from '@/application/erase/erase-stored-data';
import type { Services } from '@/application/runtime/services';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { initializeDatabase } from '@/infrastructure/database/initialize-database';
import { writeSettings } from '@/infrastructure/storage/settings-repository';
import type { PreviewParameters } from '@dev/preview-parameters';

import { insertGeneratedJournal } from './generated-journal';
import { insertSampleJournal } from './sample-journal';

/** Replaces all stored data with the journal that `seed` names. */
export async function seedJournal(
  services: Services,
  { seed, seedEntryCount }: PreviewParameters,
): Promise<void> {
  await eraseStoredData(services);
  if (seed === 'none') return;

  await writeSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, onboardingCompleted: true });
  const database = await initializeDatabase(await services.openSqlConnection());
  await database.runTransaction(async (transaction) => {
    if (seed === 'sample') await insertSampleJournal(transaction, services.clock);
    if (seed === 'large') await insertGeneratedJournal(transaction, services.clock, seedEntryCount);
  });
  await database.closeConnection();
}
