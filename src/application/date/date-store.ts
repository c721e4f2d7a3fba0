import { createStore, type StoreApi } from 'zustand';

import type { CalendarDate } from '@/domain/calendar-date';
import { type Clock, getCurrentDate } from '@/infrastructure/platform/clock';

export type DateStore = StoreApi<{ currentDate: CalendarDate }>;

export function createDateStore(clock: Clock): DateStore {
  return createStore(() => ({ currentDate: getCurrentDate(clock) }));
}
