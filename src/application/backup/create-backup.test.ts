import { deleteMediaFile } from '@/infrastructure/files/media-files';
import {
  createBackupBytes,
  createFullJournal,
  createJournalRuntime,
  listStagedFiles,
  PASSWORD,
  readStoredState,
  restoreBackupBytes,
} from '@test/helpers/backup-journal';
import { readZipFiles } from '@test/helpers/zip-files';

import { createBackup } from './create-backup';

const journal = createFullJournal();

it('encrypts every file, under a name without the writer’s text', async () => {
  const runtime = await createJournalRuntime(journal);

  const { archive } = await createBackup(runtime, PASSWORD);

  const mediaName = expect.stringMatching(/^[0-9a-f-]{36}\.(jpg|m4a)$/);
  expect(await runtime.archiver.listEntries(archive.uri)).toMatchObject(
    ['rosemary-backup.json', 'records.json', 'entries-1.json', mediaName, mediaName, mediaName].map(
      (path) => ({ path, isEncrypted: true }),
    ),
  );
});

it('holds neither the lock setting nor the entitlement', async () => {
  const bytes = await createBackupBytes({
    settings: { lockEnabled: true },
    billingMode: 'premium',
  });

  const text = Object.values(await readZipFiles(bytes, PASSWORD)).join('');

  expect(text).not.toMatch(/lock|premium|entitlement|expires/i);
});

it('leaves only the archive in staging', async () => {
  const runtime = await createJournalRuntime(journal);

  const { archive } = await createBackup(runtime, PASSWORD);

  expect(listStagedFiles(runtime)).toEqual([archive.uri]);
});

it('reports progress that never decreases and ends at 1', async () => {
  const fractions = [];

  await createBackup(await createJournalRuntime(journal), PASSWORD, {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it.each([0.1, 0.2, 0.5])(
  'leaves no file when cancelled at a progress of %d',
  async (abortFraction) => {
    const runtime = await createJournalRuntime(journal);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= abortFraction && controller.abort();

    await expect(
      createBackup(runtime, PASSWORD, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'Cancelled' });

    expect(listStagedFiles(runtime)).toEqual([]);
  },
);

it('rejects and leaves no file when the archive would not fit', async () => {
  const runtime = await createJournalRuntime(journal);
  runtime.fileSystem.freeBytes = 1_000_000;

  await expect(createBackup(runtime, PASSWORD)).rejects.toMatchObject({ code: 'StorageFull' });

  expect(listStagedFiles(runtime)).toEqual([]);
});

it('counts a missing media file and still restores its record', async () => {
  const source = await createJournalRuntime(journal);
  const target = await createJournalRuntime();
  await deleteMediaFile(source.fileSystem, journal.memoryItems[0].filePath);

  const { archive, missingFileCount } = await createBackup(source, PASSWORD);
  await restoreBackupBytes(target, source.fileSystem.readBytes(archive.uri));

  expect(missingFileCount).toBe(1);
  expect((await readStoredState(target)).tables.memory_items).toHaveLength(1);
});
