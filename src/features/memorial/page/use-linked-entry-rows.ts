import { useMemo } from 'react';

import { useTimeline } from '@/features/journal/use-timeline';
import type { LinkedEntryRow } from '@/features/memorial/memories/memory-list';

interface LinkedEntryRows {
  /** `undefined` until the first page is read. */
  rows: LinkedEntryRow[] | undefined;
  loadNextPage: () => void;
}

/** Pages through the journal entries that are linked to a loved one and that the plan shows. */
export function useLinkedEntryRows(lovedOneId: string): LinkedEntryRows {
  const { entries, isLoading, loadNextPage } = useTimeline({ lovedOneId });
  const rows = useMemo(
    () =>
      entries.map<LinkedEntryRow>((entry, index) => ({
        type: 'entry',
        id: entry.id,
        // The page already names the loved one.
        entry: { ...entry, lovedOneName: null },
        isFirstOfDay: entry.entryDate !== entries[index - 1]?.entryDate,
      })),
    [entries],
  );
  return { rows: isLoading ? undefined : rows, loadNextPage };
}
