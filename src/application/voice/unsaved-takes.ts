import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import {
  purgeDeletedContent,
  scheduleFileDeletions,
  scheduleValueDeletion,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import type { VoiceTake } from '@/domain/voice-take';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import {
  getVoiceTakeKey,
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

/** Covers each take's record and file. The file of a take that became a memory item is kept. */
export async function scheduleTakeDeletions(
  runtime: Runtime,
  transaction: SqlExecutor,
  takes: readonly VoiceTake[],
): Promise<void> {
  for (const { id, filePath } of takes) {
    await scheduleValueDeletion(runtime, transaction, getVoiceTakeKey(id));
    await scheduleFileDeletions(transaction, [filePath]);
  }
}

/** Call after the deletion of `takes` commits. */
export function removeUnwrittenTakes(
  { recordingStore }: Runtime,
  takes: readonly VoiceTake[],
): void {
  const removedIds = new Set(takes.map(({ id }) => id));
  recordingStore.setState(({ unwrittenTakes }) => ({
    unwrittenTakes: unwrittenTakes.filter(({ id }) => !removedIds.has(id)),
  }));
}

/** Removes `takes` in one transaction, in which `savedTakes` become memory items. */
async function commitTakes(
  runtime: Runtime,
  { takes, savedTakes }: Record<'takes' | 'savedTakes', readonly VoiceTake[]>,
): Promise<void> {
  if (savedTakes.length > 0) assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
  await runtime.database.runTransaction(async (transaction) => {
    for (const take of savedTakes) {
      await insertVoiceMemory(runtime, transaction, { ...take, caption: '' });
    }
    await scheduleTakeDeletions(runtime, transaction, takes);
  });
  removeUnwrittenTakes(runtime, takes);
  await purgeDeletedContent(runtime);
}

export function discardUnsavedTake(runtime: Runtime, take: VoiceTake): Promise<void> {
  return commitTakes(runtime, { takes: [take], savedTakes: [] });
}

/** Makes `take` a memory item and discards the loved one's other takes. It is idempotent. */
export async function saveTake(runtime: Runtime, take: VoiceTake): Promise<void> {
  const takes = await listUnsavedTakes(runtime, take.lovedOneId);
  await commitTakes(runtime, { takes, savedTakes: [take] });
}

export async function saveAllTakes(runtime: Runtime, lovedOneId: string): Promise<void> {
  const takes = await listUnsavedTakes(runtime, lovedOneId);
  await commitTakes(runtime, { takes, savedTakes: takes });
}
