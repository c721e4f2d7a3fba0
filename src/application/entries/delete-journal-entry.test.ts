import { findMoodLog } from '@/infrastructure/database/mood-log-repository';
import { listDrafts } from '@/infrastructure/storage/draft-repository';
import { createDraft, createEntry, createMoodLog } from '@test/helpers/records';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import { deleteJournalEntry } from './delete-journal-entry';

describe('deleteJournalEntry', () => {
  it("deletes the entry's draft", async () => {
    const entry = createEntry();
    const runtime = await createSeededRuntime({
      entries: [entry],
      drafts: [createDraft({ id: entry.id })],
    });

    await deleteJournalEntry(runtime, entry.id);

    expect(await listDrafts(runtime.keyValueStore)).toEqual([]);
  });

  it("keeps the day's mood log", async () => {
    const moodLog = createMoodLog();
    const entry = createEntry({ moodLogId: moodLog.id });
    const runtime = await createSeededRuntime({ moodLogs: [moodLog], entries: [entry] });

    await deleteJournalEntry(runtime, entry.id);

    expect(await findMoodLog(runtime.database, '2027-03-15')).toEqual(moodLog);
  });
});
