import { startRuntime } from '@/application/runtime/start-runtime';
import { getSettings } from '@/application/settings/settings';
import { deleteMediaFile } from '@/infrastructure/files/media-files';
import {
  createBackupBytes,
  createFullJournal,
  createJournalRuntime,
  listStagedFiles,
  readStoredState,
  restoreBackupBytes,
} from '@test/helpers/backup-journal';
import { createPhotoMemory } from '@test/helpers/memorial-records';
import { createDraft, createEntry, createLovedOne } from '@test/helpers/records';

const STEP_METHODS = {
  archiver: ['listEntries', 'extractArchive'],
  fileSystem: [
    'createDirectory',
    'moveFile',
    'deleteFile',
    'deleteDirectory',
    'readTextFile',
    'computeMd5',
  ],
  keyValueStore: ['getAllKeys', 'setItem', 'removeItem'],
  sqlConnection: ['executeScript', 'runStatement', 'queryRows'],
};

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

/** Numbers each storage call of a restore, and rejects those that `shouldFail` selects. */
async function restoreWithFailures(shouldFail) {
  const runtime = await createJournalRuntime(localJournal);
  const firstArguments = [];
  let isRestoring = true;
  for (const [serviceName, methodNames] of Object.entries(STEP_METHODS)) {
    const service = runtime[serviceName];
    for (const methodName of methodNames) {
      const method = service[methodName].bind(service);
      service[methodName] = async (...args) => {
        if (!isRestoring) return method(...args);
        firstArguments.push(args[0]);
        if (shouldFail(firstArguments.length - 1)) throw new Error('Injected failure');
        return method(...args);
      };
    }
  }
  const [{ status }] = await Promise.allSettled([restoreBackupBytes(runtime, backupBytes)]);
  isRestoring = false;
  return { runtime, firstArguments, status };
}

describe('at each step of a restore', () => {
  let stepCount;
  let commitStep;
  let expectedStates;

  beforeAll(async () => {
    const successfulRun = await restoreWithFailures(() => false);
    stepCount = successfulRun.firstArguments.length;
    commitStep = successfulRun.firstArguments.lastIndexOf('COMMIT');
    expectedStates = {
      rejected: await readStoredState(await createJournalRuntime(localJournal)),
      fulfilled: await readStoredState(successfulRun.runtime),
    };
  });

  it('a failure leaves the journal as it was, unless it follows the commit', async () => {
    const statuses = [];
    for (let failingStep = 0; failingStep < stepCount; failingStep += 1) {
      const { runtime, status } = await restoreWithFailures((step) => step === failingStep);

      expect(await readStoredState(runtime)).toEqual(expectedStates[status]);
      statuses.push(status);
    }

    expect(statuses.indexOf('fulfilled')).toBe(commitStep + 1);
  });

  it('a killed process is rolled back and cleaned up at the next launch', async () => {
    for (let failingStep = 0; failingStep < stepCount; failingStep += 1) {
      const { runtime, status } = await restoreWithFailures((step) => step >= failingStep);
      // SQLite discards the transaction of a killed process, if one was open.
      await runtime.sqlConnection.executeScript('ROLLBACK').catch(() => {});

      await startRuntime(runtime, jest.fn());

      expect(await readStoredState(runtime)).toEqual(expectedStates[status]);
      expect(listStagedFiles(runtime)).toEqual([]);
    }
  });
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
