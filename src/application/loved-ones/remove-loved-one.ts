import {
  purgeDeletedContent,
  scheduleFileDeletions,
  scheduleValueDeletion,
} from '@/application/recovery/pending-deletions';
import { syncNotifications } from '@/application/reminder/reminder-operations';
import type { Runtime } from '@/application/runtime/runtime';
import {
  listUnsavedTakes,
  removeUnwrittenTakes,
  scheduleTakeDeletions,
} from '@/application/voice/unsaved-takes';
import type { LovedOne } from '@/domain/loved-one';
import { listAlbumSummaries } from '@/infrastructure/database/album-repository';
import { deleteLovedOne, findLovedOne } from '@/infrastructure/database/loved-one-repository';
import {
  countMemoryItemsByKind,
  listMemoryFilePaths,
  type MemoryCounts,
} from '@/infrastructure/database/memory-item-repository';
import { insertPendingDeletions } from '@/infrastructure/database/pending-deletion-repository';
import {
  getMemoryDraftKey,
  listMemoryDrafts,
} from '@/infrastructure/storage/memory-draft-repository';

export interface PageContents extends MemoryCounts {
  albumCount: number;
  hasCoverPhoto: boolean;
  /** Drafts of written memories, and recordings that were never saved. */
  unsavedCount: number;
}

/** Counts what `removeLovedOne` would delete. */
export async function readPageContents(
  runtime: Runtime,
  { id, coverPhotoPath }: LovedOne,
): Promise<PageContents> {
  const [memoryCounts, albums, drafts, takes] = await Promise.all([
    countMemoryItemsByKind(runtime.database, id),
    listAlbumSummaries(runtime.database, id),
    listMemoryDrafts(runtime.keyValueStore, id),
    listUnsavedTakes(runtime, id),
  ]);
  return {
    ...memoryCounts,
    albumCount: albums.length,
    hasCoverPhoto: coverPhotoPath !== null,
    unsavedCount: drafts.length + takes.length,
  };
}

/** Deletes the page with its albums, memories and unsaved work. Journal entries are unlinked. */
export async function removeLovedOne(runtime: Runtime, id: string): Promise<void> {
  const drafts = await listMemoryDrafts(runtime.keyValueStore, id);
  const takes = await listUnsavedTakes(runtime, id);
  await runtime.database.runTransaction(async (transaction) => {
    const lovedOne = await findLovedOne(transaction, id);
    const memoryPaths = await listMemoryFilePaths(transaction, id);
    await deleteLovedOne(transaction, id);
    await scheduleFileDeletions(transaction, [lovedOne?.coverPhotoPath ?? null, ...memoryPaths]);
    await scheduleTakeDeletions(runtime, transaction, takes);
    for (const draft of drafts) {
      await scheduleValueDeletion(runtime, transaction, getMemoryDraftKey(draft));
    }
    await insertPendingDeletions(transaction, [{ kind: 'anniversary-reminder', target: id }]);
  });
  removeUnwrittenTakes(runtime, takes);
  await purgeDeletedContent(runtime);
  // The removal is committed, and the next return to the foreground repeats a failed sync.
  await syncNotifications(runtime).catch(() => undefined);
}
