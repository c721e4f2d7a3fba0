import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { LovedOne } from '@/domain/loved-one';
import { listLovedOnes } from '@/infrastructure/database/loved-one-repository';

export function useLovedOnes(): LovedOne[] | undefined {
  return useScreenQuery(['lovedOnes'], ({ database }) => listLovedOnes(database));
}
