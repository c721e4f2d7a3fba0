import { useCurrentDate } from '@/application/date/use-current-date';
import { usePlanAccess } from '@/application/plan/plan-access';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { useSettings } from '@/application/settings/settings';

import { findPastMemory, type PastMemory } from './find-past-memory';

/** Returns `null` if the setting is off or nothing qualifies, and `undefined` while reading. */
export function usePastMemory(): PastMemory | null | undefined {
  const currentDate = useCurrentDate();
  const access = usePlanAccess();
  const { pastMemoryEnabled } = useSettings();
  return useScreenQuery(
    ['pastMemory', pastMemoryEnabled, currentDate, access.earliestVisibleDate],
    async (runtime) => (pastMemoryEnabled ? findPastMemory(runtime, currentDate, access) : null),
  );
}
