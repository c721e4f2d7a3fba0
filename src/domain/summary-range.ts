import { addDays, type CalendarDate, countDays, type DateRange } from './calendar-date';

export const DEFAULT_SUMMARY_DAY_COUNT = 14;

interface RangeHalves {
  /** `null` for a range of one day. */
  firstHalf: DateRange | null;
  secondHalf: DateRange;
}

/** The middle day of an odd range belongs to the second half. */
export function splitRange(range: DateRange): RangeHalves {
  const { startDate, endDate } = range;
  const splitDate = addDays(startDate, Math.floor(countDays(range) / 2));
  return {
    firstHalf: splitDate === startDate ? null : { startDate, endDate: addDays(splitDate, -1) },
    secondHalf: { startDate: splitDate, endDate },
  };
}

/** Sets one bound of `range`. If it passes the other bound, that one moves with it. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: CalendarDate,
): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.startDate <= nextRange.endDate ? nextRange : { startDate: date, endDate: date };
}
