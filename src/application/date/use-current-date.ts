import { useStore } from 'zustand';

import { useRuntime } from '@/application/runtime/runtime';
import type { CalendarDate } from '@/domain/calendar-date';

export function useCurrentDate(): CalendarDate {
  return useStore(useRuntime().dateStore, (state) => state.currentDate);
}
