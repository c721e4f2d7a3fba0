import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import {
  purgeDeletedContent,
  scheduleFileDeletions,
  scheduleValueDeletion,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import { getAudioMimeType } from '@/domain/audio-format';
import { convertToLocalDateTime } from '@/domain/local-time';
import { type MemoryItem, memoryItemSchema } from '@/domain/memory-item';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import {
  deleteMemoryItem,
  findMemoryItem,
  updateMemoryItem,
} from '@/infrastructure/database/memory-item-repository';
import { getFileExtension } from '@/infrastructure/files/file-uri';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { getMemoryDraftKey } from '@/infrastructure/storage/memory-draft-repository';

import { resolveMemoryLocation } from './resolve-memory-location';

type MemoryChanges = Pick<MemoryItem, 'id'> & Partial<Pick<MemoryItem, 'albumId' | 'caption'>>;

/** Changes a caption or an album, both Premium edits. `saveTextMemory` edits a written memory. */
export async function editMemory(runtime: Runtime, changes: MemoryChanges): Promise<void> {
  assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
  await runtime.database.runTransaction(async (transaction) => {
    const savedItem = await findMemoryItem(transaction, changes.id);
    if (!savedItem) throw new AppError('NotFound', `No memory item has id ${changes.id}`);
    const item = memoryItemSchema.parse({ ...savedItem, ...changes });
    const location = await resolveMemoryLocation(transaction, item);
    await updateMemoryItem(transaction, { ...item, ...location });
  });
}

export async function deleteMemory(runtime: Runtime, item: MemoryItem): Promise<void> {
  await runtime.database.runTransaction(async (transaction) => {
    await deleteMemoryItem(transaction, item.id);
    await scheduleFileDeletions(transaction, [item.filePath]);
    await scheduleValueDeletion(runtime, transaction, getMemoryDraftKey(item));
  });
  await purgeDeletedContent(runtime);
}

/** Opens the share sheet for a photo or a recording. The file name holds no text of the writer's. */
export async function shareMemory(
  { clock, fileExporter, fileSystem }: Runtime,
  { kind, filePath, createdAt }: MemoryItem,
): Promise<void> {
  if (filePath === null) throw new TypeError(`A memory item of kind "${kind}" has no filePath`);
  const { date } = convertToLocalDateTime(Date.parse(createdAt), clock);
  const extension = getFileExtension(filePath);
  await fileExporter.shareFile({
    uri: getMediaFileUri(fileSystem, filePath),
    name: `${kind === 'photo' ? 'Photo' : 'Voice note'} ${date}.${extension}`,
    mimeType: kind === 'photo' ? 'image/jpeg' : getAudioMimeType(extension),
  });
}
