import { startRuntime } from '@/application/runtime/start-runtime';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { insertAlbums } from '@/infrastructure/database/album-repository';
import { insertEntries } from '@/infrastructure/database/entry-repository';
import { initializeDatabase } from '@/infrastructure/database/initialize-database';
import { insertLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { insertMemoryItems } from '@/infrastructure/database/memory-item-repository';
import { insertMoodLogs } from '@/infrastructure/database/mood-log-repository';
import { upsertProgramProgress } from '@/infrastructure/database/program-progress-repository';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { writeDraft } from '@/infrastructure/storage/draft-repository';
import { writeCachedEntitlement } from '@/infrastructure/storage/entitlement-cache';
import { writeSettings } from '@/infrastructure/storage/settings-repository';

import { createFakeServices } from './fake-services';

/** The services of an onboarded install that holds the given records. The date is 2027-03-15. */
export async function createSeededServices({
  settings = {},
  lovedOnes = [],
  albums = [],
  memoryItems = [],
  moodLogs = [],
  entries = [],
  drafts = [],
  programProgress = [],
  ...options
} = {}) {
  const services = createFakeServices(options);
  const { billing, fileSystem, keyValueStore } = services;
  const database = await initializeDatabase(await services.openSqlConnection());
  await insertLovedOnes(database, lovedOnes);
  await insertAlbums(database, albums);
  await insertMemoryItems(database, memoryItems);
  for (const { filePath } of memoryItems) {
    if (filePath) fileSystem.seedFile(getMediaFileUri(fileSystem, filePath));
  }
  await insertMoodLogs(database, moodLogs);
  await insertEntries(database, entries);
  for (const progress of programProgress) await upsertProgramProgress(database, progress);
  for (const draft of drafts) await writeDraft(keyValueStore, draft);
  await writeSettings(keyValueStore, {
    ...DEFAULT_SETTINGS,
    onboardingCompleted: true,
    ...settings,
  });
  if (options.billingMode === 'premium') {
    await writeCachedEntitlement(keyValueStore, await billing.getEntitlement());
  }
  return services;
}

/** A runtime for testing an operation without screens. */
export async function createSeededRuntime(options) {
  return startRuntime(await createSeededServices(options), jest.fn());
}

/** Caps the database at its current size and makes every other store refuse writes. */
export async function fillStorage({ sqlConnection, keyValueStore, fileSystem }) {
  await sqlConnection.executeScript('PRAGMA max_page_count = 1');
  keyValueStore.isFull = true;
  fileSystem.isFull = true;
}

export async function freeStorage({ sqlConnection, keyValueStore, fileSystem }) {
  await sqlConnection.executeScript('PRAGMA max_page_count = 1000000');
  keyValueStore.isFull = false;
  fileSystem.isFull = false;
}
