import fc from 'fast-check';

import {
  createBackupBytes,
  createJournalRuntime,
  exportBackupBytes,
  readStoredState,
  restoreBackupBytes,
} from '@test/helpers/backup-journal';
import { journalArbitrary } from '@test/helpers/journal-arbitrary';
import { createEntries } from '@test/helpers/records';

it('restores any journal on a clean install with equal records and file hashes', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (journal) => {
    const source = await createJournalRuntime(journal);
    const target = await createJournalRuntime();

    await restoreBackupBytes(target, await exportBackupBytes(source));

    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });

  await fc.assert(property, { seed: 20270315, numRuns: 30 });
});

it('adds nothing in a second restore, even where every text differed', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (journal) => {
    const editBody = (version) => ({ ...version, body: `${version.body} edited` });
    const bytes = await createBackupBytes(journal);
    const target = await createJournalRuntime({
      ...journal,
      entries: journal.entries.map(editBody),
      drafts: journal.drafts.map(editBody),
    });
    await restoreBackupBytes(target, bytes);
    const expectedState = await readStoredState(target);

    await restoreBackupBytes(target, bytes);

    expect(await readStoredState(target)).toEqual(expectedState);
  });

  await fc.assert(property, { seed: 20270316, numRuns: 10 });
});

it('restores several files of entries in one month on the free plan', async () => {
  const target = await createJournalRuntime();

  await restoreBackupBytes(target, await createBackupBytes({ entries: createEntries(1_001) }));

  expect((await readStoredState(target)).tables.entries).toHaveLength(1_001);
});
