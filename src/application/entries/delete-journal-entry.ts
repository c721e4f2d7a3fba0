import {
  purgeDeletedContent,
  scheduleValueDeletion,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { deleteEntry } from '@/infrastructure/database/entry-repository';
import { getDraftKey } from '@/infrastructure/storage/draft-repository';

export async function deleteJournalEntry(runtime: Runtime, id: string): Promise<void> {
  await runtime.database.runTransaction(async (transaction) => {
    await deleteEntry(transaction, id);
    await scheduleValueDeletion(runtime, transaction, getDraftKey(id));
  });
  await purgeDeletedContent(runtime);
}
