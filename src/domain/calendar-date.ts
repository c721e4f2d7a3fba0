import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { z } from 'zod';

dayjs.extend(utc);

/** `YYYY-MM-DD` without a time zone. String order equals date order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const calendarDateSchema = z.iso.date();

export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** Returns the four digits of the year. */
export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

export function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return getYear(first) === getYear(second);
}

export function getMonthRange(date: CalendarDate): DateRange {
  const day = dayjs.utc(date);
  return {
    startDate: day.startOf('month').format(DATE_FORMAT),
    endDate: day.endOf('month').format(DATE_FORMAT),
  };
}

/** Returns the `dayCount` days that end with `endDate`. */
export function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayNumber(endDate) - getDayNumber(startDate) + 1;
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Returns the date in `range` that is nearest to `date`. */
export function clampDate(date: CalendarDate, { startDate, endDate }: DateRange): CalendarDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns 1 for Sunday to 7 for Saturday, as the phone numbers its first weekday. */
export function getWeekday(date: CalendarDate): number {
  return dayjs.utc(date).day() + 1;
}
