import { type MemoryDraft, memoryDraftSchema } from '@/domain/memory-draft';

import {
  type KeyValueStore,
  listStoredValues,
  readStoredValue,
  writeStoredValue,
} from './key-value-store';

type DraftIdentity = Pick<MemoryDraft, 'lovedOneId' | 'id'>;

function getKeyPrefix(lovedOneId: string): string {
  return `memory-draft:${lovedOneId}:`;
}

export function getMemoryDraftKey({ lovedOneId, id }: DraftIdentity): string {
  return getKeyPrefix(lovedOneId) + id;
}

export async function findMemoryDraft(
  store: KeyValueStore,
  identity: DraftIdentity,
): Promise<MemoryDraft | null> {
  return (await readStoredValue(store, getMemoryDraftKey(identity), memoryDraftSchema)).value;
}

export function listMemoryDrafts(store: KeyValueStore, lovedOneId: string): Promise<MemoryDraft[]> {
  return listStoredValues(store, getKeyPrefix(lovedOneId), memoryDraftSchema);
}

export function writeMemoryDraft(store: KeyValueStore, draft: MemoryDraft): Promise<void> {
  return writeStoredValue(store, getMemoryDraftKey(draft), draft);
}

export function deleteMemoryDraft(store: KeyValueStore, identity: DraftIdentity): Promise<void> {
  return store.removeItem(getMemoryDraftKey(identity));
}
