import { type Draft, draftSchema } from '@/domain/draft';

import {
  type KeyValueReader,
  type KeyValueStore,
  listStoredValues,
  readStoredValue,
  writeStoredValue,
} from './key-value-store';

const DRAFT_KEY_PREFIX = 'draft:';

export function getDraftKey(id: string): string {
  return DRAFT_KEY_PREFIX + id;
}

export async function findDraft(store: KeyValueStore, id: string): Promise<Draft | null> {
  return (await readStoredValue(store, getDraftKey(id), draftSchema)).value;
}

/** Returns the most recently changed draft first. */
export async function listDrafts(store: KeyValueReader): Promise<Draft[]> {
  const drafts = await listStoredValues(store, DRAFT_KEY_PREFIX, draftSchema);
  return drafts.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Like `listDrafts`, but skips a draft whose read fails, as one over 2 MB does on Android. */
export function listReadableDrafts(store: KeyValueReader): Promise<Draft[]> {
  return listDrafts({
    getAllKeys: () => store.getAllKeys(),
    getItem: (key) => store.getItem(key).catch(() => null),
  });
}

export function writeDraft(store: KeyValueStore, draft: Draft): Promise<void> {
  return writeStoredValue(store, getDraftKey(draft.id), draft);
}

export function deleteDraft(store: KeyValueStore, id: string): Promise<void> {
  return store.removeItem(getDraftKey(id));
}
