import { createDraft, createEntry } from './records';
import { createSeededServices } from './seeded-services';

export const MARKER = 'marker-7f3a91';

const DOCUMENT_PATHS = ['journal/journal.db-wal', 'journal/journal.db-shm', 'journal/media/a.jpg'];
const CACHE_PATHS = ['ImagePicker/b.jpg', 'ExpoAudio/c.m4a', 'Print/d.pdf', 'staging/e.pdf'];

/** An install with the lock and the reminder on, and `MARKER` in an entry, a draft and files. */
export async function createMarkedServices() {
  const services = await createSeededServices({
    settings: { lockEnabled: true, reminderTime: '21:00' },
    entries: [createEntry({ body: MARKER })],
    drafts: [createDraft({ body: MARKER })],
  });
  const { fileSystem, keyValueStore } = services;
  await keyValueStore.setItem('unregistered-key', MARKER);
  for (const path of DOCUMENT_PATHS) {
    fileSystem.seedFile(`${fileSystem.documentDirectoryUri}/${path}`, MARKER);
  }
  for (const path of CACHE_PATHS) {
    fileSystem.seedFile(`${fileSystem.cacheDirectoryUri}/${path}`, MARKER);
  }
  return services;
}

async function readAllRows({ queryRows }) {
  const tables = await queryRows(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  return Promise.all(tables.map(({ name }) => queryRows(`SELECT * FROM ${name}`)));
}

/** Returns the names of the stores that contain `MARKER`. */
export async function listMarkerLocations({ fileSystem, keyValueStore, sqlConnection }) {
  const contents = {
    database: await readAllRows(sqlConnection),
    keyValueStore: [...keyValueStore.values],
    files: await Promise.all(fileSystem.listFileUris().map((uri) => fileSystem.readTextFile(uri))),
  };
  return Object.keys(contents).filter((name) => JSON.stringify(contents[name]).includes(MARKER));
}
