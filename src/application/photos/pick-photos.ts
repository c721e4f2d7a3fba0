import type { Runtime } from '@/application/runtime/runtime';
import { photoTargetSchema } from '@/domain/memory-item';
import { deleteTemporaryFiles } from '@/infrastructure/files/temporary-files';
import { readStoredValue, writeStoredValue } from '@/infrastructure/storage/key-value-store';

import {
  assertTargetUnlocked,
  importPhotos,
  type PhotoImportRequest,
  type PhotoImportResult,
} from './import-photos';

export const MAX_PHOTOS_PER_PICK = 50;

/** Holds the `PhotoTarget` while the picker is open, in case Android destroys the activity. */
const PENDING_TARGET_KEY = 'pending-photo-pick';

/** A target that remains is harmless: it has no pending result, and the next pick replaces it. */
async function clearPendingTarget({ keyValueStore }: Runtime): Promise<void> {
  await keyValueStore.removeItem(PENDING_TARGET_KEY).catch(() => undefined);
}

export async function pickAndImportPhotos(
  runtime: Runtime,
  request: PhotoImportRequest,
): Promise<PhotoImportResult> {
  assertTargetUnlocked(runtime, request.target);
  await writeStoredValue(runtime.keyValueStore, PENDING_TARGET_KEY, request.target);
  const photos = await runtime.photoLibrary
    .pickPhotos(request.target.isCover ? 1 : MAX_PHOTOS_PER_PICK)
    .finally(() => clearPendingTarget(runtime));
  return importPhotos(runtime, photos, request);
}

/**
 * Runs once per launch. Imports an interrupted pick, or returns null if there is none, and then
 * deletes the temporary files of earlier launches.
 */
export async function recoverPendingPick(
  runtime: Runtime,
  options: Omit<PhotoImportRequest, 'target'> = {},
): Promise<PhotoImportResult | null> {
  const { fileSystem, keyValueStore, photoLibrary } = runtime;
  try {
    const { value: target } = await readStoredValue(
      keyValueStore,
      PENDING_TARGET_KEY,
      photoTargetSchema,
    );
    if (!target) return null;
    await clearPendingTarget(runtime);
    return await importPhotos(runtime, await photoLibrary.getPendingPhotos(), {
      ...options,
      target,
    });
  } finally {
    // The next launch repeats a deletion that fails.
    await deleteTemporaryFiles(fileSystem).catch(() => undefined);
  }
}
