import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type Runtime, useRuntime } from './runtime';

/**
 * Reads stored data, and returns `undefined` while the first read is pending. After a write, the
 * focused screen reads again at once and the others when they regain focus.
 */
export function useScreenQuery<Data>(
  queryKey: readonly unknown[],
  readData: (runtime: Runtime) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'gcTime' | 'placeholderData' | 'staleTime'>,
): Data | undefined {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({ ...options, queryKey, queryFn: () => readData(runtime), enabled: isFocused })
    .data;
}
