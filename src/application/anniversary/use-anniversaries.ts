import { useCurrentDate } from '@/application/date/use-current-date';
import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import { useSettings } from '@/application/settings/settings';
import {
  type Anniversary,
  getUpcomingRange,
  listAnniversaries,
  selectNextAnniversaries,
} from '@/domain/anniversary';
import type { DateRange } from '@/domain/calendar-date';

/** Returns `undefined` while the first read is pending. */
export function useAnniversaries(range: DateRange): Anniversary[] | undefined {
  const lovedOnes = useLovedOnes();
  const { anniversaryReminders } = useSettings();
  return lovedOnes && listAnniversaries(lovedOnes, anniversaryReminders, range);
}

/** Returns the anniversaries for Today's card, which all have the same date. */
export function useNextAnniversaries(): Anniversary[] | undefined {
  const anniversaries = useAnniversaries(getUpcomingRange(useCurrentDate()));
  const { dismissedAnniversaryDates } = useSettings();
  return anniversaries && selectNextAnniversaries(anniversaries, dismissedAnniversaryDates);
}
