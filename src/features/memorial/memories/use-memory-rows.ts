import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useRuntime } from '@/application/runtime/runtime';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { MemoryLocation } from '@/domain/memory-item';
import {
  countMemoryItems,
  listMemoryItemPage,
  MEMORY_PAGE_SIZE,
  type MemoryCursor,
} from '@/infrastructure/database/memory-item-repository';

import { groupMemoryRows, type MemoryRow } from './memory-rows';

interface MemoryRows {
  /** `undefined` until the first page is read. */
  rows: MemoryRow[] | undefined;
  memoryCount: number;
  loadNextPage: () => void;
}

/** Pages through the memories at `location`, newest first. */
export function useMemoryRows(location: MemoryLocation, columnCount: number): MemoryRows {
  const { database } = useRuntime();
  const memoryCount = useScreenQuery(['memoryCount', location], () =>
    countMemoryItems(database, location),
  );
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['memories', location],
    queryFn: ({ pageParam }) => listMemoryItemPage(database, location, pageParam),
    initialPageParam: null as MemoryCursor | null,
    getNextPageParam: (page) => (page.length === MEMORY_PAGE_SIZE ? page.at(-1) : null),
    enabled: useIsFocused(),
    // A cached result could show a memory that has since been moved or deleted.
    gcTime: 0,
  });
  return {
    rows: useMemo(
      () => data && groupMemoryRows(data.pages.flat(), columnCount),
      [data, columnCount],
    ),
    memoryCount: memoryCount ?? 0,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
