import { randomUUID } from 'expo-crypto';

import type { Runtime } from '@/application/runtime/runtime';
import type { MemoryLocation } from '@/domain/memory-item';
import { MAX_RECORDING_SEC, type TakeReservation } from '@/domain/voice-take';
import {
  createMediaDirectory,
  findMediaPath,
  getMediaFileUri,
} from '@/infrastructure/files/media-files';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import {
  deleteVoiceTake,
  listTakeReservations,
  writeTakeReservation,
} from '@/infrastructure/storage/voice-take-repository';

import { readDurationSec } from './read-duration';
import { storeUnsavedTake } from './unsaved-takes';

/** Makes the writes that need free space before recording, so that a rename alone keeps the take. */
export async function reserveTake(
  { clock, fileSystem, keyValueStore }: Runtime,
  { lovedOneId, albumId }: MemoryLocation,
): Promise<TakeReservation> {
  const reservedAt = getCurrentTimestamp(clock);
  const reservation = { id: randomUUID(), lovedOneId, albumId, reservedAt };
  await createMediaDirectory(fileSystem);
  await writeTakeReservation(keyValueStore, reservation);
  return reservation;
}

async function recoverTake(
  runtime: Runtime,
  { reservedAt, ...fields }: TakeReservation,
): Promise<void> {
  const { fileSystem, keyValueStore } = runtime;
  const filePath = await findMediaPath(fileSystem, fields.id);
  if (filePath === null) return deleteVoiceTake(keyValueStore, fields.id);
  // A take of unknown duration is still offered, so that the writer can play or discard it.
  const uri = getMediaFileUri(fileSystem, filePath);
  const durationSec = await readDurationSec(runtime, uri).catch(() => null);
  await storeUnsavedTake(runtime, {
    ...fields,
    filePath,
    durationSec: Math.min(durationSec ?? MAX_RECORDING_SEC, MAX_RECORDING_SEC),
    createdAt: reservedAt,
  });
}

/** Makes an unsaved take of each reservation that has a file. Call it only at launch. */
export async function recoverReservedTakes(runtime: Runtime): Promise<void> {
  const reservations = await listTakeReservations(runtime.keyValueStore);
  await Promise.allSettled(reservations.map((reservation) => recoverTake(runtime, reservation)));
}
