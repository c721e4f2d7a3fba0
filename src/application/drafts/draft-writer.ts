import { createTaskQueue } from '@/shared/async/task-queue';

interface DraftRules<Values> {
  hasSameContent(first: Values, second: Values): boolean;
  hasUnsavedChanges(draft: Values): boolean;
}

interface DraftWriterOptions<Values> extends DraftRules<Values> {
  initialDraft: Values;
  writeDraft(draft: Values): Promise<void>;
  deleteDraft(draft: Values): Promise<void>;
  /** Stores `draft` as a record and deletes the stored draft. */
  saveRecord(draft: Values): Promise<void>;
  onDraftChange(): void;
}

export interface DraftWriter<Values> extends DraftRules<Values> {
  /** Stores `draft`, or deletes the stored one if `draft` holds nothing unsaved. */
  storeDraft(draft: Values): Promise<void>;
  /** Saves `draft` as a record. After it succeeds, both methods do nothing. */
  commitDraft(draft: Values): Promise<void>;
}

/** Serializes one editor's writes, so that a late autosave cannot recreate a committed draft. */
export function createDraftWriter<Values>(
  options: DraftWriterOptions<Values>,
): DraftWriter<Values> {
  const { hasSameContent, hasUnsavedChanges, initialDraft } = options;
  const enqueueTask = createTaskQueue();
  // A reopened draft is written again: AsyncStorage on iOS also returns a value whose write failed.
  let storedDraft = hasUnsavedChanges(initialDraft) ? null : initialDraft;
  let isCommitted = false;

  return {
    hasSameContent,
    hasUnsavedChanges,

    storeDraft: (draft) =>
      enqueueTask(async () => {
        if (isCommitted || (storedDraft && hasSameContent(draft, storedDraft))) return;
        if (hasUnsavedChanges(draft)) await options.writeDraft(draft);
        else await options.deleteDraft(draft);
        storedDraft = draft;
        options.onDraftChange();
      }),

    commitDraft: (draft) =>
      enqueueTask(async () => {
        if (isCommitted) return;
        await options.saveRecord(draft);
        isCommitted = true;
      }),
  };
}
