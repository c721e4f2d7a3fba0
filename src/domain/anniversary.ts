import { z } from 'zod';

import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  DAYS_PER_WEEK,
  getYear,
  isDateInRange,
} from './calendar-date';
import type { LovedOne } from './loved-one';

const MONTHS_PER_YEAR = 12;

/** Exists only for a loved one whose anniversaries the writer has turned on. */
export const anniversaryReminderSchema = z.object({
  lovedOneId: z.uuid(),
  notificationEnabled: z.boolean(),
});

export type AnniversaryReminder = z.infer<typeof anniversaryReminderSchema>;

export type AnniversaryKind = 'birth' | 'death';

/** One year's recurrence of a birth date or a death date. */
export interface Anniversary {
  lovedOne: LovedOne;
  kind: AnniversaryKind;
  date: CalendarDate;
}

/** Excludes `originDate` itself. February 29 recurs on February 28 in a common year. */
function listRecurrences(originDate: CalendarDate | null, range: DateRange): CalendarDate[] {
  if (originDate === null) return [];
  const countYears = (date: CalendarDate): number =>
    Number(getYear(date)) - Number(getYear(originDate));
  const minYearCount = Math.max(1, countYears(range.startDate));
  const dates: CalendarDate[] = [];
  for (let yearCount = minYearCount; yearCount <= countYears(range.endDate); yearCount += 1) {
    dates.push(addMonths(originDate, yearCount * MONTHS_PER_YEAR));
  }
  return dates.filter((date) => isDateInRange(date, range));
}

function listLovedOneAnniversaries(lovedOne: LovedOne, range: DateRange): Anniversary[] {
  const { birthDate, deathDate } = lovedOne;
  const listByKind = (kind: AnniversaryKind, originDate: CalendarDate | null): Anniversary[] =>
    listRecurrences(originDate, range).map((date) => ({ lovedOne, kind, date }));
  // A birth and a death on the same day are one anniversary.
  if (birthDate === deathDate) return listByKind('death', deathDate);
  return [...listByKind('birth', birthDate), ...listByKind('death', deathDate)];
}

/** Returns the anniversaries in `range` of the loved ones that `reminders` names, in date order. */
export function listAnniversaries(
  lovedOnes: readonly LovedOne[],
  reminders: readonly AnniversaryReminder[],
  range: DateRange,
): Anniversary[] {
  return lovedOnes
    .filter(({ id }) => reminders.some(({ lovedOneId }) => lovedOneId === id))
    .flatMap((lovedOne) => listLovedOneAnniversaries(lovedOne, range))
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns `currentDate` and the seven days after it. */
export function getUpcomingRange(currentDate: CalendarDate): DateRange {
  return { startDate: currentDate, endDate: addDays(currentDate, DAYS_PER_WEEK) };
}

/** Returns every anniversary on the first date that is not dismissed. The input is in date order. */
export function selectNextAnniversaries(
  anniversaries: readonly Anniversary[],
  dismissedDates: readonly CalendarDate[],
): Anniversary[] {
  const nextDate = anniversaries.find(({ date }) => !dismissedDates.includes(date))?.date;
  return anniversaries.filter(({ date }) => date === nextDate);
}
