import { eraseStoredData } from '@/application/erase/erase-stored-data';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { initializeDatabase } from '@/infrastructure/database/initialize-database';
import { writeSettings } from '@/infrastructure/storage/settings-repository';
import type { PreviewServices } from '@dev/create-preview-services';
import type { PreviewParameters } from '@dev/preview-parameters';

import { insertGeneratedJournal } from './generated-journal';
import { insertSampleJournal } from './sample-journal';
import { insertSampleMemories } from './seed-memories';

/** Replaces all stored data with the journal that `seed` names. */
export async function seedJournal(
  services: PreviewServices,
  { seed, seedEntryCount, seedPhotoCount }: PreviewParameters,
): Promise<void> {
  await eraseStoredData(services);
  if (seed === 'none') return;

  await writeSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, onboardingCompleted: true });
  const database = await initializeDatabase(await services.openSqlConnection());
  await database.runTransaction(async (transaction) => {
    if (seed === 'sample') await insertSampleJournal(transaction, services.clock);
    if (seed === 'large') await insertGeneratedJournal(transaction, services.clock, seedEntryCount);
    if (seed !== 'empty') await insertSampleMemories(transaction, services, seedPhotoCount);
  });
  await database.closeConnection();
}
