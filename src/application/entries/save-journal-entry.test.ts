import { createDraftFromEntry } from '@/domain/draft';
import { findEntry } from '@/infrastructure/database/entry-repository';
import { findMoodLog } from '@/infrastructure/database/mood-log-repository';
import {
  createDraft,
  createEntries,
  createEntry,
  createLovedOne,
  createMoodLog,
} from '@test/helpers/records';
import { createSeededRuntime, fillStorage } from '@test/helpers/seeded-services';

import { saveJournalEntry } from './save-journal-entry';

async function saveAndReadEntry(runtime, draft) {
  await saveJournalEntry(runtime, draft);
  return findEntry(runtime.database, draft.id);
}

describe('saveJournalEntry', () => {
  it('sets createdAt at the first save', async () => {
    const runtime = await createSeededRuntime({ now: '2027-04-02T10:00:00Z' });

    const entry = await saveAndReadEntry(runtime, createDraft({ entryDate: '2027-03-30' }));

    expect(entry.createdAt).toBe('2027-04-02T10:00:00.000Z');
  });

  it('refuses a 21st entry on the free plan', async () => {
    const runtime = await createSeededRuntime({ entries: createEntries(20) });

    await expect(saveJournalEntry(runtime, createDraft())).rejects.toMatchObject({
      code: 'QuotaExceeded',
    });
  });

  it('saves a 21st entry with Premium', async () => {
    const runtime = await createSeededRuntime({
      billingMode: 'premium',
      entries: createEntries(20),
    });

    expect(await saveAndReadEntry(runtime, createDraft())).toMatchObject({ body: 'Draft body' });
  });

  it('saves an edit at the limit', async () => {
    const entries = createEntries(20);
    const runtime = await createSeededRuntime({ entries });

    const entry = await saveAndReadEntry(runtime, {
      ...createDraftFromEntry(entries[0]),
      body: 'Edited',
    });

    expect(entry).toMatchObject({ body: 'Edited', createdAt: '2027-03-15T09:00:00.000Z' });
  });

  it('drops the link to a loved one who was removed', async () => {
    const runtime = await createSeededRuntime();

    const entry = await saveAndReadEntry(runtime, createDraft({ lovedOneId: createLovedOne().id }));

    expect(entry.lovedOneId).toBeNull();
  });

  it('keeps the text after a NUL character', async () => {
    const entry = await saveAndReadEntry(
      await createSeededRuntime(),
      createDraft({ body: 'before\0after' }),
    );

    expect(entry.body).toBe('beforeafter');
  });

  it('counts an emoji as one character', async () => {
    const body = '🌿'.repeat(20_000);

    const entry = await saveAndReadEntry(await createSeededRuntime(), createDraft({ body }));

    expect(entry.body).toBe(body);
  });
});

describe('the mood of a saved entry', () => {
  const moodLog = createMoodLog({ score: 2, emotions: ['Tired'], note: 'Slept badly' });

  it("sets the score and keeps the log's id, emotions and note", async () => {
    const runtime = await createSeededRuntime({ moodLogs: [moodLog] });

    await saveJournalEntry(
      runtime,
      createDraft({ moodSelection: { score: 4, selectedAt: '2027-03-15T11:00:00.000Z' } }),
    );

    expect(await findMoodLog(runtime.database, '2027-03-15')).toMatchObject({
      id: moodLog.id,
      score: 4,
      emotions: ['Tired'],
      note: 'Slept badly',
    });
  });

  it('does not replace a check-in made after the selection', async () => {
    const runtime = await createSeededRuntime({ moodLogs: [moodLog] });

    await saveJournalEntry(
      runtime,
      createDraft({ moodSelection: { score: 4, selectedAt: '2027-03-15T07:00:00.000Z' } }),
    );

    expect(await findMoodLog(runtime.database, '2027-03-15')).toEqual(moodLog);
  });

  it('unlinks the log when the entry moves to another date', async () => {
    const savedEntry = createEntry({ moodLogId: moodLog.id });
    const runtime = await createSeededRuntime({ moodLogs: [moodLog], entries: [savedEntry] });

    const entry = await saveAndReadEntry(runtime, {
      ...createDraftFromEntry(savedEntry),
      entryDate: '2027-03-14',
    });

    expect(entry.moodLogId).toBeNull();
  });

  it('rolls the mood back when the entry does not fit', async () => {
    const runtime = await createSeededRuntime({ moodLogs: [moodLog] });
    const draft = createDraft({
      body: 'a'.repeat(15_000),
      moodSelection: { score: 4, selectedAt: '2027-03-15T11:00:00.000Z' },
    });
    await fillStorage(runtime);

    await expect(saveJournalEntry(runtime, draft)).rejects.toThrow('database or disk is full');

    expect(await findMoodLog(runtime.database, '2027-03-15')).toEqual(moodLog);
  });
});
