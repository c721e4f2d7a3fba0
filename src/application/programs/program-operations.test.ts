import { loadEditorDocument } from '@/application/entries/load-editor-document';
import { saveJournalEntry } from '@/application/entries/save-journal-entry';
import { findProgram } from '@/content/programs/programs';
import { findEntry } from '@/infrastructure/database/entry-repository';
import {
  findProgramProgress,
  listProgramProgress,
} from '@/infrastructure/database/program-progress-repository';
import { createDraft, createEntry, createProgramProgress } from '@test/helpers/records';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import { resumeProgram, startProgram } from './program-operations';

const PROGRAM = findProgram('left-unsaid');
const OTHER_PROGRAM = findProgram('their-story');

function createProgramRuntime(progressFields, options) {
  const programProgress = [createProgramProgress(progressFields)];
  return createSeededRuntime({ billingMode: 'premium', programProgress, ...options });
}

function answerDay(runtime, day) {
  return saveJournalEntry(runtime, createDraft({ promptId: `left-unsaid-${day}` }));
}

function readProgress({ database }) {
  return findProgramProgress(database, 'left-unsaid');
}

describe('startProgram', () => {
  it('pauses the active program at its current day', async () => {
    const runtime = await createProgramRuntime({ currentDay: 3 });

    await startProgram(runtime, OTHER_PROGRAM);

    expect(await listProgramProgress(runtime.database)).toMatchObject([
      { programId: 'left-unsaid', status: 'paused', currentDay: 3 },
      { programId: 'their-story', status: 'active', currentDay: 1, startedOn: '2027-03-15' },
    ]);
  });

  it('restarts a finished program at day 1', async () => {
    const runtime = await createProgramRuntime({ currentDay: 7, status: 'finished' });

    await startProgram(runtime, PROGRAM);

    expect(await readProgress(runtime)).toMatchObject({
      status: 'active',
      currentDay: 1,
      completedDays: [],
    });
  });
});

describe('resumeProgram', () => {
  it('leaves one program active', async () => {
    const runtime = await createProgramRuntime({ currentDay: 3 });
    await startProgram(runtime, OTHER_PROGRAM);

    await resumeProgram(runtime, PROGRAM);

    expect(await listProgramProgress(runtime.database)).toMatchObject([
      { programId: 'left-unsaid', status: 'active', currentDay: 3 },
      { programId: 'their-story', status: 'paused' },
    ]);
  });
});

describe('saving an answer', () => {
  it('advances currentDay', async () => {
    const runtime = await createProgramRuntime();

    await answerDay(runtime, 1);

    expect(await readProgress(runtime)).toMatchObject({ currentDay: 2, completedDays: [1] });
  });

  it.each([1, 2])('advances once on a date with a second answer to day %i', async (day) => {
    const runtime = await createProgramRuntime();
    await answerDay(runtime, 1);

    await answerDay(runtime, day);

    expect(await readProgress(runtime)).toMatchObject({ currentDay: 2, completedDays: [1] });
  });

  it('advances again after local midnight', async () => {
    const runtime = await createProgramRuntime({}, { timeZone: 'Asia/Tokyo' });
    await answerDay(runtime, 1);
    runtime.clock.setTime('2027-03-15T15:00:00Z');

    await answerDay(runtime, 2);

    expect(await readProgress(runtime)).toMatchObject({ currentDay: 3, completedDays: [1, 2] });
  });

  it('finishes the program on its last day', async () => {
    const runtime = await createProgramRuntime({ currentDay: 7 });

    await answerDay(runtime, 7);

    expect(await readProgress(runtime)).toMatchObject({
      status: 'finished',
      completedDays: [1, 2, 3, 4, 5, 6, 7],
    });
  });

  it('counts for a program that was paused after the draft was begun', async () => {
    const runtime = await createProgramRuntime({ status: 'paused' });

    await answerDay(runtime, 1);

    expect(await readProgress(runtime)).toMatchObject({ status: 'paused', currentDay: 2 });
  });

  it('ignores a day other than currentDay', async () => {
    const runtime = await createProgramRuntime();

    await answerDay(runtime, 5);

    expect(await readProgress(runtime)).toEqual(createProgramProgress());
  });

  it('ignores an edit to an answer from before a restart', async () => {
    const entry = createEntry({ entryDate: '2027-02-01', promptId: 'left-unsaid-1' });
    const runtime = await createProgramRuntime({}, { entries: [entry] });

    await saveJournalEntry(runtime, createDraft({ id: entry.id, promptId: entry.promptId }));

    expect(await readProgress(runtime)).toEqual(createProgramProgress());
  });

  it('rolls back the entry if the progress write fails', async () => {
    const runtime = await createProgramRuntime();
    const draft = createDraft({ promptId: 'left-unsaid-1' });
    await runtime.database.executeScript(`CREATE TRIGGER fail_update
      BEFORE UPDATE ON program_progress BEGIN SELECT RAISE(ABORT, 'write failed'); END`);

    await expect(saveJournalEntry(runtime, draft)).rejects.toMatchObject({
      message: expect.stringContaining('write failed'),
    });

    expect(await findEntry(runtime.database, draft.id)).toBeNull();
  });
});

describe('without Premium', () => {
  it.each([
    ['startProgram', startProgram],
    ['resumeProgram', resumeProgram],
  ])('%s rejects', async (_name, operation) => {
    const runtime = await createProgramRuntime({ status: 'paused' }, { billingMode: 'lapsed' });

    await expect(operation(runtime, PROGRAM)).rejects.toMatchObject({ code: 'PremiumRequired' });
  });

  it('a saved answer leaves the progress unchanged', async () => {
    const runtime = await createProgramRuntime({}, { billingMode: 'lapsed' });

    await answerDay(runtime, 1);

    expect(await readProgress(runtime)).toEqual(createProgramProgress());
  });

  it("the editor drops a program's prompt from its URL", async () => {
    const runtime = await createSeededRuntime();

    const { initialDraft } = await loadEditorDocument(runtime, { promptId: 'left-unsaid-1' });

    expect(initialDraft.promptId).toBeNull();
  });
});
