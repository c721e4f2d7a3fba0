import type { Runtime } from '@/application/runtime/runtime';
import { deleteEntry } from '@/infrastructure/database/entry-repository';
import { truncateWriteAheadLog } from '@/infrastructure/database/sql-statements';
import { deleteDraft } from '@/infrastructure/storage/draft-repository';

export async function deleteJournalEntry(
  { database, keyValueStore }: Runtime,
  id: string,
): Promise<void> {
  // The draft goes first: left behind, it would keep the text of a deleted entry.
  await deleteDraft(keyValueStore, id);
  await deleteEntry(database, id);
  await truncateWriteAheadLog(database);
}
