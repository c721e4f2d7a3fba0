import { usePlanAccess } from '@/application/plan/plan-access';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { countEntriesBefore } from '@/infrastructure/database/entry-repository';

/** Counts the entries that are older than the plan shows: all, or those linked to `lovedOneId`. */
export function useHiddenEntryCount(lovedOneId?: string): number | undefined {
  const { earliestVisibleDate } = usePlanAccess();
  return useScreenQuery(
    ['hiddenEntryCount', earliestVisibleDate, lovedOneId],
    async ({ database }) =>
      earliestVisibleDate ? countEntriesBefore(database, earliestVisibleDate, lovedOneId) : 0,
  );
}
