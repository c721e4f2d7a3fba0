import { createDraftWriter, type DraftWriter } from '@/application/drafts/draft-writer';
import type { Runtime } from '@/application/runtime/runtime';
import { type Draft, hasSameContent, hasUnsavedChanges } from '@/domain/draft';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { deleteDraft, writeDraft } from '@/infrastructure/storage/draft-repository';

import type { EditorDocument } from './load-editor-document';
import { saveJournalEntry } from './save-journal-entry';
import { DRAFTS_QUERY_KEY } from './use-drafts';

export function createEntryDraftWriter(
  runtime: Runtime,
  { initialDraft, savedEntry }: EditorDocument,
): DraftWriter<Draft> {
  const { clock, keyValueStore, queryClient } = runtime;
  return createDraftWriter<Draft>({
    initialDraft,
    hasSameContent,
    hasUnsavedChanges: (draft) => hasUnsavedChanges(draft, savedEntry),
    writeDraft: (draft) =>
      writeDraft(keyValueStore, { ...draft, updatedAt: getCurrentTimestamp(clock) }),
    deleteDraft: (draft) => deleteDraft(keyValueStore, draft.id),
    saveRecord: (draft) => saveJournalEntry(runtime, draft),
    onDraftChange: () => void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY }),
  });
}
