import { deleteAnniversaryReminder } from '@/application/anniversary/anniversary-operations';
import { purgeDeletedContent } from '@/application/memories/purge-deleted-content';
import type { Runtime } from '@/application/runtime/runtime';
import { discardUnsavedTakes, listUnsavedTakes } from '@/application/voice/unsaved-takes';
import type { LovedOne } from '@/domain/loved-one';
import { listAlbumSummaries } from '@/infrastructure/database/album-repository';
import { deleteLovedOne, findLovedOne } from '@/infrastructure/database/loved-one-repository';
import {
  countMemoryItemsByKind,
  listMemoryFilePaths,
  type MemoryCounts,
} from '@/infrastructure/database/memory-item-repository';
import {
  deleteMemoryDrafts,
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
  const mediaPaths = await runtime.database.runTransaction(async (transaction) => {
    const lovedOne = await findLovedOne(transaction, id);
    const memoryPaths = await listMemoryFilePaths(transaction, id);
    await deleteLovedOne(transaction, id);
    return [lovedOne?.coverPhotoPath ?? null, ...memoryPaths];
  });
  // The removal is committed, so a failed cleanup must not report it as failed.
  await Promise.allSettled([
    purgeDeletedContent(runtime, mediaPaths),
    deleteMemoryDrafts(runtime.keyValueStore, id),
    discardUnsavedTakes(runtime, id),
    deleteAnniversaryReminder(runtime, id),
  ]);
}
