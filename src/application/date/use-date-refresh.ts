import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/application/runtime/runtime';
import { addDays } from '@/domain/calendar-date';
import { getDayStartEpochMs } from '@/domain/local-time';
import { getCurrentDate } from '@/infrastructure/platform/clock';

/** Updates the current date at local midnight and on each return to the foreground. */
export function useDateRefresh(): void {
  const { clock, dateStore } = useRuntime();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function refreshDate(): void {
      const currentDate = getCurrentDate(clock);
      dateStore.setState({ currentDate });
      const midnightEpochMs = getDayStartEpochMs(addDays(currentDate, 1), clock);
      clearTimeout(timer);
      timer = setTimeout(refreshDate, midnightEpochMs - clock.getEpochMs());
    }

    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, dateStore]);
}
