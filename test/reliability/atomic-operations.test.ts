import { isDeepStrictEqual } from 'node:util';

import { createBackup } from '@/application/backup/create-backup';
import { createReadableCopy } from '@/application/backup/create-readable-copy';
import { deleteJournalEntry } from '@/application/entries/delete-journal-entry';
import { saveJournalEntry } from '@/application/entries/save-journal-entry';
import { eraseAllData } from '@/application/erase/erase-all-data';
import { copyPhotoToCover, setCoverPhoto } from '@/application/loved-ones/cover-photo';
import { removeLovedOne } from '@/application/loved-ones/remove-loved-one';
import { saveLovedOne } from '@/application/loved-ones/save-loved-one';
import { removeAlbum, saveAlbum } from '@/application/memories/album-operations';
import { deleteMemory, editMemory } from '@/application/memories/memory-operations';
import { saveTextMemory } from '@/application/memories/save-text-memory';
import { saveMoodScore } from '@/application/mood/mood-operations';
import { completeOnboarding } from '@/application/onboarding/complete-onboarding';
import { pickAndImportPhotos, recoverPendingPick } from '@/application/photos/pick-photos';
import { startProgram } from '@/application/programs/program-operations';
import { startRuntime } from '@/application/runtime/start-runtime';
import { importAudioFile } from '@/application/voice/import-audio-file';
import { discardUnsavedTake, saveAllTakes, saveTake } from '@/application/voice/unsaved-takes';
import { PROGRAMS } from '@/content/programs/programs';
import { renderReadableCopy } from '@/features/backup/html/render-readable-copy';
import { deleteTemporaryFiles } from '@/infrastructure/files/temporary-files';
import {
  createBackupBytes,
  createFullJournal,
  createJournalRuntime,
  listStagedFiles,
  PASSWORD,
  readStoredState,
  restoreBackupBytes,
} from '@test/helpers/backup-journal';
import { runWithFailures } from '@test/helpers/failure-injection';
import { createTextMemory } from '@test/helpers/memorial-records';
import { createDraft, createProgramProgress } from '@test/helpers/records';
import { recordTake } from '@test/helpers/voice';

// Sequential ids make the states of two runs comparable.
let mockIdCount = 0;
jest.mock('expo-crypto', () => ({
  randomUUID: () => `00000000-0000-4000-8000-${String(mockIdCount++).padStart(12, '0')}`,
}));

const [activeProgram, otherProgram] = PROGRAMS;
const fullJournal = createFullJournal();
const [lovedOne] = fullJournal.lovedOnes;
const [album] = fullJournal.albums;
const [photo] = fullJournal.memoryItems;
const [entry] = fullJournal.entries;
const [take] = fullJournal.voiceTakes;
const location = { lovedOneId: lovedOne.id, albumId: null };
const textMemory = createTextMemory(lovedOne.id);
const memoryDraft = { ...location, id: textMemory.id, text: 'Autosaved text', caption: '' };
const editDraft = createDraft({ id: entry.id });
const newDraft = createDraft({
  promptId: activeProgram.prompts[0].id,
  moodSelection: { score: 2, selectedAt: '2027-03-15T09:00:00.000Z' },
});
const journal = {
  ...fullJournal,
  billingMode: 'premium',
  drafts: [editDraft, newDraft],
  memoryItems: [photo, textMemory],
  memoryDrafts: [memoryDraft],
  voiceTakes: [take, { ...createFullJournal().voiceTakes[0], ...location }],
  programProgress: [createProgramProgress({ programId: activeProgram.id })],
  settings: {
    onboardingCompleted: false,
    anniversaryReminders: [{ lovedOneId: lovedOne.id, notificationEnabled: true }],
  },
};
let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes(createFullJournal());
});

async function importPhoto(runtime, { isCover }) {
  runtime.photoLibrary.selectedNames = ['beach.jpg'];
  const { error } = await pickAndImportPhotos(runtime, { target: { ...location, isCover } });
  if (error) throw error;
}

function importVoicemail(runtime) {
  runtime.documentPicker.selection = { name: 'Voicemail.m4a', content: 'audio:30' };
  return importAudioFile(runtime, location);
}

async function eraseAndRestart(runtime) {
  await eraseAllData(runtime);
  await startRuntime(runtime, jest.fn());
}

