import type { Runtime } from '@/application/runtime/runtime';
import { type Draft, hasSameContent, hasUnsavedContent } from '@/domain/draft';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { deleteDraft, writeDraft } from '@/infrastructure/storage/draft-repository';
import { createTaskQueue } from '@/shared/async/task-queue';

import type { EditorDocument } from './load-editor-document';
import { saveJournalEntry } from './save-journal-entry';
import { DRAFTS_QUERY_KEY } from './use-drafts';

export interface DraftWriter {
  /** Stores `draft`, or deletes the stored one if `draft` holds nothing unsaved. */
  storeDraft(draft: Draft): Promise<void>;
  /** Saves `draft` as an entry. After it succeeds, both methods do nothing. */
  commitDraft(draft: Draft): Promise<void>;
}

/** Serializes one editor's writes, so that a late autosave cannot recreate a committed draft. */
export function createDraftWriter(
  runtime: Runtime,
  { initialDraft, savedEntry }: EditorDocument,
): DraftWriter {
  const { clock, keyValueStore } = runtime;
  const enqueueTask = createTaskQueue();
  let storedDraft = initialDraft;
  let isCommitted = false;

  return {
    storeDraft: (draft) =>
      enqueueTask(async () => {
        if (isCommitted || hasSameContent(draft, storedDraft)) return;
        if (hasUnsavedContent(draft, savedEntry)) {
          await writeDraft(keyValueStore, { ...draft, updatedAt: getCurrentTimestamp(clock) });
        } else {
          await deleteDraft(keyValueStore, draft.id);
        }
        storedDraft = draft;
        void runtime.queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
      }),

    commitDraft: (draft) =>
      enqueueTask(async () => {
        if (isCommitted) return;
        await saveJournalEntry(runtime, draft);
        isCommitted = true;
      }),
  };
}
