import { getSettings } from '@/application/settings/settings';
import { deleteMediaFile } from '@/infrastructure/files/media-files';
import {
  createBackupBytes,
  createFullJournal,
  createJournalRuntime,
  readStoredState,
  restoreBackupBytes,
} from '@test/helpers/backup-journal';
import { runWithFailures } from '@test/helpers/failure-injection';
import { createPhotoMemory } from '@test/helpers/memorial-records';
import { createDraft, createEntry, createLovedOne } from '@test/helpers/records';

const backupJournal = createFullJournal();
const lovedOne = createLovedOne({ name: 'Biscuit' });
const localJournal = {
  lovedOnes: [lovedOne],
  memoryItems: [createPhotoMemory(lovedOne.id)],
  entries: [createEntry({ body: 'Local entry' })],
  drafts: [createDraft({ body: 'Local draft' })],
};
let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes({ ...backupJournal, now: '2027-03-10T08:00:00.000Z' });
});

it('rolls back a failure at any step up to the commit without a relaunch', async () => {
  const restoreBackup = (runtime) => restoreBackupBytes(runtime, backupBytes);
  const referenceRuntime = await createJournalRuntime(localJournal);
  const expectedState = await readStoredState(referenceRuntime);
  const { steps } = await runWithFailures(referenceRuntime, restoreBackup, () => false);
  const commitIndex = steps.lastIndexOf('executeScript COMMIT');
  expect(commitIndex).toBeGreaterThan(0);

  for (let failureIndex = 0; failureIndex <= commitIndex; failureIndex += 1) {
    const runtime = await createJournalRuntime(localJournal);

    await runWithFailures(runtime, restoreBackup, (index) => index === failureIndex);

    expect(await readStoredState(runtime)).toEqual(expectedState);
  }
});

it.each([0.1, 1])('changes nothing when cancelled at a progress of %d', async (abortFraction) => {
  const runtime = await createJournalRuntime(localJournal);
  const expectedState = await readStoredState(runtime);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= abortFraction && controller.abort();

  await expect(
    restoreBackupBytes(runtime, backupBytes, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'Cancelled' });

  expect(await readStoredState(runtime)).toEqual(expectedState);
});

it('restores the lost file of a record that the phone has', async () => {
  const runtime = await createJournalRuntime(backupJournal);
  const expectedState = await readStoredState(runtime);
  await deleteMediaFile(runtime.fileSystem, backupJournal.memoryItems[0].filePath);

  await restoreBackupBytes(runtime, backupBytes);

  expect(await readStoredState(runtime)).toEqual(expectedState);
});

it.each([
  ['an empty journal', {}, '2027-03-10T08:00:00.000Z'],
  ['a journal with other content', localJournal, null],
])('sets lastBackupAt of %s only if the backup covers it', async (_name, journal, expected) => {
  const runtime = await createJournalRuntime(journal);

  await restoreBackupBytes(runtime, backupBytes);

  expect(getSettings(runtime).lastBackupAt).toBe(expected);
});

it('asks for permission and schedules a restored reminder', async () => {
  const runtime = await createJournalRuntime();

  await restoreBackupBytes(runtime, backupBytes);

  expect(runtime.reminderScheduler.permissionRequestCount).toBe(1);
  expect(runtime.reminderScheduler.notifications).not.toEqual([]);
});
