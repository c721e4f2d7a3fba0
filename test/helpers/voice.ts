import { startRecording, stopRecording } from '@/application/voice/recording-operations';
import { listUnsavedTakes } from '@/application/voice/unsaved-takes';
import { listMemoryItemPage } from '@/infrastructure/database/memory-item-repository';

import { LOVED_ONE, PAGE_LOCATION } from './memorial';
import { createSeededRuntime } from './seeded-services';

export { LOVED_ONE, PAGE_LOCATION };

/** A Premium runtime that holds `LOVED_ONE`. */
export function createVoiceRuntime(options) {
  return createSeededRuntime({ billingMode: 'premium', lovedOnes: [LOVED_ONE], ...options });
}

/** Records for `durationSec`, stops, and returns the unsaved take. */
export async function recordTake(runtime, durationSec, location = PAGE_LOCATION) {
  await startRecording(runtime, location);
  runtime.clock.advanceTime(durationSec * 1_000);
  await stopRecording(runtime);
  return (await listUnsavedTakes(runtime, location.lovedOneId)).at(-1);
}

export function listPageItems({ database }) {
  return listMemoryItemPage(database, PAGE_LOCATION);
}

/** Makes every insert into memory_items fail as it does on a full disk. */
export function refuseMemoryInserts({ sqlConnection }) {
  return sqlConnection.executeScript(`
    CREATE TRIGGER refuse_insert BEFORE INSERT ON memory_items
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
}
