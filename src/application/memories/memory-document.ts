import { randomUUID } from 'expo-crypto';

import { createDraftWriter, type DraftWriter } from '@/application/drafts/draft-writer';
import type { Runtime } from '@/application/runtime/runtime';
import {
  hasSameMemoryContent,
  hasUnsavedMemoryContent,
  type MemoryDraft,
} from '@/domain/memory-draft';
import type { MemoryItem } from '@/domain/memory-item';
import { findLovedOne } from '@/infrastructure/database/loved-one-repository';
import { findMemoryItem } from '@/infrastructure/database/memory-item-repository';
import {
  deleteMemoryDraft,
  findMemoryDraft,
  writeMemoryDraft,
} from '@/infrastructure/storage/memory-draft-repository';

import { resolveMemoryLocation } from './resolve-memory-location';
import { saveTextMemory } from './save-text-memory';

export const MEMORY_DRAFTS_QUERY_KEY = 'memoryDrafts';

/** `id` names a written memory or a draft. Without it, the document is new. */
export type MemoryEditorTarget = { lovedOneId: string; albumId?: string; id?: string };

export interface MemoryDocument {
  lovedOneName: string;
  initialDraft: MemoryDraft;
  savedItem: MemoryItem | null;
}

/** Returns null if the loved one, or the written memory or draft that `id` names, does not exist. */
export async function loadMemoryDocument(
  { database, keyValueStore }: Runtime,
  { lovedOneId, albumId, id }: MemoryEditorTarget,
): Promise<MemoryDocument | null> {
  const lovedOne = await findLovedOne(database, lovedOneId);
  if (!lovedOne) return null;
  const lovedOneName = lovedOne.name;
  if (!id) {
    const location = await resolveMemoryLocation(database, {
      lovedOneId,
      albumId: albumId ?? null,
    });
    const initialDraft = { ...location, id: randomUUID(), text: '', caption: '' };
    return { lovedOneName, initialDraft, savedItem: null };
  }
  const savedItem = await findMemoryItem(database, id);
  if (savedItem && savedItem.kind !== 'text') return null;
  const initialDraft = (await findMemoryDraft(keyValueStore, { lovedOneId, id })) ?? savedItem;
  return initialDraft && { lovedOneName, initialDraft, savedItem };
}

export function createMemoryDraftWriter(
  runtime: Runtime,
  { initialDraft, savedItem }: MemoryDocument,
): DraftWriter<MemoryDraft> {
  const { keyValueStore, queryClient } = runtime;
  return createDraftWriter({
    initialDraft,
    hasSameContent: hasSameMemoryContent,
    hasUnsavedChanges: (draft) => hasUnsavedMemoryContent(draft, savedItem),
    writeDraft: (draft) => writeMemoryDraft(keyValueStore, draft),
    deleteDraft: (draft) => deleteMemoryDraft(keyValueStore, draft),
    saveRecord: (draft) => saveTextMemory(runtime, draft),
    onDraftChange: () =>
      void queryClient.invalidateQueries({ queryKey: [MEMORY_DRAFTS_QUERY_KEY] }),
  });
}
