import { router } from 'expo-router';

import type { CalendarDate } from '@/domain/calendar-date';

/** Opens the calendar at `date`, which defaults to the current date. */
export function openCalendar(date?: CalendarDate): void {
  router.navigate({ pathname: '/calendar', params: { date } });
}
