import type { ReactNode } from 'react';

import { MEMORY_DRAFTS_QUERY_KEY } from '@/application/memories/memory-document';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { DraftSummaryCard } from '@/features/editor/draft-summary-card';
import { openMemoryEditor } from '@/features/memorial/memorial-routes';
import { UnsavedTakeNotice } from '@/features/voice/unsaved-take-notice';
import {
  deleteMemoryDraft,
  listMemoryDrafts,
} from '@/infrastructure/storage/memory-draft-repository';

/** Offers the recordings and written memories that were started for a loved one and not saved. */
export function UnsavedMemories({ lovedOneId }: { lovedOneId: string }): ReactNode {
  const drafts = useScreenQuery([MEMORY_DRAFTS_QUERY_KEY, lovedOneId], ({ keyValueStore }) =>
    listMemoryDrafts(keyValueStore, lovedOneId),
  );
  return (
    <>
      <UnsavedTakeNotice lovedOneId={lovedOneId} />
      {drafts?.map((draft) => (
        <DraftSummaryCard
          key={draft.id}
          eyebrow="Not saved yet"
          previewText={draft.text.trim() || draft.caption}
          onOpen={() => openMemoryEditor({ lovedOneId, id: draft.id })}
          deleteDraft={({ keyValueStore }) => deleteMemoryDraft(keyValueStore, draft)}
        />
      ))}
    </>
  );
}
