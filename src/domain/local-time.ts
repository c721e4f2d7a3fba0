import { z } from 'zod';

import type { CalendarDate } from './calendar-date';

/** An instant as `Date.toISOString` formats it. String order equals time order. */
export type Timestamp = string;

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

export const timestampSchema = z.iso.datetime({ precision: 3 });
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export interface TimeZone {
  /** Returns the offset east of UTC that applies at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

const MS_PER_MINUTE = 60_000;

export function convertToLocalDateTime(epochMs: number, timeZone: TimeZone): LocalDateTime {
  const offsetMs = timeZone.getUtcOffsetMinutes(epochMs) * MS_PER_MINUTE;
  const isoText = new Date(epochMs + offsetMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** A time that daylight saving skips resolves to the instant after the gap. */
export function convertToEpochMs({ date, time }: LocalDateTime, timeZone: TimeZone): number {
  const wallClockMs = Date.parse(`${date}T${time}:00.000Z`);
  const subtractOffsetAt = (epochMs: number): number =>
    wallClockMs - timeZone.getUtcOffsetMinutes(epochMs) * MS_PER_MINUTE;
  // The offset depends on the result, so iterate. Inside a gap the estimates alternate.
  const estimateMs = subtractOffsetAt(subtractOffsetAt(wallClockMs));
  return Math.max(estimateMs, subtractOffsetAt(estimateMs));
}

export function getDayStartEpochMs(date: CalendarDate, timeZone: TimeZone): number {
  return convertToEpochMs({ date, time: '00:00' }, timeZone);
}