const OPERATIONS = {
  'saving a new entry': (runtime) => saveJournalEntry(runtime, { ...newDraft, body: 'Final' }),
  'editing an entry': (runtime) => saveJournalEntry(runtime, { ...editDraft, body: 'Final' }),
  'deleting an entry': (runtime) => deleteJournalEntry(runtime, entry.id),
  'saving a mood': (runtime) => saveMoodScore(runtime, { date: '2027-03-15', score: 4 }),
  'switching programs': (runtime) => startProgram(runtime, otherProgram),
  'completing onboarding': (runtime) => completeOnboarding(runtime, { lockEnabled: true }),
  'editing a loved one': (runtime) => saveLovedOne(runtime, { ...lovedOne, name: 'Mom' }),
  'removing a loved one': (runtime) => removeLovedOne(runtime, lovedOne.id),
  'importing a cover': (runtime) => importPhoto(runtime, { isCover: true }),
  'copying a photo to the cover': (runtime) => copyPhotoToCover(runtime, photo),
  'removing a cover': (runtime) => setCoverPhoto(runtime, lovedOne.id, null),
  'renaming an album': (runtime) => saveAlbum(runtime, { ...album, title: 'Summers' }),
  'removing an album': (runtime) => removeAlbum(runtime, album.id),
  'importing a photo': (runtime) => importPhoto(runtime, { isCover: false }),
  'moving a photo': (runtime) => editMemory(runtime, { id: photo.id, albumId: null }),
  'deleting a photo': (runtime) => deleteMemory(runtime, photo),
  'saving a text memory': (runtime) => saveTextMemory(runtime, { ...memoryDraft, text: 'Final' }),
  'deleting a text memory': (runtime) => deleteMemory(runtime, textMemory),
  'importing an audio file': importVoicemail,
  'recording a take': (runtime) => recordTake(runtime, 5, location),
  'saving a take': (runtime) => saveTake(runtime, take),
  'saving all takes': (runtime) => saveAllTakes(runtime, lovedOne.id),
  'discarding a take': (runtime) => discardUnsavedTake(runtime, take),
  'creating a backup': (runtime) => createBackup(runtime, PASSWORD),
  'creating a readable copy': (runtime) => createReadableCopy(runtime, renderReadableCopy),
  'restoring a backup': (runtime) => restoreBackupBytes(runtime, backupBytes),
  'erasing all data': eraseAndRestart,
};

/** These can report a failure and still be completed by the next launch. */
const RESUMABLE_OPERATIONS = ['recording a take', 'erasing all data'];

/** Runs `operation` on a new copy of `journal`, and reads the state after the next launch. */
async function runAndRelaunch(operation, shouldFail = () => false) {
  mockIdCount = 0;
  const runtime = await createJournalRuntime(journal);
  const result = await runWithFailures(runtime, operation, shouldFail);
  // SQLite discards the transaction of a killed process, if one was open.
  await runtime.sqlConnection.executeScript('ROLLBACK').catch(() => {});
  await recoverPendingPick(await startRuntime(runtime, jest.fn()));
  await deleteTemporaryFiles(runtime.fileSystem);
  const state = { ...(await readStoredState(runtime)), stagedFiles: listStagedFiles(runtime) };
  await runtime.sqlConnection.deleteDatabase();
  return { ...result, state };
}

describe.each(Object.entries(OPERATIONS))('%s', (name, operation) => {
  it.each([
    ['one failure', (index, failureIndex) => index === failureIndex],
    ['a killed process', (index, failureIndex) => index >= failureIndex],
  ])('leaves the old or the new state after %s at any step', async (_mode, isFailingStep) => {
    const { state: oldState } = await runAndRelaunch(async () => {});
    const { state: newState, ...successfulRun } = await runAndRelaunch(operation);
    expect(successfulRun.status).toBe('fulfilled');

    for (const [failureIndex, step] of successfulRun.steps.entries()) {
      const { state, status } = await runAndRelaunch(operation, (index) =>
        isFailingStep(index, failureIndex),
      );

      const isResumed = RESUMABLE_OPERATIONS.includes(name) && !isDeepStrictEqual(state, oldState);
      const expectedState = status === 'fulfilled' || isResumed ? newState : oldState;
      expect({ [step]: state }).toEqual({ [step]: expectedState });
    }
  });
});
