import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import type { VoiceTake } from '@/domain/voice-take';
import { findMemoryItem } from '@/infrastructure/database/memory-item-repository';
import { deleteMediaFile } from '@/infrastructure/files/media-files';
import {
  deleteVoiceTake,
  listVoiceTakes,
  writeVoiceTake,
} from '@/infrastructure/storage/voice-take-repository';

import { insertVoiceMemory } from './insert-voice-memory';

export const UNSAVED_TAKES_QUERY_KEY = 'unsaved-takes';

/** Returns the oldest take first. */
export async function listUnsavedTakes(runtime: Runtime, lovedOneId: string): Promise<VoiceTake[]> {
  const storedTakes = await listVoiceTakes(runtime.keyValueStore);
  return [...storedTakes, ...runtime.recordingStore.getState().unwrittenTakes]
    .filter((take) => take.lovedOneId === lovedOneId)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/** Rejects if the write fails, but still offers `take`, so it can be saved once there is space. */
export async function storeUnsavedTake(runtime: Runtime, take: VoiceTake): Promise<void> {
  try {
    await writeVoiceTake(runtime.keyValueStore, take);
  } catch (error) {
    runtime.recordingStore.setState(({ unwrittenTakes }) => ({
      unwrittenTakes: [...unwrittenTakes, take],
    }));
    throw error;
  }
}

/** Deletes the take's file too, unless the take has become a memory item. */
export async function discardUnsavedTake(runtime: Runtime, take: VoiceTake): Promise<void> {
  const savedItem = await findMemoryItem(runtime.database, take.id);
  await deleteVoiceTake(runtime.keyValueStore, take.id);
  runtime.recordingStore.setState(({ unwrittenTakes }) => ({
    unwrittenTakes: unwrittenTakes.filter(({ id }) => id !== take.id),
  }));
  if (!savedItem) await deleteMediaFile(runtime.fileSystem, take.filePath);
}

export async function discardUnsavedTakes(runtime: Runtime, lovedOneId: string): Promise<void> {
  for (const take of await listUnsavedTakes(runtime, lovedOneId)) {
    await discardUnsavedTake(runtime, take);
  }
}

/** Makes `take` a memory item, then discards the loved one's other takes. It is idempotent. */
export async function saveTake(runtime: Runtime, take: VoiceTake): Promise<void> {
  assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
  await insertVoiceMemory(runtime, { ...take, caption: '' });
  await discardUnsavedTakes(runtime, take.lovedOneId);
}
