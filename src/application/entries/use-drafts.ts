import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { Draft } from '@/domain/draft';
import { listReadableDrafts } from '@/infrastructure/storage/draft-repository';

export const DRAFTS_QUERY_KEY = ['drafts'];

export function useDrafts(): Draft[] | undefined {
  return useScreenQuery(DRAFTS_QUERY_KEY, ({ keyValueStore }) => listReadableDrafts(keyValueStore));
}
