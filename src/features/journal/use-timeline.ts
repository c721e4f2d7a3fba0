import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { useRuntime } from '@/application/runtime/runtime';
import {
  listTimelinePage,
  type TimelineCursor,
  type TimelineEntry,
  type TimelineFilter,
} from '@/infrastructure/database/timeline-repository';

export interface Timeline {
  entries: TimelineEntry[];
  /** True until the first page of any filter is read. */
  isPending: boolean;
  /** True until the first page of the current filter is read; `entries` are the previous ones. */
  isLoading: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Pages through the entries that match `criteria` and that the plan shows. */
export function useTimeline(criteria: Omit<TimelineFilter, 'startDate'>): Timeline {
  const { database } = useRuntime();
  const filter = { ...criteria, startDate: usePlanAccess().earliestVisibleDate };
  const { data, isPending, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['timeline', filter],
    queryFn: ({ pageParam }) => listTimelinePage(database, filter, pageParam),
    initialPageParam: null as TimelineCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    // A cached result of another filter could show an entry that has since been deleted.
    gcTime: 0,
  });
  return {
    entries: useMemo(() => data?.pages.flatMap((page) => page.entries) ?? [], [data]),
    isPending,
    isLoading: isPending || isPlaceholderData,
    hasNextPage,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
