import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import {
  runPendingDeletions,
  scheduleValueDeletion,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { type MemoryDraft, savableMemoryDraftSchema } from '@/domain/memory-draft';
import { isFeatureLocked } from '@/domain/plan-access';
import {
  findMemoryItem,
  insertMemoryItems,
  updateMemoryItem,
} from '@/infrastructure/database/memory-item-repository';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { getMemoryDraftKey } from '@/infrastructure/storage/memory-draft-repository';

import { resolveMemoryLocation } from './resolve-memory-location';

/** Inserts or updates by id. If the plan locks albums, a new memory goes on the loved one's page. */
export async function saveTextMemory(runtime: Runtime, draft: MemoryDraft): Promise<void> {
  const { id, lovedOneId, text, caption } = savableMemoryDraftSchema.parse(draft);
  const albumId = isFeatureLocked(getCurrentPlanAccess(runtime), 'media') ? null : draft.albumId;
  const createdAt = getCurrentTimestamp(runtime.clock);
  await runtime.database.runTransaction(async (transaction) => {
    await scheduleValueDeletion(runtime, transaction, getMemoryDraftKey(draft));
    const savedItem = await findMemoryItem(transaction, id);
    if (savedItem) return updateMemoryItem(transaction, { ...savedItem, text, caption });
    const location = await resolveMemoryLocation(transaction, { lovedOneId, albumId });
    return insertMemoryItems(transaction, [
      {
        ...location,
        id,
        kind: 'text',
        filePath: null,
        durationSec: null,
        text,
        caption,
        createdAt,
      },
    ]);
  });
  // The memory is committed, and the next launch repeats a failed deletion of its draft.
  await runPendingDeletions(runtime).catch(() => undefined);
}
