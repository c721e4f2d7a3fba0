import {
  addDays,
  addMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekday,
  listDates,
} from './calendar-date';

const MONTHS_PER_YEAR = 12;

export function listMonthStartDates(year: string): CalendarDate[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01-01`, index));
}

/**
 * Returns the complete weeks that cover the month of `date`. `firstWeekday` is 1 for Sunday to 7
 * for Saturday.
 */
export function listMonthWeeks(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const month = getMonthRange(date);
  const leadingDayCount =
    (getWeekday(month.startDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: CalendarDate[][] = [];
  let startDate = addDays(month.startDate, -leadingDayCount);
  while (startDate <= month.endDate) {
    weeks.push(listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) }));
    startDate = addDays(startDate, DAYS_PER_WEEK);
  }
  return weeks;
}
