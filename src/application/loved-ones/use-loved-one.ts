import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { LovedOne } from '@/domain/loved-one';
import { findLovedOne } from '@/infrastructure/database/loved-one-repository';

/** Returns `undefined` while loading, and `null` if no loved one has `id`. */
export function useLovedOne(id: string): LovedOne | null | undefined {
  return useScreenQuery(['lovedOne', id], ({ database }) => findLovedOne(database, id), {
    gcTime: 0,
  });
}
