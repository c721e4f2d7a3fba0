import { useCurrentDate } from '@/application/date/use-current-date';
import { usePlanAccess } from '@/application/plan/plan-access';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { getRemainingEntryCount } from '@/domain/plan-access';

import { countEntriesInMonth } from './count-entries-in-month';

interface MonthlyQuota {
  entryCount: number;
  /** `null` when the plan has no monthly limit. */
  remainingEntryCount: number | null;
}

export function useMonthlyQuota(): MonthlyQuota | undefined {
  const currentDate = useCurrentDate();
  const access = usePlanAccess();
  const entryCount = useScreenQuery(['monthEntryCount', currentDate], ({ database, clock }) =>
    countEntriesInMonth(database, currentDate, clock),
  );
  if (entryCount === undefined) return undefined;
  return { entryCount, remainingEntryCount: getRemainingEntryCount(access, entryCount) };
}
