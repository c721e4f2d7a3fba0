import type { CalendarDate } from '@/domain/calendar-date';
import { convertToLocalDateTime, type Timestamp, type TimeZone } from '@/domain/local-time';

/** The only source of the time and the time zone. */
export interface Clock extends TimeZone {
  getEpochMs(): number;
  /** Returns a counter that a change of the wall clock does not affect. */
  getMonotonicMs(): number;
}

export function getCurrentTimestamp(clock: Clock): Timestamp {
  return new Date(clock.getEpochMs()).toISOString();
}

export function getCurrentDate(clock: Clock): CalendarDate {
  return convertToLocalDateTime(clock.getEpochMs(), clock).date;
}
