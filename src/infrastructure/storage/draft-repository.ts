import { type Draft, draftSchema } from '@/domain/draft';

import {
  type KeyValueStore,
  listStoredValues,
  readStoredValue,
  writeStoredValue,
} from './key-value-store';

const DRAFT_KEY_PREFIX = 'draft:';

export async function findDraft(store: KeyValueStore, id: string): Promise<Draft | null> {
  return (await readStoredValue(store, DRAFT_KEY_PREFIX + id, draftSchema)).value;
}

/** Returns the most recently changed draft first. */
export async function listDrafts(store: KeyValueStore): Promise<Draft[]> {
  const drafts = await listStoredValues(store, DRAFT_KEY_PREFIX, draftSchema);
  return drafts.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function writeDraft(store: KeyValueStore, draft: Draft): Promise<void> {
  return writeStoredValue(store, DRAFT_KEY_PREFIX + draft.id, draft);
}

export function deleteDraft(store: KeyValueStore, id: string): Promise<void> {
  return store.removeItem(DRAFT_KEY_PREFIX + id);
}
