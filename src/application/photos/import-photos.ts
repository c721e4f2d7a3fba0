import { randomUUID } from 'expo-crypto';

import { setCoverPhoto } from '@/application/loved-ones/cover-photo';
import { commitMediaFile } from '@/application/memories/commit-media-file';
import { resolveMemoryLocation } from '@/application/memories/resolve-memory-location';
import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import type { Timestamp } from '@/domain/local-time';
import type { MemoryLocation, PhotoTarget } from '@/domain/memory-item';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import { insertMemoryItems } from '@/infrastructure/database/memory-item-repository';
import { assertFreeSpace } from '@/infrastructure/files/file-system';
import type { PickedPhoto } from '@/infrastructure/photos/photo-library';

/** Android's JPEG encoder ignores a failed write, so a full disk must be detected beforehand. */
const REQUIRED_FREE_BYTES = 22 * 1024 * 1024;

export interface PhotoImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface PhotoImportRequest {
  target: PhotoTarget;
  /** Aborting it stops the import after the current photo. */
  signal?: AbortSignal;
  onProgress?: (progress: PhotoImportProgress) => void;
}

export interface PhotoImportResult {
  importedCount: number;
  unreadableNames: string[];
  /** The failure that ended the import early, or null. Photos stored before it are kept. */
  error: unknown;
}

export function assertTargetUnlocked(runtime: Runtime, { isCover }: PhotoTarget): void {
  if (!isCover) assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
}

function addPhotoMemory(
  runtime: Runtime,
  location: MemoryLocation,
  sourceUri: string,
  createdAt: Timestamp,
): Promise<void> {
  return commitMediaFile(runtime, sourceUri, async (transaction, filePath) =>
    insertMemoryItems(transaction, [
      {
        ...(await resolveMemoryLocation(transaction, location)),
        filePath,
        createdAt,
        id: randomUUID(),
        kind: 'photo',
        durationSec: null,
        text: '',
        caption: '',
      },
    ]),
  );
}

/** Stores `photos` one at a time, to bound memory use, and deletes the picker's copies. */
export async function importPhotos(
  runtime: Runtime,
  photos: readonly PickedPhoto[],
  { target, signal, onProgress }: PhotoImportRequest,
): Promise<PhotoImportResult> {
  const result: PhotoImportResult = { importedCount: 0, unreadableNames: [], error: null };
  const startMs = runtime.clock.getEpochMs();
  try {
    assertTargetUnlocked(runtime, target);
    for (const [index, photo] of photos.entries()) {
      if (signal?.aborted) break;
      onProgress?.({ completedCount: index, totalCount: photos.length });
      await assertFreeSpace(runtime.fileSystem, REQUIRED_FREE_BYTES);
      const encodedUri = await runtime.photoLibrary.encodePhoto(photo.uri);
      if (encodedUri === null) {
        result.unreadableNames.push(photo.name);
        continue;
      }
      // Lists are newest first, so descending timestamps preserve the order of the selection.
      const createdAt = new Date(startMs - index).toISOString();
      if (target.isCover) await setCoverPhoto(runtime, target.lovedOneId, encodedUri);
      else await addPhotoMemory(runtime, target, encodedUri, createdAt);
      result.importedCount += 1;
    }
  } catch (error) {
    result.error = error;
  }
  await Promise.allSettled(photos.map(({ uri }) => runtime.fileSystem.deleteFile(uri)));
  return result;
}
