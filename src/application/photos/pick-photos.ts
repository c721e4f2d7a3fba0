import type { Runtime } from '@/application/runtime/runtime';
import { type PhotoTarget, photoTargetSchema } from '@/domain/memory-item';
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

/** Returns the target of a pick that was open when the app last stopped, or null. */
export async function readPendingTarget({ keyValueStore }: Runtime): Promise<PhotoTarget | null> {
  return (await readStoredValue(keyValueStore, PENDING_TARGET_KEY, photoTargetSchema)).value;
}

/** Imports the photos of an interrupted pick. Returns null if there is none. */
export async function recoverPendingPick(
  runtime: Runtime,
  options: Omit<PhotoImportRequest, 'target'> = {},
): Promise<PhotoImportResult | null> {
  const target = await readPendingTarget(runtime);
  if (!target) return null;
  await clearPendingTarget(runtime);
  const photos = await runtime.photoLibrary.getPendingPhotos();
  return importPhotos(runtime, photos, { ...options, target });
}
