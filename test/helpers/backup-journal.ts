import { randomUUID } from 'node:crypto';

import { applyBackup } from '@/application/backup/apply-backup';
import { createBackup } from '@/application/backup/create-backup';
import { openBackup } from '@/application/backup/open-backup';
import { pickBackup } from '@/application/backup/pick-backup';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { writeUnsavedRecords } from '@/infrastructure/storage/unsaved-records-repository';

import { createAlbum, createPhotoMemory } from './memorial-records';
import {
  createDraft,
  createEntry,
  createLovedOne,
  createMoodLog,
  createProgramProgress,
} from './records';
import { createSeededRuntime } from './seeded-services';

export const PASSWORD = 'linen harbor plum otter';

/** One record of every kind, older than the free plan shows. */
export function createFullJournal() {
  const lovedOne = createLovedOne({ coverPhotoPath: `journal/media/${randomUUID()}.jpg` });
  const album = createAlbum(lovedOne.id);
  const moodLog = createMoodLog({ date: '2026-01-05' });
  const location = { lovedOneId: lovedOne.id, albumId: null };
  return {
    lovedOnes: [lovedOne],
    albums: [album],
    memoryItems: [createPhotoMemory(lovedOne.id, { albumId: album.id })],
    moodLogs: [moodLog],
    entries: [createEntry({ entryDate: '2026-01-05', title: 'Her coat', moodLogId: moodLog.id })],
    programProgress: [createProgramProgress()],
    drafts: [createDraft()],
    memoryDrafts: [{ ...location, id: randomUUID(), text: 'Unsaved memory', caption: '' }],
    voiceTakes: [
      {
        ...location,
        id: randomUUID(),
        filePath: `journal/media/${randomUUID()}.m4a`,
        durationSec: 12,
        createdAt: '2027-03-14T09:00:00.000Z',
      },
    ],
    summaryNote: 'Sleep',
    settings: { appearance: 'dark', reminderTime: '21:30' },
  };
}

/** Each media file gets different bytes: its own path, then `mediaBytes`. */
export async function createJournalRuntime({
  memoryDrafts = [],
  voiceTakes = [],
  summaryNote = '',
  mediaBytes = [],
  ...options
} = {}) {
  const runtime = await createSeededRuntime(options);
  const { fileSystem, keyValueStore } = runtime;
  await writeUnsavedRecords(keyValueStore, { drafts: [], memoryDrafts, voiceTakes, summaryNote });
  for (const record of [options.lovedOnes ?? [], options.memoryItems ?? [], voiceTakes].flat()) {
    const mediaPath = record.coverPhotoPath ?? record.filePath;
    if (!mediaPath) continue;
    const bytes = Buffer.concat([Buffer.from(mediaPath), Buffer.from(mediaBytes)]);
    fileSystem.seedFile(getMediaFileUri(fileSystem, mediaPath), bytes);
  }
  return runtime;
}

export async function exportBackupBytes(runtime, password = PASSWORD) {
  const { archive } = await createBackup(runtime, password);
  return runtime.fileSystem.readBytes(archive.uri);
}

export async function createBackupBytes(journal, password = PASSWORD) {
  return exportBackupBytes(await createJournalRuntime(journal), password);
}

export function selectBackupFile({ documentPicker }, content, name = 'Rosemary backup.zip') {
  documentPicker.selection = { name, content };
}

export async function restoreBackupBytes(
  runtime,
  bytes,
  { password = PASSWORD, name, ...options } = {},
) {
  selectBackupFile(runtime, bytes, name);
  const backup = await pickBackup(runtime);
  await applyBackup(runtime, await openBackup(runtime, { backup, password }), options);
}

/** Reads every table, key and media hash directly, so it also sees what a backup would omit. */
export async function readStoredState({ sqlConnection, keyValueStore, fileSystem }) {
  const state = { tables: {}, values: {}, fileHashes: {} };
  const tables = await sqlConnection.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) {
    state.tables[name] = await sqlConnection.queryRows(`SELECT * FROM ${name} ORDER BY 1`);
  }
  for (const [key, value] of keyValueStore.values) {
    state.values[key] = key === 'summary-note' ? value : JSON.parse(value);
  }
  delete state.values.settings?.lastBackupAt;
  for (const uri of fileSystem.listFileUris(fileSystem.documentDirectoryUri)) {
    state.fileHashes[uri] = await fileSystem.computeMd5(uri);
  }
  return state;
}

export function listStagedFiles({ fileSystem }) {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}
